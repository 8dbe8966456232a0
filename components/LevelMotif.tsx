import { useId } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import VerticalGradient from './VerticalGradient';
import { ILLUSTRATION_COLORS as COLORS } from '../theme/palettes';
import { usePalette } from '../theme/themeContext';
import type { Level } from '../types/cycle';

export const MOTIF_SIZE = 176;

const CLOUD_PATH = 'M-42 22a19 19 0 0 1-2-38 28 28 0 0 1 53-9 21 21 0 0 1 31 14 17 17 0 0 1-3 33z';
const RAIN_PATH = 'M-32 15l-4 11M-12 20l-4 11M8 15l-4 11M28 20l-4 11';
const MOON_PATH = 'M4-33A33 33 0 1 0 33 9 27 27 0 0 1 4-33z';
const STAR_PATH = 'M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6z';
const STAR_TRANSFORMS = [
  'translate(30 -22) scale(1.1)',
  'translate(62 12) scale(0.8)',
  'translate(-62 -24) scale(0.8)',
  'translate(-52 34) scale(0.55)',
];

const Cloud = ({ transform, opacity = 1 }: { transform: string; opacity?: number }) => (
  <Path d={CLOUD_PATH} fill={COLORS.cloud} transform={transform} opacity={opacity} />
);

const Sun = ({ transform }: { transform?: string }) => {
  const gradientId = useId();

  return (
    <G transform={transform}>
      <VerticalGradient id={gradientId} topColor={COLORS.sunTop} bottomColor={COLORS.sunBottom} />
      <Circle r={66.5} fill={COLORS.sunHalo} opacity={0.13} />
      <Circle r={51.3} fill={COLORS.sunHalo} opacity={0.22} />
      <Circle r={38} fill={`url(#${gradientId})`} />
    </G>
  );
};

const Moon = () => {
  const { moonHalo } = usePalette();

  return (
    <>
      <Circle r={60} fill={moonHalo} />
      <Circle r={46} fill={moonHalo} />
      <Path d={MOON_PATH} fill={COLORS.moon} />
      {STAR_TRANSFORMS.map((transform) => (
        <Path key={transform} d={STAR_PATH} fill={COLORS.star} transform={transform} />
      ))}
    </>
  );
};

const MOTIFS = {
  good: (
    <>
      <Sun />
      <Cloud transform="translate(58 40) scale(0.42)" opacity={0.85} />
    </>
  ),
  normal: (
    <>
      <Sun transform="translate(14 -12) scale(0.79)" />
      <Cloud transform="translate(-10 20) scale(0.92)" />
      <Cloud transform="translate(68 34) scale(0.34)" opacity={0.7} />
    </>
  ),
  sensitive: (
    <>
      <Cloud transform="translate(38 -32) scale(0.62)" opacity={0.55} />
      <Cloud transform="translate(-4 -16)" />
      <Path d={RAIN_PATH} stroke={COLORS.rain} strokeWidth={4.5} strokeLinecap="round" />
    </>
  ),
  rest: <Moon />,
};

type LevelMotifProps = { level: Level; size: number };

/** The sun, cloud or moon of a level's illustration, centred in a square. */
const LevelMotif = ({ level, size }: LevelMotifProps) => (
  <Svg
    width={size}
    height={size}
    viewBox={`${-MOTIF_SIZE / 2} ${-MOTIF_SIZE / 2} ${MOTIF_SIZE} ${MOTIF_SIZE}`}
  >
    {MOTIFS[level]}
  </Svg>
);

export default LevelMotif;
