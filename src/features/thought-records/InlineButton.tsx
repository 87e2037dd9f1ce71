import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/ui/colors';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface InlineButtonProps {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  onPress: () => void;
  isExpanded?: boolean;
}

/** A secondary action that aligns with the text around it. */
export function InlineButton({
  label,
  icon,
  color,
  onPress,
  isExpanded,
}: InlineButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={color} size={20} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZE.minTouchTarget,
  },
});
