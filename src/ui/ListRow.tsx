import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from './colors';
import { Icon, IconTile } from './Icon';
import { Column } from './layout';
import { Caption, Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
  /** Without it the row is static text. */
  onPress?: () => void;
}

/** An icon tile, a title and a description. Place it in a `RowGroup`. */
export function ListRow({ icon, tone, title, description, onPress }: ListRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <Column gap="xxs" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Caption>{description}</Caption>
      </Column>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );

  return (
    <Touchable
      label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.row, styles.link]}
    >
      {content}
      <Icon icon={ChevronRight} color="textSecondary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  link: { alignItems: 'center' },
});
