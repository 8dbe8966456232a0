import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { StyleSheet, View } from 'react-native';

import AppButton from './AppButton';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import { useActions } from '../hooks/useAppState';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useLocalization } from '../hooks/useLocalization';
import type { CalendarProblem } from '../store/selectors';
import { SPACING } from '../theme/metrics';
import type { Navigation } from '../types/navigation';

type CalendarBannerProps = { problem: CalendarProblem };

/** Says why no events are shown, and offers the action that brings them back. */
const CalendarBanner = ({ problem }: CalendarBannerProps) => {
  const navigation = useNavigation<Navigation>();
  const { refreshCalendar, requestCalendarAccess } = useActions();
  const { getText } = useLocalization();
  const isLargeText = useIsLargeText();
  const hasAccess = problem === 'failed' || problem === 'noSelection';

  const handlePress = () => {
    if (problem === 'noSelection') {
      navigation.navigate('Calendars');
    } else if (problem === 'failed') {
      void refreshCalendar();
    } else {
      void requestCalendarAccess();
    }
  };

  return (
    <Card style={styles.banner}>
      {!isLargeText && (
        <IconTile
          icon={hasAccess ? CalendarOff : CalendarDays}
          tone={hasAccess ? 'neutral' : 'primary'}
        />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{getText(`calendarBanner.${problem}.title`)}</AppText>
        <AppText variant="label" color="secondary">
          {getText(`calendarBanner.${problem}.description`)}
        </AppText>
        <AppButton
          isCompact
          variant={hasAccess ? 'outlined' : 'filled'}
          label={getText(`calendarBanner.${problem}.action`)}
          onPress={handlePress}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
});

export default CalendarBanner;
