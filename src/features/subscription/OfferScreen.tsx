import type { PropsWithChildren, ReactNode } from 'react';
import type { StoreActions } from '@/state/subscription/useStoreActions';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { StoreLinks } from './StoreLinks';
import { useIsCompact } from './useIsCompact';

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
  const isCompact = useIsCompact();
  const links = <StoreLinks actions={actions} />;

  return (
    <Screen
      header={header}
      hero={canShowHorizon && !isCompact && <Horizon />}
      footer={
        <Column gap="none">
          <Column gap="sm">{footer}</Column>
          {!isCompact && links}
        </Column>
      }
    >
      {children}
      {isCompact && links}
    </Screen>
  );
}
