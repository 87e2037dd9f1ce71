import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme';
import { SIZE, SPACING } from './tokens';

export interface ScreenSlots {
  /** Fixed below the status bar. */
  header?: ReactNode;
  /** The screen's actions, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
}

interface ScreenFrameProps extends ScreenSlots {
  /** Marks the edge at which the footer hides content. */
  hasFooterDivider: boolean;
  onFooterLayout?: (event: LayoutChangeEvent) => void;
}

/** The background, safe area, header and footer that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  header,
  footer,
  hasFooterDivider,
  onFooterLayout,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header && <View style={contentStyles.column}>{header}</View>}
      {children}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={onFooterLayout}
            style={[
              contentStyles.column,
              styles.footer,
              {
                backgroundColor: colors.background,
                borderColor: hasFooterDivider ? colors.border : colors.background,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

export const contentStyles = StyleSheet.create({
  /** Keeps lines readable on a tablet. */
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
  },
});

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md, borderTopWidth: 1 },
});
