import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon';
import { RADIUS, SPACING, TILE_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import { getToneColors, type Tone } from '../theme/tones';

type IconTileProps = {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
};

const IconTile = ({ icon, tone = 'primary', isLarge }: IconTileProps) => {
  const { container, foreground } = getToneColors(usePalette(), tone);

  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: container }]}>
      <AppIcon icon={icon} size={isLarge ? 'large' : 'medium'} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: TILE_SIZE + SPACING.xs, height: TILE_SIZE + SPACING.xs },
});

export default memo(IconTile);
