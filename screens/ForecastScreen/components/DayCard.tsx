import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DayCardHeader from './DayCardHeader';
import EventChip from './EventChip';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SectionHeading from '../../../components/SectionHeading';
import TomorrowTip from '../../../components/TomorrowTip';
import Touchable from '../../../components/Touchable';
import { CARD_EVENT_COUNT, selectCardEvents } from '../../../domain/eventPriority';
import { isWarningLevel } from '../../../domain/forecast';
import { useDayEvents } from '../../../hooks/useDayEvents';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING, TILE_SIZE } from '../../../theme/metrics';
import type { ForecastDay, IsoDate } from '../../../types/cycle';
import { formatDayLabel, joinLabelParts } from '../../../utils/displayText';
import { getDayOfMonth } from '../../../utils/isoDate';

type DayCardProps = {
  day: ForecastDay;
  isToday: boolean;
  onOpenDay: (date: IsoDate) => void;
};

const DayCard = ({ day, isToday, onOpenDay }: DayCardProps) => {
  const events = useDayEvents(day.date);
  const localization = useLocalization();
  const { getText, formatDate } = localization;
  const [isExpanded, setIsExpanded] = useState(false);
  const indentStyle = !useIsLargeText() && styles.indent;

  const hiddenCount = events.length - CARD_EVENT_COUNT;
  const expandText = isExpanded
    ? getText('forecast.showLess')
    : getText('forecast.showMore', { count: hiddenCount });
  const planCountKey = isWarningLevel(day.level) ? 'forecast.plansToPrepare' : 'forecast.planCount';
  const label = joinLabelParts(localization, [
    isToday && getText('common.today'),
    formatDayLabel(localization, day),
    getText(`phase.${day.phase}`),
    getText('common.cycleDay', { cycleDay: day.cycleDay }),
    events.length > 0 && getText(planCountKey, { count: events.length }),
  ]);

  return (
    <View style={styles.item}>
      {(isToday || getDayOfMonth(day.date) === 1) && (
        <SectionHeading title={formatDate(day.date, 'month')} />
      )}
      <Card>
        <Touchable
          testID={`day-card-${day.date}`}
          aria-label={label}
          onPress={() => onOpenDay(day.date)}
          style={styles.content}
        >
          <DayCardHeader day={day} isToday={isToday} />
          {events.length > 0 && (
            <View style={[styles.events, indentStyle]}>
              {(isExpanded ? events : selectCardEvents(events)).map((event) => (
                <EventChip key={`${event.eventId}/${event.start}`} event={event} day={day} />
              ))}
            </View>
          )}
        </Touchable>
        {hiddenCount > 0 && (
          <Touchable
            aria-label={joinLabelParts(localization, [expandText, formatDate(day.date, 'full')])}
            aria-expanded={isExpanded}
            hitSlop={SPACING.xs}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[styles.expandButton, indentStyle]}
          >
            <AppText variant="labelStrong" color="secondary">
              {expandText}
            </AppText>
          </Touchable>
        )}
        {isToday && (
          <TomorrowTip
            today={day}
            onOpenDay={onOpenDay}
            style={[styles.tomorrowTip, indentStyle]}
          />
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
  indent: { marginLeft: TILE_SIZE + SPACING.md },
  events: { gap: SPACING.xs },
  expandButton: {
    justifyContent: 'center',
    minHeight: TILE_SIZE,
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  tomorrowTip: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
});

export default memo(DayCard);
