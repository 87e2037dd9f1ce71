import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccessState } from '@/state/subscription/entitlement';
import { useStoreActions } from '@/state/subscription/useStoreActions';
import { useAction } from '@/state/useAction';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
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
  const openManagement = useAction(({ services }) => services.billing.openSubscriptionManagement());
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
      <RowGroup>
        <ListRow
          icon={ExternalLink}
          tone="sittingWeight"
          title="Manage subscription"
          description="Change or cancel it in your store account."
          onPress={openManagement.mutate}
        />
      </RowGroup>
      {openManagement.isError && (
        <Notice
          kind="error"
          message="Couldn't open the store. You'll find Subscriptions in your store account."
        />
      )}
    </OfferScreen>
  );
}
