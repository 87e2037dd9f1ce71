import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { IconTile } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { LockScreenFrame } from './LockScreenFrame';

/** What the app switcher and the first frame after a return show. */
export function PrivacyCover(): ReactNode {
  return (
    <LockScreenFrame>
      <Column isFlexible align="center" justify="center">
        <IconTile icon={Lock} tone="primary" />
      </Column>
    </LockScreenFrame>
  );
}
