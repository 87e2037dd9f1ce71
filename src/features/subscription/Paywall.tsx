import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { AccessStatus } from './AccessStatus';
import { OfferScreen } from './OfferScreen';
import { PlanList } from './PlanList';
import { PurchaseFooter } from './PurchaseFooter';
import { useIsCompact } from './useIsCompact';
import { usePlanSelection } from './usePlanSelection';

const RECORDS_LABEL = 'Your records';

/** The offer for a user without a subscription. In a tab it has no Close button. */
export function Paywall({ placement }: { placement: 'tab' | 'stack' }): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const plans = usePlanSelection();
  const actions = useStoreActions();
  const isUnverified = useAccessState().kind === 'unverified';

  function openRecords(): void {
    navigation.navigate('YourRecords');
  }

  return (
    <OfferScreen
      canShowHorizon={!isUnverified}
      header={
        placement === 'tab' ? (
          <HeaderBar leading={<RecordsLink onPress={openRecords} />} trailing={<CrisisLink />} />
        ) : (
          <ScreenHeader exit="close" trailing={<CrisisLink />} />
        )
      }
      actions={actions}
      footer={<PurchaseFooter plans={plans} actions={actions} />}
    >
      <Heading>Keep your tools and trends</Heading>
      {isUnverified && <AccessStatus />}
      {!isUnverified && !isCompact && <BenefitList />}
      <PlanList plans={plans} />
      {/* When space is short, the prices come first, so that they are visible with the button. */}
      {!isUnverified && isCompact && <BenefitList />}
      {placement === 'stack' && (
        <Button variant="text" icon={FolderHeart} label={RECORDS_LABEL} onPress={openRecords} />
      )}
    </OfferScreen>
  );
}

function RecordsLink({ onPress }: { onPress: () => void }): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <Touchable label={RECORDS_LABEL} onPress={onPress} style={styles.link}>
      {!isLargeText && <Icon icon={FolderHeart} color="primary" size={18} />}
      <Text variant="barLabel" color="primary">
        {RECORDS_LABEL}
      </Text>
    </Touchable>
  );
}

function BenefitList(): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <Column gap={isLargeText ? 'lg' : 'xs'}>
      {PAYWALL_BENEFITS.map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon icon={Check} color="primary" size={20} />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZE.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
