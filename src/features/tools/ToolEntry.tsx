import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { DimensionScene, type SceneName } from '@/ui/illustrations/DimensionScene';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface ToolEntryProps {
  scene: { name: SceneName; value: number; bottomCrop: number };
  title: string;
  description: string;
  status: string;
  onPress: () => void;
  link: { label: string; icon: LucideIcon; onPress: () => void };
}

/** An illustrated card that opens a tool, with a second link below it. */
export function ToolEntry({
  scene,
  title,
  description,
  status,
  onPress,
  link,
}: ToolEntryProps): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <RowGroup>
      <Touchable label={title} accessibilityHint={`${description} ${status}`} onPress={onPress}>
        {!isLargeText && (
          <View style={styles.illustration}>
            <DimensionScene {...scene} />
          </View>
        )}
        <View style={styles.row}>
          <Column gap="xs" isFlexible>
            <Text variant="heading">{title}</Text>
            <Caption>{description}</Caption>
            <Text variant="captionStrong" color={scene.name}>
              {status}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color={scene.name} size={20} />
        </View>
      </Touchable>
      <Touchable label={link.label} onPress={link.onPress} style={styles.row}>
        <Row gap="sm" isFlexible>
          {!isLargeText && <Icon icon={link.icon} color="textSecondary" size={20} />}
          <Text variant="captionStrong">{link.label}</Text>
        </Row>
        <Icon icon={ChevronRight} color="textSecondary" size={20} />
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 2.75 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.minTouchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
