import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { useLocalization } from '../hooks/useLocalization';
import { TILE_SIZE } from '../theme/metrics';
import type { IsoDate } from '../types/cycle';
import { getDayOfMonth } from '../utils/isoDate';

type DateColumnProps = { date: IsoDate; isToday?: boolean };

const DateColumn = ({ date, isToday }: DateColumnProps) => {
  const { getText, formatDate } = useLocalization();

  return (
    <View style={styles.column}>
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'primary' : 'secondary'}
      >
        {isToday ? getText('common.today') : formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="number">{getDayOfMonth(date)}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { alignItems: 'center', minWidth: TILE_SIZE },
});

export default DateColumn;
