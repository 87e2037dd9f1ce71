import { use, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { InertContext } from './InertContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a name, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isInert = use(InertContext);

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      focusable={!isInert}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.4 }]}
    />
  );
}
