import type { ReactNode } from 'react';
import type { StoreActions } from '@/state/subscription/useStoreActions';
import { Button } from '@/ui/Button';
import { StoreNotice } from './StoreNotice';
import type { PlanSelection } from './usePlanSelection';

interface PurchaseFooterProps {
  plans: PlanSelection;
  actions: StoreActions;
}

export function PurchaseFooter({ plans, actions }: PurchaseFooterProps): ReactNode {
  const { status, selectedProduct, retryQueries } = plans;

  return (
    <>
      <StoreNotice actions={actions} />
      {status === 'unavailable' ? (
        <Button label="Try again" onPress={retryQueries} />
      ) : (
        <Button
          label="Subscribe"
          isDisabled={!selectedProduct || actions.isRestoring}
          isBusy={actions.isPurchasing}
          onPress={() => selectedProduct && actions.startPurchase(selectedProduct)}
        />
      )}
    </>
  );
}
