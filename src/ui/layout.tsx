import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type Spacing } from './tokens';

interface StackProps extends Omit<ViewProps, 'style'> {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent row or column. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
      ]}
    />
  );
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  isFlexible,
  canWrap,
  ...viewProps
}: StackProps & { canWrap?: boolean }): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        { flexDirection: 'row', gap: SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        canWrap && { flexWrap: 'wrap', rowGap: Math.min(SPACING[gap], SPACING.xs) },
      ]}
    />
  );
}

/** Pushes the following siblings to the end of a row or of a screen's content. */
export function Spacer(): ReactNode {
  return <View style={{ flexGrow: 1 }} />;
}
