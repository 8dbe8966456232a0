import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectAccuracy } from '../../../store/selectors';
import { RADIUS, SPACING, TOP_BAR_HEIGHT } from '../../../theme/metrics';
import { defineThemedStyles } from '../../../theme/themeContext';
import type { Verdict } from '../../../types/cycle';

const COUNT_TILE_WIDTH = 68;

const AccuracyHeader = () => {
  const { percentage, hitCount, missCount } = useAppState(selectAccuracy);
  const { getText } = useLocalization();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  const renderCount = (verdict: Verdict, count: number) => (
    <View accessible testID={`${verdict}-count`} style={[styles.countTile, styles[verdict]]}>
      <AppText variant="title">{count}</AppText>
      <AppText variant="caption" color="secondary">
        {getText(`lookBack.${verdict}Unit`, { count })}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + TOP_BAR_HEIGHT + SPACING.sm }]}>
      <AppText variant="labelStrong">{getText('lookBack.accuracy')}</AppText>
      <View style={styles.figures}>
        <AppText variant="figure">{percentage === null ? '—' : `${percentage}%`}</AppText>
        <View style={styles.counts}>
          {renderCount('hit', hitCount)}
          {renderCount('miss', missCount)}
        </View>
      </View>
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: RADIUS.panel + SPACING.xl,
    backgroundColor: palette.background,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  counts: { flexDirection: 'row', gap: SPACING.sm },
  countTile: {
    alignItems: 'center',
    minWidth: COUNT_TILE_WIDTH,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  hit: { backgroundColor: palette.primaryContainer },
  miss: { backgroundColor: palette.panel },
}));

export default AccuracyHeader;
