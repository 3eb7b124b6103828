import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
  sheetGutter: 20,
} as const;

export const radii = { thumbnail: 12, control: 14, card: 18, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, chip: 36, control: 52, controlLarge: 60 } as const;

export const durationsMs = { fast: 120, normal: 200, slow: 280 } as const;

/** Values for the `boxShadow` style property. */
export const shadows = {
  subtle: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.22)',
  sheet: '0 -4px 20px rgba(0, 0, 0, 0.12)',
} as const;

/** The map is the same in both themes, so what is drawn on it is too. */
export const mapColors = {
  route: '#E2500F',
  casing: '#FFFFFF',
  track: '#1D5FD1',
  start: '#1F7349',
  control: '#1B211E',
  onControl: '#FFFFFF',
  background: '#FBF9F1',
} as const;

/** One family per weight: Android ignores `fontWeight` on fonts loaded at run time. */
export const fontFamilies = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  condensedSemiBold: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
} as const;

/** How far text follows the system's text size. */
export const maxFontScales = {
  text: 1.5,
  /** Controls that must stay on one line: the tab bar, and the pills over a map. */
  control: 1.1,
  /** Titles and figures, which are already large. */
  display: 1.1,
} as const;

export const typography = {
  pageTitle: { fontFamily: fontFamilies.condensedBold, fontSize: 36, lineHeight: 40 },
  sheetTitle: { fontFamily: fontFamilies.condensedBold, fontSize: 28, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.condensedBold, fontSize: 24, lineHeight: 28 },
  figureLarge: { fontFamily: fontFamilies.condensedBold, fontSize: 36, lineHeight: 40 },
  figure: { fontFamily: fontFamilies.condensedBold, fontSize: 27, lineHeight: 31 },
  figureSmall: { fontFamily: fontFamilies.condensedBold, fontSize: 22, lineHeight: 26 },
  unit: { fontFamily: fontFamilies.condensedSemiBold, fontSize: 15 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 17 },
  labelSmall: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
