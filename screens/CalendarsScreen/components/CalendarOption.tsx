import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useActions, useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectSelectedCalendarIds } from '../../../store/selectors';
import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/metrics';
import { defineThemedStyles, usePalette } from '../../../theme/themeContext';
import type { DeviceCalendar } from '../../../types/calendar';
import { joinLabelParts } from '../../../utils/displayText';

type CalendarOptionProps = { calendar: DeviceCalendar };

const CalendarOption = ({ calendar }: CalendarOptionProps) => {
  const isSelected = useAppState(selectSelectedCalendarIds).includes(calendar.id);
  const { toggleCalendar } = useActions();
  const localization = useLocalization();
  const palette = usePalette();
  const styles = useStyles();
  const title = localization.formatTitle(calendar.title);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinLabelParts(localization, [title, calendar.accountName])}
      onPress={() => void toggleCalendar(calendar.id)}
      style={styles.option}
    >
      <View style={[styles.swatch, { backgroundColor: calendar.color ?? palette.textSecondary }]} />
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        {calendar.accountName !== '' && (
          <AppText variant="label" color="secondary">
            {calendar.accountName}
          </AppText>
        )}
      </View>
      <View style={[styles.checkbox, isSelected && styles.checked]}>
        {isSelected && <Check size={ICON_SIZE.small} strokeWidth={3} color={palette.onPrimary} />}
      </View>
    </Touchable>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  option: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  swatch: { width: ICON_SIZE.small, height: ICON_SIZE.small, borderRadius: RADIUS.pill },
  text: { flex: 1 },
  checkbox: {
    width: ICON_SIZE.large,
    height: ICON_SIZE.large,
    borderWidth: 2,
    borderRadius: RADIUS.tile / 2,
    borderColor: palette.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.primary },
}));

export default CalendarOption;
