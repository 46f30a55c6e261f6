import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  PlusJakartaSans_700Bold,
};

interface TypeStyle {
  fontFamily: keyof typeof fontAssets;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

export const typography = {
  display: {
    fontFamily: 'PlusJakartaSans_700Bold',
    fontSize: 32,
    lineHeight: 40,
  },
  title: {
    fontFamily: 'PlusJakartaSans_700Bold',
    fontSize: 28,
    lineHeight: 36,
  },
  heading: {
    fontFamily: 'PlusJakartaSans_700Bold',
    fontSize: 20,
    lineHeight: 26,
  },
  button: { fontFamily: 'PlusJakartaSans_700Bold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23, letterSpacing: -0.2 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  /** Only inside glyphs: keypad letters and the skip duration. */
  micro: { fontFamily: 'Inter_600SemiBold', fontSize: 10, lineHeight: 13 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
