import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { weakMapMemoize } from 'reselect';

import { LIGHT_PALETTE, type Palette } from './palettes';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook for styles that are built once per palette and shared by every instance. */
export function defineThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = weakMapMemoize((palette: Palette) => StyleSheet.create(buildStyles(palette)));
  return function useStyles() {
    return getStyles(usePalette());
  };
}
