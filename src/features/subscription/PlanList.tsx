import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  formatPlanDetail,
  formatRecurringPrice,
  formatRenewalTerms,
  PLAN_NAMES,
  STORE_UNAVAILABLE_MESSAGE,
} from '@/content/subscriptionPlans';
import type { SubscriptionProduct } from '@/domain/billing';
import { useServices } from '@/state/ServicesContext';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useIsCompact } from './useIsCompact';
import type { PlanSelection } from './usePlanSelection';

/** The plans and the renewal terms of the selected one, or the reason why there are none. */
export function PlanList({ plans }: { plans: PlanSelection }): ReactNode {
  const { products, status, selectedProduct, selectProduct } = plans;
  if (!selectedProduct) return <PlanPlaceholder isLoading={status === 'loading'} />;

  return (
    <>
      <Column role="radiogroup" aria-label="Plan" gap="sm">
        {products.map((product) => (
          <PlanChoice
            key={product.productId}
            product={product}
            isSelected={product === selectedProduct}
            onPress={() => selectProduct(product.productId)}
          />
        ))}
      </Column>
      <Caption align="center">{formatRenewalTerms(selectedProduct)}</Caption>
    </>
  );
}

interface PlanChoiceProps {
  product: SubscriptionProduct;
  isSelected: boolean;
  onPress: () => void;
}

function PlanChoice({ product, isSelected, onPress }: PlanChoiceProps): ReactNode {
  const { languageTag } = useServices().locale.getSettings();
  const name = PLAN_NAMES[product.period];
  const detail = formatPlanDetail(product, languageTag);
  const isCompact = useIsCompact();
  const price = <Text variant="bodyStrong">{`${product.displayPrice} / ${product.period}`}</Text>;

  return (
    <Choice
      role="radio"
      label={`${name}, ${formatRecurringPrice(product)}, ${detail}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row isFlexible gap="sm">
        <Column isFlexible gap="none">
          <Row canWrap gap="xs" justify="space-between">
            <Text variant="bodyStrong">{name}</Text>
            {isCompact && price}
          </Row>
          <Caption>{detail}</Caption>
        </Column>
        {!isCompact && price}
      </Row>
    </Choice>
  );
}

function PlanPlaceholder({ isLoading }: { isLoading: boolean }): ReactNode {
  const { colors } = useTheme();

  return (
    <Card>
      <View accessible role={isLoading ? 'progressbar' : 'alert'} style={styles.placeholder}>
        {isLoading ? (
          <>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Caption align="center">Getting prices from the store</Caption>
          </>
        ) : (
          <>
            <Text variant="bodyStrong" align="center">
              {STORE_UNAVAILABLE_MESSAGE}
            </Text>
            <Caption align="center">
              Check your connection. Your records are all still here.
            </Caption>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // About the height of two plans, so that the layout does not shift when they load.
  placeholder: { minHeight: 116, justifyContent: 'center', gap: SPACING.sm },
});
