import { Dimensions } from 'react-native';

import { MAX_FONT_SCALES, TYPE_SCALES, type TextVariant } from '../../theme/typography';

/** Stands in for a phone's text size setting, which react-native-web lacks. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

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
