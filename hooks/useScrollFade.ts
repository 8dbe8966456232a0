import { useState } from 'react';
import { Animated } from 'react-native';

import { SPACING } from '../theme/metrics';

/** The scroll offsets over which the top bar turns opaque, before the header's text reaches it. */
const FADE_RANGE = [0, SPACING.xxl];

function createScrollFade() {
  const scrollOffset = new Animated.Value(0);
  return {
    opacity: scrollOffset.interpolate({
      inputRange: FADE_RANGE,
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
    handleScroll: Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
      useNativeDriver: true,
    }),
  };
}

/** Returns a scroll handler, and the opacity that it drives for FloatingBar. */
export function useScrollFade() {
  const [scrollFade] = useState(createScrollFade);
  return scrollFade;
}
