import type { TextStyle } from 'react-native';

export const colors = {
  night: '#0B1530',
  card: '#16234A',
  raised: '#21315F',
  border: '#33467C',
  /** Outlines a control; 3:1 against `night` and `card`. */
  outline: '#7384B5',
  text: '#F7F3E8',
  quietText: '#B4C0DC',
  gold: '#FFC94D',
  berry: '#D7263D',
  /** `berry` is too dark to read as text on `night`. */
  berryText: '#FF9AA4',
  holly: '#3DDC97',
  sky: '#5AB8FF',
  white: '#FFFFFF',
  paper: '#FBF3DF',
  ink: '#3A2A1A',
  wire: '#5FA684',
  scrim: 'rgba(4, 9, 24, 0.78)',
} as const;
export type ColorName = keyof typeof colors;

export const bulbColors = ['#FF5A5F', '#FFC94D', '#3DDC97', '#5AB8FF', '#E98BFF'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const targetSizes = { regular: 48, large: 56 } as const;
export type TargetSize = keyof typeof targetSizes;

/** Each is the font's PostScript name (iOS) and its asset's file name (Android). */
export const fonts = { display: 'Comfortaa-Bold', story: 'Lora-Regular' } as const;

export const typography = {
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 14, lineHeight: 19 },
  story: { fontFamily: fonts.story, fontSize: 18, lineHeight: 29 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const floatingShadow = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.4)' } as const;
