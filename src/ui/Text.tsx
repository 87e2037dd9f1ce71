import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './colors';
import { useTheme } from './theme';
import { TYPOGRAPHY, type TextVariant } from './tokens';

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  ...textProps
}: TextProps): ReactNode {
  const { colors, isSmallScreen } = useTheme();
  const { maxScale, ...font } =
    TYPOGRAPHY[isSmallScreen && variant === 'display' ? 'title' : variant];

  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={maxScale}
      style={{ ...font, color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 }}
    />
  );
}

export function Heading({ variant = 'title', ...textProps }: TextProps): ReactNode {
  return <Text {...textProps} variant={variant} role="heading" />;
}

export function Caption(textProps: Omit<TextProps, 'variant' | 'color'>): ReactNode {
  return <Text {...textProps} variant="caption" color="textSecondary" />;
}
