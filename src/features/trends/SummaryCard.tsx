import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRAIN_BAND_STYLES } from '@/components/strainBandStyles';
import { STRAIN_BAND_LABELS } from '@/content/dimensions';
import { GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import type { GuiltType } from '@/domain/thoughtRecord';
import type { TrendAverages } from '@/domain/trend';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

interface SummaryCardProps {
  averages: TrendAverages;
  checkInCount: number;
  guiltTypes: GuiltType[];
}

export function SummaryCard({ averages, checkInCount, guiltTypes }: SummaryCardProps): ReactNode {
  const { colors, isLargeText } = useTheme();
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

  return (
    <Card padding="sm">
      <View style={isLargeText ? styles.column : styles.row}>
        {figures.map(({ label, value, description, bandStyle, isCompact }, index) => (
          <View
            key={label}
            accessible
            aria-label={description}
            style={[
              !isLargeText && styles.cell,
              !isLargeText && index > 0 && { borderLeftWidth: 1, borderColor: colors.border },
              isCompact && styles.shrinkingCell,
            ]}
          >
            <Row gap="xs" justify="center">
              {bandStyle && <Icon icon={bandStyle.icon} color={bandStyle.tone} size={20} />}
              <Text variant={isCompact ? 'captionStrong' : 'heading'} align="center">
                {value}
              </Text>
            </Row>
            <Caption align="center">{label}</Caption>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: SPACING.md },
  cell: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
  shrinkingCell: { flexShrink: 1 },
});
