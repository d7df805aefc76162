import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  BricolageGrotesque_700Bold,
  BricolageGrotesque_800ExtraBold,
  Inter_400Regular,
  Inter_600SemiBold,
};

export const fonts = {
  display: 'BricolageGrotesque_800ExtraBold',
  heading: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  hero: { fontFamily: fonts.display, fontSize: 40, lineHeight: 44, letterSpacing: -1.2 },
  screenTitle: { fontFamily: fonts.display, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 33, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.heading, fontSize: 21, lineHeight: 26, letterSpacing: -0.3 },
  name: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  button: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** How far text follows the system's font size. */
export const MAX_FONT_SCALE = 2;
/** The limit for text in a bar, in a grid cell or over the map, which has little room to grow. */
export const COMPACT_FONT_SCALE = 1.3;
/** Headings grow less, so that they stay larger than body text without breaking within words. */
export const maxHeadingScales: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  screenTitle: 1.3,
  title: 1.35,
  heading: 1.55,
  name: 1.8,
};
