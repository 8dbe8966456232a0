import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { useLocalization } from '../hooks/useLocalization';
import type { IsoDate } from '../types/cycle';
import { DAYS_PER_WEEK } from '../utils/isoDate';

type WeekdayRowProps = {
  /** The dates of the grid below, of which the first seven are named. */
  dates: IsoDate[];
  format: 'weekdayShort' | 'weekdayNarrow';
};

const WeekdayRow = ({ dates, format }: WeekdayRowProps) => {
  const { formatDate } = useLocalization();

  return (
    <View aria-hidden style={styles.row}>
      {dates.slice(0, DAYS_PER_WEEK).map((date) => (
        <AppText
          key={date}
          variant="gridHeading"
          color="secondary"
          isCentered
          style={styles.weekday}
        >
          {formatDate(date, format)}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1 },
});

export default WeekdayRow;
