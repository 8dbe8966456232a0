import type { PropsWithChildren } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

type FloatingBarProps = PropsWithChildren<{
  backgroundOpacity: Animated.AnimatedInterpolation<number>;
}>;

/** Keeps children and the status bar legible above content that scrolls beneath them. */
const FloatingBar = ({ backgroundOpacity, children }: FloatingBarProps) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.bar, { minHeight: insets.top }]}>
      <Animated.View style={[styles.background, { opacity: backgroundOpacity }]}>
        <View style={styles.cornerClip}>
          <View style={styles.cornerMask} />
        </View>
      </Animated.View>
      {children}
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  bar: { position: 'absolute', zIndex: 1, width: '100%' },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: palette.background,
  },
  // The inner edge of a thick rounded border draws the panel's corners below the bar.
  cornerClip: { top: '100%', height: RADIUS.panel, overflow: 'hidden' },
  cornerMask: {
    height: 4 * RADIUS.panel,
    margin: -RADIUS.panel,
    borderWidth: RADIUS.panel,
    borderRadius: 2 * RADIUS.panel,
    borderColor: palette.background,
  },
}));

export default FloatingBar;
