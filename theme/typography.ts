import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

export const FONT_ASSETS = {
  'Latin-regular': NotoSans_400Regular,
  'Latin-medium': NotoSans_500Medium,
  'Latin-semibold': NotoSans_600SemiBold,
  'Latin-bold': NotoSans_700Bold,
  'Devanagari-regular': NotoSansDevanagari_400Regular,
  'Devanagari-medium': NotoSansDevanagari_500Medium,
  'Devanagari-semibold': NotoSansDevanagari_600SemiBold,
  'Devanagari-bold': NotoSansDevanagari_700Bold,
};

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 36, weight: 'bold' },
  headline: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  titleLarge: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  titleMedium: { fontSize: 16, lineHeight: 24, weight: 'semibold' },
  titleSmall: { fontSize: 15, lineHeight: 22, weight: 'semibold' },
  bodyLarge: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  bodyMedium: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  bodySmall: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;
// Vowel signs above the headline are clipped in a tighter line.
const DEVANAGARI_MIN_LINE_RATIO = 1.5;

/** Chooses the font by the script of `text`, since a Hindi name appears in the English interface and vice versa. */
export function getTextStyle(
  variant: TextVariant,
  text = '',
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return DEVANAGARI_PATTERN.test(text)
    ? {
        fontFamily: `Devanagari-${weight}`,
        fontSize,
        lineHeight: Math.max(lineHeight, Math.round(fontSize * DEVANAGARI_MIN_LINE_RATIO)),
      }
    : { fontFamily: `Latin-${weight}`, fontSize, lineHeight };
}
