import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import MonthGrid from './MonthGrid';
import RoundButton from './RoundButton';
import StatusMessage from './StatusMessage';
import { MAX_START_AGE_DAYS } from '../constants/cycle';
import { getStartDateError } from '../domain/validation';
import { useAppState } from '../hooks/useAppState';
import { useLocalization } from '../hooks/useLocalization';
import { SPACING } from '../theme/metrics';
import type { IsoDate } from '../types/cycle';
import { addDays, getMonthStart } from '../utils/isoDate';

type StartDatePickerProps = {
  date: IsoDate | null;
  onChange: (date: IsoDate) => void;
};

/** Picks the first day of a period, and shows why a picked date is not valid. */
const StartDatePicker = ({ date, onChange }: StartDatePickerProps) => {
  const today = useAppState((state) => state.today);
  const { getText, formatDate } = useLocalization();
  // Paging applies until date changes, so an imported date brings its own month into view.
  const [page, setPage] = useState<{ monthStart: IsoDate; date: IsoDate | null } | null>(null);
  const firstMonthStart = getMonthStart(addDays(today, -MAX_START_AGE_DAYS));
  const dateInView = date !== null && date >= firstMonthStart ? date : today;
  const monthStart = page?.date === date ? page.monthStart : getMonthStart(dateInView);
  const error = date === null ? null : getStartDateError(date, today);

  const changeMonth = (monthOffset: number) =>
    setPage({ monthStart: getMonthStart(monthStart, monthOffset), date });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="title" aria-live="polite" style={styles.month}>
          {formatDate(monthStart, 'yearMonth')}
        </AppText>
        <RoundButton
          icon={ChevronLeft}
          variant="plain"
          label={getText('datePicker.previousMonth')}
          isDisabled={monthStart <= firstMonthStart}
          onPress={() => changeMonth(-1)}
        />
        <RoundButton
          icon={ChevronRight}
          variant="plain"
          label={getText('datePicker.nextMonth')}
          isDisabled={monthStart >= getMonthStart(addDays(today, 1))}
          onPress={() => changeMonth(1)}
        />
      </View>
      <MonthGrid monthStart={monthStart} selectedDate={date} onSelect={onChange} />
      {error && (
        <StatusMessage
          isError
          text={getText(`datePicker.${error}`, { count: MAX_START_AGE_DAYS })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  month: { flex: 1, paddingLeft: SPACING.xs },
});

export default memo(StartDatePicker);
