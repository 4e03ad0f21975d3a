export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screenPadding: 20, xl: 24, xxl: 32 } as const;

export const radius = { tile: 14, input: 16, card: 24, sheet: 28, full: 999 } as const;

export const durationMs = { press: 110, transition: 200 } as const;

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;

/** A narrower window gets a component's compact layout. */
export const COMPACT_WINDOW_WIDTH = 360;

/** Limits the system text size in headers and bars, which do not scroll and must leave room for content. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

/** Android selects a bundled font's weight by family name, so no style sets `fontWeight`. */
export const fontFamily = {
  regular: 'NotoSans_400Regular',
  semiBold: 'NotoSans_600SemiBold',
  bold: 'NotoSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fontFamily.bold, fontSize: 26, lineHeight: 32 },
  titleLarge: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  bodySmall: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

export const shadow = {
  card: '0 6px 16px rgba(25, 37, 29, 0.06)',
  raised: '0 6px 16px rgba(25, 37, 29, 0.18)',
} as const;
