import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column, Spacer } from './layout';
import { contentStyles, ScreenFrame, type ScreenSlots } from './ScreenFrame';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useContentOverflow } from './useContentOverflow';

interface ScreenProps extends ScreenSlots {
  /** A full-width illustration. The content overlaps its lower edge as a sheet. */
  hero?: ReactNode;
  /** A change of this value remounts the content and scrolls to the top. */
  contentKey?: string | number;
  /** Keeps a short, urgent footer in view with large text on a small screen. */
  isFooterAlwaysFixed?: boolean;
}

/** A scrolling screen that handles safe areas and the keyboard. Without children it is the loading state. */
export function Screen({
  header,
  hero,
  footer,
  contentKey,
  isFooterAlwaysFixed,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { colors, isLargeText, isSmallScreen } = useTheme();
  const { isOverflowing, scrollViewProps } = useContentOverflow();
  const [footerHeight, setFooterHeight] = useState(0);
  // With large text on a small screen, a fixed footer would leave no room for the content.
  const isFooterFixed = isFooterAlwaysFixed || !(isLargeText && isSmallScreen);

  return (
    <ScreenFrame
      header={header}
      footer={isFooterFixed && footer}
      hasFooterDivider={isOverflowing}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        key={contentKey}
        {...scrollViewProps}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.scrollContent}
      >
        {hero}
        <View
          style={
            hero ? [styles.sheet, { backgroundColor: colors.background }] : styles.scrollContent
          }
        >
          <View style={[contentStyles.column, styles.content]}>
            {children}
            {!isFooterFixed && footer && (
              <>
                <Spacer />
                <Column gap="sm">{footer}</Column>
              </>
            )}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    marginTop: -RADIUS.illustration,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.illustration,
    borderTopRightRadius: RADIUS.illustration,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
