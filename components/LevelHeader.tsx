import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import LevelIllustration from './LevelIllustration';
import { MOTIF_SIZE } from './LevelMotif';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { RADIUS, SPACING, TOP_BAR_HEIGHT } from '../theme/metrics';
import type { Level } from '../types/cycle';

/** The width that the longest level name needs beside the motif. */
const MIN_TEXT_WIDTH = 204;
const STACKED_MOTIF_SIZE = 120;
/** Keeps the text above the hills. */
const BOTTOM_PADDING = RADIUS.panel + SPACING.xxxl;

type LevelHeaderProps = PropsWithChildren<{
  level: Level;
  overline: string;
}>;

/** A level's illustration behind the top bar, with children as the text beside its motif. */
const LevelHeader = ({ level, overline, children }: LevelHeaderProps) => {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const motifSize = isLargeText ? STACKED_MOTIF_SIZE : Math.min(MOTIF_SIZE, width - MIN_TEXT_WIDTH);
  const motifSpace = isLargeText
    ? { paddingBottom: motifSize + SPACING.lg }
    : { paddingRight: motifSize - SPACING.sm };

  return (
    <View style={{ paddingTop: insets.top + TOP_BAR_HEIGHT }}>
      <LevelIllustration level={level} motifSize={motifSize} motifAlignment="flex-end" />
      <View style={[styles.text, motifSpace]}>
        <AppText variant="labelStrong">{overline}</AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  text: {
    minHeight: MOTIF_SIZE + SPACING.sm,
    padding: SPACING.xxl,
    paddingTop: SPACING.md,
    paddingBottom: BOTTOM_PADDING,
  },
});

export default LevelHeader;
