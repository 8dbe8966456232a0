import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { ZenMaruGothic_500Medium } from '@expo-google-fonts/zen-maru-gothic/500Medium';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';
import { StyleSheet } from 'react-native';

export const LATIN_FONTS = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Fraunces_600SemiBold,
};

export const JAPANESE_FONTS = { ZenMaruGothic_500Medium, ZenMaruGothic_700Bold };

type FontFamily = keyof typeof LATIN_FONTS | keyof typeof JAPANESE_FONTS;

interface Typefaces {
  headline: FontFamily;
  strong: FontFamily;
  medium: FontFamily;
  regular: FontFamily;
  headlineSize: number;
}

function createTypeScale({ headline, strong, medium, regular, headlineSize }: Typefaces) {
  return StyleSheet.create({
    brand: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 28 },
    figure: { fontFamily: 'Fraunces_600SemiBold', fontSize: 56, lineHeight: 66 },
    display: { fontFamily: headline, fontSize: 40, lineHeight: 50 },
    headline: { fontFamily: headline, fontSize: headlineSize, lineHeight: 34 },
    number: { fontFamily: strong, fontSize: 22, lineHeight: 26 },
    title: { fontFamily: strong, fontSize: 17, lineHeight: 23 },
    body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
    bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: strong, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: regular, fontSize: 13, lineHeight: 19 },
    labelStrong: { fontFamily: strong, fontSize: 13, lineHeight: 19 },
    caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
    captionStrong: { fontFamily: strong, fontSize: 12, lineHeight: 17 },
    barTitle: { fontFamily: strong, fontSize: 17, lineHeight: 21 },
    gridHeading: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
    gridCell: { fontFamily: regular, fontSize: 15, lineHeight: 19 },
    gridCellStrong: { fontFamily: strong, fontSize: 15, lineHeight: 19 },
  });
}

export const TYPE_SCALES = {
  en: createTypeScale({
    headline: 'Fraunces_600SemiBold',
    strong: 'Figtree_600SemiBold',
    medium: 'Figtree_500Medium',
    regular: 'Figtree_400Regular',
    headlineSize: 28,
  }),
  ja: createTypeScale({
    headline: 'ZenMaruGothic_700Bold',
    strong: 'ZenMaruGothic_700Bold',
    medium: 'ZenMaruGothic_500Medium',
    regular: 'ZenMaruGothic_500Medium',
    // Full-width glyphs look larger than Latin ones of the same size.
    headlineSize: 24,
  }),
};

export type TextVariant = keyof typeof TYPE_SCALES.en;

/** Limits for text that is already large, or that sits in a bar or a seven-column grid. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  brand: 1.3,
  figure: 1.3,
  display: 1.3,
  headline: 1.3,
  number: 1.5,
  barTitle: 1.2,
  gridHeading: 1.3,
  gridCell: 1.3,
  gridCellStrong: 1.3,
};
