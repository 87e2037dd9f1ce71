import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Heart from 'lucide-react-native/icons/heart';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { CrisisLink } from '@/components/CrisisButton';
import { SaveError } from '@/components/SaveError';
import { formatPricesAfterTrial } from '@/content/subscriptionPlans';
import { startTrial } from '@/state/subscription/entitlement';
import { useStoreActions } from '@/state/subscription/useStoreActions';
import { useStoreProducts } from '@/state/subscription/useStoreProducts';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { HeaderBar } from '@/ui/HeaderBar';
import { ListRow } from '@/ui/ListRow';
import { Heading } from '@/ui/Text';
import { OfferScreen } from './OfferScreen';
import { StoreNotice } from './StoreNotice';

export function StartTrialScreen(): ReactNode {
  const start = useAction(startTrial);
  const actions = useStoreActions();
  const { products } = useStoreProducts();

  return (
    <OfferScreen
      canShowHorizon
      header={<HeaderBar trailing={<CrisisLink />} />}
      actions={actions}
      footer={
        <>
          {start.isError ? <SaveError isVisible /> : <StoreNotice actions={actions} />}
          <Button label="Start trial" onPress={start.mutate} />
        </>
      }
    >
      <Heading>{'Seven days free.\nNo card needed.'}</Heading>
      <RowGroup>
        <ListRow
          icon={Sunrise}
          tone="energy"
          title="Today"
          description="Everything is open to you."
        />
        <ListRow
          icon={CalendarCheck}
          tone="support"
          title="After 7 days"
          description={formatPricesAfterTrial(products)}
        />
        <ListRow
          icon={Heart}
          tone="selfCompassion"
          title="Always free"
          description="Check-ins, rest, and what you wrote."
        />
      </RowGroup>
    </OfferScreen>
  );
}
