import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { CrisisButton } from '@/components/CrisisButton';
import { FocusedHeading } from '@/components/FocusedHeading';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { LockScreenFrame } from './LockScreenFrame';

const LOCKED_TEXT = {
  title: 'Just for you.',
  description: 'The app is locked. Open it the way you unlock this phone.',
};
const NO_PASSCODE_TEXT = {
  title: 'The app lock needs a passcode.',
  description:
    'This phone no longer has one, so the lock will turn off. Your records are all still here.',
};

interface LockScreenProps {
  hasPasscode: boolean;
  onUnlock: () => void;
  onDisable: () => void;
  onOpenCrisis: () => void;
}

export function LockScreen({
  hasPasscode,
  onUnlock,
  onDisable,
  onOpenCrisis,
}: LockScreenProps): ReactNode {
  const guardDoubleTap = useDoubleTapGuard();
  const { title, description } = hasPasscode ? LOCKED_TEXT : NO_PASSCODE_TEXT;

  return (
    <LockScreenFrame
      key={title}
      headerAction={<CrisisButton onPress={onOpenCrisis} />}
      footer={
        <Button
          icon={LockOpen}
          label={hasPasscode ? 'Unlock' : 'Open without the lock'}
          onPress={() => guardDoubleTap(hasPasscode ? onUnlock : onDisable)}
        />
      }
    >
      <FocusedHeading variant="display">{title}</FocusedHeading>
      <Text color="textSecondary">{description}</Text>
    </LockScreenFrame>
  );
}
