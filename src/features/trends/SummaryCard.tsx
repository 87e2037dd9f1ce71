import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRAIN_BAND_STYLES } from '@/components/strainBandStyles';
import { STRAIN_BAND_LABELS } from '@/content/dimensions';
import { GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import type { GuiltType } from '@/domain/thoughtRecord';
import type { TrendAverages } from '@/domain/trend';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

/** More tied guilt types do not fit in a column, so the figures become rows. */
const MAX_COLUMN_TIE_COUNT = 2;

interface SummaryCardProps {
  averages: TrendAverages;
  checkInCount: number;
  guiltTypes: GuiltType[];
}

export function SummaryCard({ averages, checkInCount, guiltTypes }: SummaryCardProps): ReactNode {
  const { colors, isLargeText, isSmallScreen } = useTheme();
  const guiltNames = guiltTypes.map((guiltType) => GUILT_TYPE_NAMES[guiltType]).join(', ');
  const figures = [
    {
      label: 'Average',
      value: `${averages.strain}`,
      bandStyle: STRAIN_BAND_STYLES[averages.band],
      description: `Average strain: ${averages.strain}, ${STRAIN_BAND_LABELS[averages.band]}`,
    },
    { label: 'Check-ins', value: `${checkInCount}`, description: `Check-ins: ${checkInCount}` },
    {
      label: 'Top guilt',
      value: guiltNames || '–',
      description: `Most frequent guilt type: ${guiltNames || 'none'}`,
      isCompact: guiltTypes.length > 1,
    },
  ];
  const hasColumns = !isLargeText && !isSmallScreen && guiltTypes.length <= MAX_COLUMN_TIE_COUNT;

  return (
    <Card padding={hasColumns ? 'sm' : 'lg'}>
      <View style={hasColumns ? styles.columns : styles.rows}>
        {figures.map(({ label, value, description, bandStyle, isCompact }, index) => (
          <View
            key={label}
            accessible
            aria-label={description}
            style={[
              hasColumns ? styles.column : styles.row,
              hasColumns && index > 0 && { borderLeftWidth: 1, borderColor: colors.border },
              isCompact && styles.shrinkable,
            ]}
          >
            <Caption>{label}</Caption>
            <View style={styles.value}>
              {bandStyle && <Icon icon={bandStyle.icon} color={bandStyle.tone} size={20} />}
              <Text
                variant={isCompact ? 'captionStrong' : 'heading'}
                align={hasColumns ? 'center' : 'left'}
              >
                {value}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  rows: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
});
