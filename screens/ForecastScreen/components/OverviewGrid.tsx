import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import OverviewCell from './OverviewCell';
import WeekdayRow from '../../../components/WeekdayRow';
import { useAppState } from '../../../hooks/useAppState';
import { selectOverviewDays } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { IsoDate } from '../../../types/cycle';
import { splitIntoRows } from '../../../utils/collections';
import { DAYS_PER_WEEK } from '../../../utils/isoDate';

type OverviewGridProps = { onOpenDay: (date: IsoDate) => void };

const OverviewGrid = ({ onOpenDay }: OverviewGridProps) => {
  const days = useAppState(selectOverviewDays);

  return (
    <View style={styles.grid}>
      <WeekdayRow dates={days.map((day) => day.date)} format="weekdayShort" />
      {splitIntoRows(days, DAYS_PER_WEEK).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) => (
            <OverviewCell
              key={day.date}
              day={day}
              isToday={weekIndex === 0 && dayIndex === 0}
              onOpenDay={onOpenDay}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs, paddingTop: SPACING.sm, marginHorizontal: -SPACING.xs },
  week: { flexDirection: 'row', gap: SPACING.xs },
});

export default memo(OverviewGrid);
