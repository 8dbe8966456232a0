import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import { TYPE_SCALES } from './typography';

export function getPalette(isDark: boolean): Palette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

export function buildPaperTheme(isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = getPalette(isDark);
  // Paper's own text is the digits of the time picker, so one font serves both languages.
  const { fontFamily } = TYPE_SCALES.en.bodyStrong;
  return {
    ...baseTheme,
    // Each weight is its own font family, so fontWeight must stay normal.
    fonts: configureFonts({ config: { fontFamily, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.primary,
      tertiaryContainer: palette.primaryContainer,
      onTertiaryContainer: palette.primary,
      background: palette.background,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.panel,
      onSurfaceVariant: palette.textSecondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: getPalette(!isDark).primary,
      outline: palette.outline,
      outlineVariant: palette.outline,
      error: palette.error,
      backdrop: palette.backdrop,
    },
  };
}

export function buildNavigatorTheme(isDark: boolean): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, card, text, outline } = getPalette(isDark);
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card, text, border: outline },
  };
}
