import { useFonts } from 'expo-font';

import { JAPANESE_FONTS, LATIN_FONTS } from '../theme/typography';
import type { Language } from '../types/settings';

/**
 * Loads every font, but lets English start without waiting for the 7 MB of Japanese ones. A font
 * that fails to load is replaced by the system font.
 */
export function useFontsReady(language: Language): boolean {
  const [isLatinLoaded, latinError] = useFonts(LATIN_FONTS);
  const [isJapaneseLoaded, japaneseError] = useFonts(JAPANESE_FONTS);
  const hasFailed = latinError !== null || japaneseError !== null;
  return hasFailed || (isLatinLoaded && (language === 'en' || isJapaneseLoaded));
}
