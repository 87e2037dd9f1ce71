import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { StoreActions } from '@/state/subscription/useStoreActions';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';
import { StoreLinks } from './StoreLinks';

const MIN_HEIGHT_FOR_HORIZON = 800;

interface OfferScreenProps {
  header: ReactNode;
  footer: ReactNode;
  actions: StoreActions;
  canShowHorizon: boolean;
}

/** A screen with the store links. When space is short, the picture goes and the links scroll. */
export function OfferScreen({
  header,
  footer,
  actions,
  canShowHorizon,
  children,
}: PropsWithChildren<OfferScreenProps>): ReactNode {
  const { isLargeText } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_HORIZON || isLargeText;
  const links = <StoreLinks actions={actions} />;

  return (
    <Screen
      header={header}
      hero={canShowHorizon && !isCompact && <Horizon />}
      footer={
        <>
          {footer}
          {!isCompact && links}
        </>
      }
    >
      {children}
      {isCompact && links}
    </Screen>
  );
}
