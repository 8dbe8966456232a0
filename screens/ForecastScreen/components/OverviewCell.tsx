import { View } from 'react-native';

import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { isWarningLevel } from '../../../domain/forecast';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectDayEvents } from '../../../store/selectors';
import { LEVEL_ICONS } from '../../../theme/levelIcons';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/metrics';
import { defineThemedStyles, usePalette } from '../../../theme/themeContext';
import type { ForecastDay, IsoDate } from '../../../types/cycle';
import { formatDayLabel, joinLabelParts } from '../../../utils/displayText';
import { getDayOfMonth } from '../../../utils/isoDate';

const BADGE_SIZE = 18;

type OverviewCellProps = {
  day: ForecastDay;
  isToday: boolean;
  onOpenDay: (date: IsoDate) => void;
};

const OverviewCell = ({ day, isToday, onOpenDay }: OverviewCellProps) => {
  const warningCount = useAppState((state) =>
    isWarningLevel(day.level) ? selectDayEvents(state, day.date).length : 0,
  );
  const localization = useLocalization();
  const { container, foreground } = usePalette().level[day.level];
  const styles = useStyles();
  const label = joinLabelParts(localization, [
    formatDayLabel(localization, day),
    warningCount > 0 && localization.getText('forecast.plansToPrepare', { count: warningCount }),
  ]);

  return (
    <Touchable
      testID={`overview-${day.date}`}
      aria-label={label}
      onPress={() => onOpenDay(day.date)}
      style={[
        styles.cell,
        { backgroundColor: container, borderColor: isToday ? foreground : container },
      ]}
    >
      <AppText variant="gridCellStrong" style={{ color: foreground }}>
        {getDayOfMonth(day.date)}
      </AppText>
      <AppIcon icon={LEVEL_ICONS[day.level]} size="small" color={foreground} />
      {warningCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" allowFontScaling={false} style={styles.badgeText}>
            !
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.tile,
  },
  badge: {
    position: 'absolute',
    top: -BADGE_SIZE / 3,
    right: -BADGE_SIZE / 3,
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 2,
    borderRadius: BADGE_SIZE / 2,
    borderColor: palette.card,
    backgroundColor: palette.warning,
  },
  badgeText: { lineHeight: BADGE_SIZE - SPACING.xs, textAlign: 'center', color: palette.card },
}));

export default OverviewCell;
