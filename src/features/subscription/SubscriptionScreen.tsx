import type { ReactNode } from 'react';
import { ManageSubscriptionRow } from '@/components/ManageSubscriptionRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccessState } from '@/state/subscription/entitlement';
import { useStoreActions } from '@/state/subscription/useStoreActions';
import { Section } from '@/ui/Section';
import { AccessStatus } from './AccessStatus';
import { OfferScreen } from './OfferScreen';
import { PlanList } from './PlanList';
import { PurchaseFooter } from './PurchaseFooter';
import { StoreNotice } from './StoreNotice';
import { usePlanSelection } from './usePlanSelection';

export function SubscriptionScreen(): ReactNode {
  const plans = usePlanSelection();
  const actions = useStoreActions();
  const isSubscribed = useAccessState().kind === 'subscribed';

  return (
    <OfferScreen
      canShowHorizon={isSubscribed}
      header={<ScreenHeader title="Subscription" />}
      actions={actions}
      footer={
        isSubscribed ? (
          <StoreNotice actions={actions} />
        ) : (
          <PurchaseFooter plans={plans} actions={actions} />
        )
      }
    >
      <AccessStatus />
      {!isSubscribed && (
        <Section title="Plans">
          <PlanList plans={plans} />
        </Section>
      )}
      <ManageSubscriptionRow
        description={
          isSubscribed ? 'Change or cancel it in your store account.' : 'Opens your store account.'
        }
      />
    </OfferScreen>
  );
}
