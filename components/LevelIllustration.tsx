import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import LevelMotif from './LevelMotif';
import VerticalGradient from './VerticalGradient';
import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import type { Level } from '../types/cycle';

const HILLS_HEIGHT = 82;
const BACK_HILL_PATH = 'M0 46C90 30 150 56 230 34S350 4 390 20V82H0z';
const FRONT_HILL_PATH = 'M0 62C120 68 200 38 290 40S370 48 390 44V82H0z';

type LevelIllustrationProps = {
  level: Level;
  motifSize: number;
  motifAlignment: 'center' | 'flex-end';
};

/** Fills its parent with a level's gradient, and draws the motif and hills along the bottom. */
const LevelIllustration = ({ level, motifSize, motifAlignment }: LevelIllustrationProps) => {
  const colors = usePalette().level[level];
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <VerticalGradient
          id={gradientId}
          topColor={colors.gradientStart}
          bottomColor={colors.gradientEnd}
        />
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.motif, { alignItems: motifAlignment }]}>
        <LevelMotif level={level} size={motifSize} />
      </View>
      <Svg
        width="100%"
        height={HILLS_HEIGHT}
        viewBox={`0 0 390 ${HILLS_HEIGHT}`}
        preserveAspectRatio="none"
        style={styles.hills}
      >
        <Path d={BACK_HILL_PATH} fill={colors.backgroundLayer} />
        <Path d={FRONT_HILL_PATH} fill={colors.foregroundLayer} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  motif: {
    position: 'absolute',
    bottom: RADIUS.panel + SPACING.sm,
    width: '100%',
    paddingHorizontal: SPACING.xs,
  },
  hills: { position: 'absolute', bottom: 0 },
});

export default memo(LevelIllustration);
