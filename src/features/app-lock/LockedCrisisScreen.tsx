import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { CrisisContent } from '@/components/CrisisContent';
import { SupportContactActions } from '@/components/SupportContactActions';
import { useProfile } from '@/state/profile';
import { HeaderBar, HeaderButton } from '@/ui/HeaderBar';
import { Screen } from '@/ui/Screen';

/** The Crisis screen with a read-only support contact. */
export function LockedCrisisScreen({ onClose }: { onClose: () => void }): ReactNode {
  const hasContact = useProfile().supportContactPhone !== null;

  return (
    <Screen
      header={<HeaderBar leading={<HeaderButton label="Close" icon={X} onPress={onClose} />} />}
      footer={hasContact && <SupportContactActions />}
      isFooterAlwaysFixed
    >
      <CrisisContent />
    </Screen>
  );
}
