import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import { isWarningLevel } from '../../../domain/forecast';
import { useAppState } from '../../../hooks/useAppState';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalization } from '../../../hooks/useLocalization';
import { ICON_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { defineThemedStyles, usePalette } from '../../../theme/themeContext';
import type { DisplayEvent } from '../../../types/calendar';
import type { ForecastDay } from '../../../types/cycle';
import { formatEventTime } from '../../../utils/displayText';
import { getDayRange } from '../../../utils/timeZone';

/** Aligns the titles of a card's events. It fits "10:00 AM". */
const TIME_COLUMN_WIDTH = 54;

type EventChipProps = { event: DisplayEvent; day: ForecastDay };

const EventChip = ({ event, day }: EventChipProps) => {
  const timeZone = useAppState((state) => state.timeZone);
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const palette = usePalette();
  const styles = useStyles();
  const hasWarning = isWarningLevel(day.level);

  return (
    <View style={[styles.chip, styles.row, hasWarning && styles.warning]}>
      <View style={[styles.text, !isLargeText && styles.row]}>
        <AppText variant="caption" color="secondary" style={styles.time}>
          {formatEventTime(localization, event, getDayRange(day.date, timeZone), 'short')}
        </AppText>
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.title}>
          {localization.formatTitle(event.title)}
        </AppText>
      </View>
      {event.isImportant && (
        <Star
          testID="important-icon"
          size={ICON_SIZE.small}
          color={palette.primary}
          fill={palette.primary}
        />
      )}
      {hasWarning && (
        <TriangleAlert testID="warning-icon" size={ICON_SIZE.small} color={palette.warning} />
      )}
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.panel,
  },
  warning: { backgroundColor: palette.warningContainer },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  time: { minWidth: TIME_COLUMN_WIDTH, flexShrink: 0 },
  title: { flexShrink: 1 },
}));

export default memo(EventChip);
