import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import DateColumn from '../../../components/DateColumn';
import IconTile from '../../../components/IconTile';
import { getUncertainty } from '../../../domain/uncertainty';
import { useAppState } from '../../../hooks/useAppState';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectProfile } from '../../../store/selectors';
import { LEVEL_ICONS } from '../../../theme/levelIcons';
import { SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/themeContext';
import type { ForecastDay } from '../../../types/cycle';

const PHASE_DOT_SIZE = 7;

type DayCardHeaderProps = { day: ForecastDay; isToday: boolean };

const DayCardHeader = ({ day, isToday }: DayCardHeaderProps) => {
  const uncertainty = getUncertainty(useAppState(selectProfile), day.date);
  const { getText } = useLocalization();
  const phaseColor = usePalette().phase[day.phase];
  const isLargeText = useIsLargeText();
  const cycleDay = getText('common.cycleDay', { cycleDay: day.cycleDay });

  return (
    <View style={styles.header}>
      <DateColumn date={day.date} isToday={isToday} />
      <View style={styles.text}>
        <View style={styles.levelLine}>
          <AppText variant="title">{getText(`level.${day.level}`)}</AppText>
          {uncertainty && (
            <AppText variant="caption" color="secondary">
              {getText(`uncertainty.${uncertainty}.label`)}
            </AppText>
          )}
        </View>
        <View style={styles.phaseLine}>
          <View style={[styles.phaseDot, { backgroundColor: phaseColor }]} />
          <AppText variant="labelStrong" style={{ color: phaseColor }}>
            {getText(`phase.${day.phase}`)}
          </AppText>
          <AppText variant="label" color="secondary">
            {isLargeText ? cycleDay : `· ${cycleDay}`}
          </AppText>
        </View>
      </View>
      <IconTile isLarge icon={LEVEL_ICONS[day.level]} tone={day.level} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  levelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  phaseLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  phaseDot: { width: PHASE_DOT_SIZE, height: PHASE_DOT_SIZE, borderRadius: PHASE_DOT_SIZE / 2 },
});

export default memo(DayCardHeader);
