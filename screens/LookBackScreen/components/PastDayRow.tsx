import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DateColumn from '../../../components/DateColumn';
import IconTile from '../../../components/IconTile';
import SectionHeading from '../../../components/SectionHeading';
import Touchable from '../../../components/Touchable';
import VerdictButtons from '../../../components/VerdictButtons';
import { useLocalization } from '../../../hooks/useLocalization';
import { LEVEL_ICONS } from '../../../theme/levelIcons';
import { SPACING, TOUCH_TARGET } from '../../../theme/metrics';
import type { ForecastDay } from '../../../types/cycle';
import type { Navigation } from '../../../types/navigation';
import { formatDayLabel } from '../../../utils/displayText';
import { addDays, isSameMonth } from '../../../utils/isoDate';

/** Fits the longest level name, so that every row wraps at the same screen width. */
const MIN_DAY_WIDTHS = { en: 164, ja: 140 };

type PastDayRowProps = { day: ForecastDay; isFirst: boolean };

const PastDayRow = ({ day, isFirst }: PastDayRowProps) => {
  const navigation = useNavigation<Navigation>();
  const localization = useLocalization();
  // The heading of the first month is part of the list's header.
  const hasHeading = !isFirst && !isSameMonth(day.date, addDays(day.date, 1));

  return (
    <View style={styles.item}>
      {hasHeading && <SectionHeading title={localization.formatDate(day.date, 'month')} />}
      <Card style={styles.card}>
        <Touchable
          testID={`past-day-${day.date}`}
          aria-label={formatDayLabel(localization, day)}
          onPress={() => navigation.navigate('DayDetail', { date: day.date })}
          style={[styles.day, { minWidth: MIN_DAY_WIDTHS[localization.language] }]}
        >
          <DateColumn date={day.date} />
          <IconTile icon={LEVEL_ICONS[day.level]} tone={day.level} />
          <AppText variant="bodyStrong">{localization.getText(`level.${day.level}`)}</AppText>
        </Touchable>
        <VerdictButtons day={day} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  day: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});

export default memo(PastDayRow);
