import Calendar from 'lucide-react-native/icons/calendar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';

import ImportantToggle from './ImportantToggle';
import ReminderStatus from './ReminderStatus';
import InfoRow from '../../../components/InfoRow';
import { isWarningLevel } from '../../../domain/forecast';
import { useAppState } from '../../../hooks/useAppState';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalization } from '../../../hooks/useLocalization';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { defineThemedStyles } from '../../../theme/themeContext';
import type { DisplayEvent } from '../../../types/calendar';
import type { ForecastDay } from '../../../types/cycle';
import { formatEventTime, joinLabelParts } from '../../../utils/displayText';
import { getDayRange } from '../../../utils/timeZone';

type EventRowProps = {
  event: DisplayEvent;
  day: ForecastDay;
  isFirst: boolean;
  isLast: boolean;
};

/** The rows are list items that together look like one card. */
const EventRow = ({ event, day, isFirst, isLast }: EventRowProps) => {
  const isPast = useAppState((state) => day.date < state.today);
  const timeZone = useAppState((state) => state.timeZone);
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const styles = useStyles();

  const hasWarning = isWarningLevel(day.level);
  const title = localization.formatTitle(event.title);
  const time = formatEventTime(localization, event, getDayRange(day.date, timeZone), 'long');
  const warning =
    hasWarning &&
    localization.getText('event.warning', { level: localization.getText(`level.${day.level}`) });

  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <View style={[!isLargeText && styles.row, !isFirst && styles.divided]}>
        <View
          accessible
          role="group"
          aria-label={joinLabelParts(localization, [title, time, warning])}
          style={!isLargeText && styles.event}
        >
          <InfoRow
            icon={hasWarning ? TriangleAlert : Calendar}
            tone={hasWarning ? 'warning' : 'neutral'}
            title={title}
            description={time}
          />
        </View>
        {!isPast && <ImportantToggle event={event} />}
      </View>
      {!isPast && event.isImportant && (
        <View style={styles.status}>
          <ReminderStatus event={event} />
        </View>
      )}
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  item: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.card,
  },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divided: { borderTopWidth: 1, borderTopColor: palette.outline },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  event: { flex: 1 },
  status: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.panel,
  },
}));

export default memo(EventRow);
