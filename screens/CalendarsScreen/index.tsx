import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { StyleSheet, View } from 'react-native';

import CalendarOption from './components/CalendarOption';
import CalendarBanner from '../../components/CalendarBanner';
import CardSection from '../../components/CardSection';
import Footnote from '../../components/Footnote';
import InfoRow from '../../components/InfoRow';
import PanelScreen from '../../components/PanelScreen';
import { useAppState } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';

const CalendarsScreen = () => {
  const calendars = useAppState((state) => state.calendars);
  const status = useAppState((state) => state.calendarStatus);
  const { getText } = useLocalization();

  return (
    <PanelScreen title={getText('calendars.title')}>
      {status === 'loaded' || status === 'loading' ? (
        <CardSection title={getText('calendars.heading')}>
          {calendars.map((calendar) => (
            <CalendarOption key={calendar.id} calendar={calendar} />
          ))}
          {calendars.length === 0 && (
            <InfoRow
              icon={CalendarOff}
              tone="neutral"
              description={getText(status === 'loading' ? 'calendars.loading' : 'calendars.empty')}
            />
          )}
        </CardSection>
      ) : (
        <View style={styles.banner}>
          <CalendarBanner problem={status} />
        </View>
      )}
      <Footnote text={getText('calendars.readOnly')} />
    </PanelScreen>
  );
};

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm },
});

export default CalendarsScreen;
