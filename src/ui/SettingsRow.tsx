import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { SwitchIndicator } from './SwitchIndicator';
import { Caption, Text } from './Text';
import { useTheme } from './theme';
import { SIZE, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface SettingsLinkRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingsLinkRow({
  icon,
  label,
  value,
  isDestructive,
  onPress,
}: SettingsLinkRowProps): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <Touchable label={label} aria-valuetext={value} onPress={() => onPress()} style={styles.row}>
      {!isLargeText && <Icon icon={icon} color="textSecondary" />}
      <Row isFlexible canWrap gap="md" justify="space-between">
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {value !== undefined && <Caption>{value}</Caption>}
      </Row>
      <Icon icon={ChevronRight} color="textSecondary" size={20} />
    </Touchable>
  );
}

interface SettingsSwitchRowProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the touch target is larger than the switch. */
export function SettingsSwitchRow({
  icon,
  label,
  isOn,
  onChange,
}: SettingsSwitchRowProps): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {!isLargeText && <Icon icon={icon} color="textSecondary" />}
      <Row isFlexible>
        <Text>{label}</Text>
      </Row>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.buttonHeight - 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
