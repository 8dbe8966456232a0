import { Dimensions } from 'react-native';

import { MAX_FONT_SCALES, TYPE_SCALES, type TextVariant } from '../../theme/typography';

const PHONE_SIZE = { width: 390, height: 844 };

const MIN_FRAMED_WIDTH = 820;

export function isWindowFramed(): boolean {
  return window.innerWidth >= MIN_FRAMED_WIDTH;
}

/** Gives the app the size of its frame, and a text size setting, which react-native-web lacks. */
export function emulatePhoneWindow(fontScale: number): void {
  const amendDimensions = () =>
    Object.assign(Dimensions.get('window'), { fontScale }, isWindowFramed() && PHONE_SIZE);
  amendDimensions();
  // A resize replaces the dimensions object, and this listener runs before the app's.
  Dimensions.addEventListener('change', amendDimensions);
  if (fontScale !== 1) {
    scaleTypography(fontScale);
  }
}

function scaleTypography(fontScale: number): void {
  for (const typeScale of Object.values(TYPE_SCALES)) {
    for (const [variant, style] of Object.entries(typeScale)) {
      const scale = Math.min(fontScale, MAX_FONT_SCALES[variant as TextVariant] ?? fontScale);
      const scaledStyle = {
        ...style,
        fontSize: style.fontSize * scale,
        lineHeight: style.lineHeight * scale,
      };
      Object.assign(typeScale, { [variant]: scaledStyle });
    }
  }
}
