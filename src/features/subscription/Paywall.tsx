import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { CrisisLink } from '@/components/CrisisButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { PAYWALL_BENEFITS } from '@/content/subscriptionPlans';
import { useAccessState } from '@/state/subscription/entitlement';
import { useStoreActions } from '@/state/subscription/useStoreActions';
import { Button } from '@/ui/Button';
import { HeaderBar } from '@/ui/HeaderBar';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { AccessStatus } from './AccessStatus';
import { OfferScreen } from './OfferScreen';
import { PlanList } from './PlanList';
import { PurchaseFooter } from './PurchaseFooter';
import { usePlanSelection } from './usePlanSelection';

/** The offer for a user without a subscription. In a tab it has no Close button. */
export function Paywall({ placement }: { placement: 'tab' | 'stack' }): ReactNode {
  const navigation = useNavigation();
  const plans = usePlanSelection();
  const actions = useStoreActions();
  const isUnverified = useAccessState().kind === 'unverified';

  return (
    <OfferScreen
      canShowHorizon={!isUnverified}
      header={
        placement === 'tab' ? (
          <HeaderBar trailing={<CrisisLink />} />
        ) : (
          <ScreenHeader exit="close" trailing={<CrisisLink />} />
        )
      }
      actions={actions}
      footer={<PurchaseFooter plans={plans} actions={actions} />}
    >
      <Heading>Keep your tools and trends</Heading>
      {isUnverified ? <AccessStatus /> : <BenefitList />}
      <PlanList plans={plans} />
      <Button
        variant="text"
        label="Open your records"
        onPress={() => navigation.navigate('YourRecords')}
      />
    </OfferScreen>
  );
}

function BenefitList(): ReactNode {
  return (
    <Column gap="xs">
      {PAYWALL_BENEFITS.map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon icon={Check} color="primary" size={20} />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}
