import type { PropsWithChildren, ReactNode } from 'react';
import { HeaderBar } from '@/ui/HeaderBar';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';

const TALL_HORIZON_HEIGHT = 360;

interface LockScreenFrameProps {
  headerAction?: ReactNode;
  footer?: ReactNode;
}

/** The cover and the lock screen share it, so the picture stays in place when one follows the other. */
export function LockScreenFrame({
  headerAction,
  footer,
  children,
}: PropsWithChildren<LockScreenFrameProps>): ReactNode {
  const { isLargeText, isSmallScreen } = useTheme();

  return (
    <Screen
      header={<HeaderBar trailing={headerAction} />}
      hero={
        !isLargeText && <Horizon visibleHeight={isSmallScreen ? undefined : TALL_HORIZON_HEIGHT} />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
