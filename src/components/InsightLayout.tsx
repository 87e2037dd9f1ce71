import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InsightText } from '@/content/insightText';
import { TOOL_ACTION_LABELS } from '@/content/tools';
import { chooseTool, type Concern } from '@/domain/tool';
import { useHasAccess } from '@/state/subscription/entitlement';
import { IconButton } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import type { Tone } from '@/ui/colors';
import { Icon, IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useOpenTool } from './useOpenTool';

interface InsightLayoutProps extends InsightText {
  icon: LucideIcon;
  tone: Tone;
  concern: Concern;
  onDismiss?: () => void;
}

/** A sentence, its evidence and the one action that `chooseTool` selects for `concern`. */
export function InsightLayout({
  icon,
  tone,
  title,
  evidence,
  concern,
  onDismiss,
}: InsightLayoutProps): ReactNode {
  const { isLargeText, isSmallScreen } = useTheme();
  const openTool = useOpenTool();
  const tool = chooseTool(concern, useHasAccess());

  return (
    <RowGroup>
      <View style={styles.finding}>
        {!isLargeText && !isSmallScreen && <IconTile icon={icon} tone={tone} />}
        <Column gap="xxs" isFlexible>
          <Row align="flex-start" justify="space-between">
            <Heading variant="bodyStrong">{title}</Heading>
            {onDismiss && (
              <View style={styles.dismissButton}>
                <IconButton label="Hide for two weeks" icon={X} onPress={onDismiss} />
              </View>
            )}
          </Row>
          <Caption>{evidence}</Caption>
        </Column>
      </View>
      <Touchable
        label={TOOL_ACTION_LABELS[tool]}
        onPress={() => openTool(tool)}
        style={styles.action}
      >
        <Text variant="bodyStrong" color="primary">
          {TOOL_ACTION_LABELS[tool]}
        </Text>
        <Icon icon={ChevronRight} color="primary" size={20} />
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  finding: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  dismissButton: { margin: -SPACING.md },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZE.minTouchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
