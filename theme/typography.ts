import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { type TextStyle } from 'react-native';

export const fontSources = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} satisfies Record<string, keyof typeof fontSources>;

export const typography = {
  numeral: { fontFamily: fonts.extraBold, fontSize: 64, lineHeight: 74, letterSpacing: -2 },
  display: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 48, letterSpacing: -1.6 },
  title: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -1.1 },
  heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  unit: { fontFamily: fonts.semiBold, fontSize: 13, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  pill: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
  axis: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large styles grow less with the system text size, as the system's own titles do. */
export const maxFontScales: Record<TextVariant, number> = {
  numeral: 1.1,
  display: 1.1,
  title: 1.3,
  heading: 1.5,
  button: 2,
  label: 2,
  body: 2,
  detail: 2,
  unit: 1.5,
  caption: 2,
  pill: 1.5,
  axis: 1.2,
  overline: 1.5,
};
