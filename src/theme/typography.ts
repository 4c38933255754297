import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  headline: 'Poppins_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.headline, fontSize: 36, lineHeight: 48 },
  headline: { fontFamily: fonts.headline, fontSize: 24, lineHeight: 32 },
  headlineSmall: { fontFamily: fonts.headline, fontSize: 20, lineHeight: 28 },
  titleLarge: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  titleMedium: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest text scale inside a control of fixed size, such as the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;
