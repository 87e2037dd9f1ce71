const SERIF = 'Fraunces_500Medium';
const SANS = 'Figtree_400Regular';
const SANS_BOLD = 'Figtree_600SemiBold';

/** `maxScale` caps the system text size, so that one long word still fits a 320-point screen. */
export const TYPOGRAPHY = {
  score: { fontFamily: SERIF, fontSize: 62, lineHeight: 68, maxScale: 1 },
  display: { fontFamily: SERIF, fontSize: 34, lineHeight: 40, maxScale: 1.3 },
  title: { fontFamily: SERIF, fontSize: 27, lineHeight: 34, maxScale: 1.5 },
  heading: { fontFamily: SERIF, fontSize: 21, lineHeight: 27, maxScale: 1.7 },
  body: { fontFamily: SANS, fontSize: 17, lineHeight: 25, maxScale: 2 },
  bodyStrong: { fontFamily: SANS_BOLD, fontSize: 17, lineHeight: 23, maxScale: 2 },
  caption: { fontFamily: SANS, fontSize: 15, lineHeight: 21, maxScale: 2 },
  captionStrong: { fontFamily: SANS_BOLD, fontSize: 15, lineHeight: 21, maxScale: 2 },
  label: { fontFamily: SANS_BOLD, fontSize: 13, lineHeight: 18, maxScale: 2 },
  /** For text in a fixed header, which must leave room for the content. */
  barTitle: { fontFamily: SANS_BOLD, fontSize: 17, lineHeight: 22, maxScale: 1.3 },
  barLabel: { fontFamily: SANS_BOLD, fontSize: 15, lineHeight: 20, maxScale: 1.3 },
  /** For a label in a column of fixed width: a tab, a weekday or a calendar day. */
  gridLabel: { fontFamily: SANS_BOLD, fontSize: 13, lineHeight: 17, maxScale: 1.2 },
};
export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};
export type Spacing = keyof typeof SPACING;

export const RADIUS = { control: 14, card: 22, illustration: 28, pill: 999 };

export const SIZE = { minTouchTarget: 48, buttonHeight: 56, maxContentWidth: 560 };

export const DURATION_MS = { transition: 240, illustration: 420, gauge: 700 };
