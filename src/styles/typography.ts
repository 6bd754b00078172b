import type { TextStyle } from 'react-native';

/** Each weight is its own family, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
  /** The file must have no ligatures: iOS offers no style that disables them. */
  mono: 'JetBrainsMono-Regular',
};

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 21 },
} satisfies Record<string, TextStyle>;
