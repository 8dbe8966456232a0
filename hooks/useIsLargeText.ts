import { createContext, use } from 'react';

const LARGE_FONT_SCALE = 1.3;

/** A context spares every list row its own subscription to the window's dimensions. */
export const FontScaleContext = createContext(1);

/** True when text is enlarged so far that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return use(FontScaleContext) >= LARGE_FONT_SCALE;
}
