import { Dimensions } from 'react-native';

import { MAX_FONT_SCALES, TYPE_SCALES, type TextVariant } from '../../theme/typography';

const PHONE_SIZE = { width: 390, height: 844 };

const MIN_FRAMED_WIDTH = 820;

export function isWindowFramed(): boolean {
  return window.innerWidth >= MIN_FRAMED_WIDTH;
}

/** Gives the app the size of its frame, and a text size setting, which react-native-web lacks. */
export function emulatePhoneWindow(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) =>
    Object.assign(getDimensions(dimension), { fontScale }, isWindowFramed() && PHONE_SIZE);
  // A resize replaces the dimensions object, so this listener amends it before the app reads it.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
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
