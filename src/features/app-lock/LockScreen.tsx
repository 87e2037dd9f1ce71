import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { CrisisButton } from '@/components/CrisisButton';
import { FocusedHeading } from '@/components/FocusedHeading';
import { Button } from '@/ui/Button';
import { HeaderBar } from '@/ui/HeaderBar';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';

const TALL_HORIZON_HEIGHT = 360;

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
  const { isLargeText, isSmallScreen } = useTheme();
  const guardDoubleTap = useDoubleTapGuard();
  const { title, description } = hasPasscode ? LOCKED_TEXT : NO_PASSCODE_TEXT;

  return (
    <Screen
      contentKey={title}
      header={<HeaderBar trailing={<CrisisButton onPress={onOpenCrisis} />} />}
      hero={
        !isLargeText && <Horizon visibleHeight={isSmallScreen ? undefined : TALL_HORIZON_HEIGHT} />
      }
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
    </Screen>
  );
}
