import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusedHeading } from '@/components/FocusedHeading';
import { ASSESSMENT_ITEM_COUNT } from '@/domain/assessment';
import { LAST_ITEM_INDEX } from '@/domain/assessmentDraft';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const BACKGROUND_CARD_DEPTHS = [2, 1];
const BACKGROUND_CARD_OFFSET = 7;

interface StatementCardProps {
  itemIndex: number;
  statement: string;
  isHighlighted: boolean;
}

/** The statement on top of the remaining cards. It is compact on a small screen, so the answers fit. */
export function StatementCard({
  itemIndex,
  statement,
  isHighlighted,
}: StatementCardProps): ReactNode {
  const { colors, isLargeText, isSmallScreen } = useTheme();
  const isCompact = isSmallScreen || isLargeText;
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  const depths = BACKGROUND_CARD_DEPTHS.filter((depth) => itemIndex + depth <= LAST_ITEM_INDEX);
  const hint = isHighlighted ? 'Needs an answer' : 'In the last 30 days';

  return (
    <View style={isCompact ? styles.compactStack : styles.stack}>
      {!isCompact &&
        depths.map((depth) => (
          <View
            key={depth}
            style={[
              styles.backgroundCard,
              surfaceStyle,
              {
                top: -depth * BACKGROUND_CARD_OFFSET,
                marginHorizontal: depth * SPACING.md,
                opacity: 1 - depth * 0.2,
              },
            ]}
          />
        ))}
      <View
        style={[
          styles.card,
          { padding: isCompact ? SPACING.lg : SPACING.xl },
          isHighlighted
            ? { backgroundColor: colors.energyMuted, borderColor: colors.energy, borderWidth: 2 }
            : surfaceStyle,
        ]}
      >
        <Text variant="label" color={isHighlighted ? 'energy' : 'textSecondary'}>
          {`${itemIndex + 1} of ${ASSESSMENT_ITEM_COUNT} · ${hint}`}
        </Text>
        <View style={styles.statement}>
          <FocusedHeading variant={isCompact ? 'heading' : 'title'}>{statement}</FocusedHeading>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes the free height, so the answers keep one position on every card.
  stack: { flexGrow: 1, marginTop: SPACING.lg, marginBottom: SPACING.xs },
  compactStack: { flexGrow: 1 },
  backgroundCard: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3 * RADIUS.illustration,
    borderRadius: RADIUS.illustration,
    borderWidth: 1,
  },
  card: { flexGrow: 1, gap: SPACING.xs, borderRadius: RADIUS.illustration, borderWidth: 1 },
  statement: { flexGrow: 1, justifyContent: 'center' },
});
