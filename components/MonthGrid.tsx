import { memo } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import WeekdayRow from './WeekdayRow';
import { listMonthWeeks } from '../domain/monthGrid';
import { getStartDateError } from '../domain/validation';
import { useAppState } from '../hooks/useAppState';
import { useLocalization } from '../hooks/useLocalization';
import { SPACING, TILE_SIZE } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';
import type { IsoDate } from '../types/cycle';
import { getDayOfMonth, isSameMonth } from '../utils/isoDate';

const MAX_WEEK_COUNT = 6;
const MARKER_SIZE = 38;

type MonthGridProps = {
  monthStart: IsoDate;
  selectedDate: IsoDate | null;
  onSelect: (date: IsoDate) => void;
};

const MonthGrid = ({ monthStart, selectedDate, onSelect }: MonthGridProps) => {
  const today = useAppState((state) => state.today);
  const firstWeekday = useAppState((state) => state.deviceLocale.firstWeekday);
  const { formatDate } = useLocalization();
  const styles = useStyles();
  const weeks = listMonthWeeks(monthStart, firstWeekday);

  const renderCell = (date: IsoDate) => {
    if (!isSameMonth(date, monthStart)) {
      return <View key={date} style={styles.cell} />;
    }
    const isSelected = date === selectedDate;
    const isValid = getStartDateError(date, today) === null;
    const unselectedColor = isValid ? 'text' : 'secondary';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'full')}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.marker,
            date === today && styles.today,
            isSelected && (isValid ? styles.selected : styles.invalid),
          ]}
        >
          <AppText
            variant={isValid ? 'gridCellStrong' : 'gridCell'}
            color={isSelected ? 'onPrimary' : unselectedColor}
          >
            {getDayOfMonth(date)}
          </AppText>
        </View>
      </Touchable>
    );
  };

  return (
    <View>
      <WeekdayRow dates={weeks.flat()} format="weekdayNarrow" />
      <View role="radiogroup" style={styles.weeks}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderCell)}
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  // The same height in every month keeps the fields below from moving.
  weeks: { height: MAX_WEEK_COUNT * TILE_SIZE, marginTop: SPACING.xs },
  week: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderColor: palette.primary },
  selected: { backgroundColor: palette.primary },
  invalid: { backgroundColor: palette.error },
}));

export default memo(MonthGrid);
