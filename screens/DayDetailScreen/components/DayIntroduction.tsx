import Calendar from 'lucide-react-native/icons/calendar';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import EstimateNotes from './EstimateNotes';
import CalendarBanner from '../../../components/CalendarBanner';
import Card from '../../../components/Card';
import CardSection from '../../../components/CardSection';
import InfoRow from '../../../components/InfoRow';
import SectionHeading from '../../../components/SectionHeading';
import TomorrowTip from '../../../components/TomorrowTip';
import VerdictButtons from '../../../components/VerdictButtons';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectCalendarProblem } from '../../../store/selectors';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { ForecastDay, IsoDate } from '../../../types/cycle';

type DayIntroductionProps = {
  day: ForecastDay;
  hasEvents: boolean;
  onOpenDay: (date: IsoDate) => void;
};

/** Everything between the illustration and the first event. */
const DayIntroduction = ({ day, hasEvents, onOpenDay }: DayIntroductionProps) => {
  const today = useAppState((state) => state.today);
  const isLoading = useAppState((state) => state.calendarStatus === 'loading');
  const calendarProblem = useAppState(selectCalendarProblem);
  const { getText } = useLocalization();

  return (
    <>
      {day.date < today && (
        <View style={styles.section}>
          <CardSection title={getText('day.verdictQuestion')}>
            <View style={styles.verdict}>
              <VerdictButtons day={day} />
            </View>
          </CardSection>
        </View>
      )}
      {day.date === today && (
        <TomorrowTip today={day} onOpenDay={onOpenDay} style={styles.tomorrowTip} />
      )}
      <EstimateNotes day={day} isPast={day.date < today} />
      <SectionHeading title={getText('day.plans')} />
      {calendarProblem && <CalendarBanner problem={calendarProblem} />}
      {!calendarProblem && !hasEvents && (
        <Card>
          <InfoRow
            icon={Calendar}
            tone="neutral"
            description={getText(isLoading ? 'calendars.loading' : 'day.noPlans')}
          />
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.sm },
  verdict: { paddingVertical: SPACING.md },
  tomorrowTip: { marginVertical: SPACING.sm, borderRadius: RADIUS.card },
});

export default memo(DayIntroduction);
