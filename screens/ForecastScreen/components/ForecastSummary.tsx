import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import CheckInCaption from './CheckInCaption';
import CheckInPrompt from './CheckInPrompt';
import OverviewGrid from './OverviewGrid';
import PlansSummaryCard from './PlansSummaryCard';
import CalendarBanner from '../../../components/CalendarBanner';
import Card from '../../../components/Card';
import { useAppState } from '../../../hooks/useAppState';
import { selectCalendarProblem } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { IsoDate } from '../../../types/cycle';

type ForecastSummaryProps = { onOpenDay: (date: IsoDate) => void };

const ForecastSummary = ({ onOpenDay }: ForecastSummaryProps) => {
  const calendarProblem = useAppState(selectCalendarProblem);

  return (
    <View style={styles.summary}>
      <Card>
        <OverviewGrid onOpenDay={onOpenDay} />
        <CheckInCaption />
      </Card>
      <CheckInPrompt />
      {calendarProblem ? (
        <CalendarBanner problem={calendarProblem} />
      ) : (
        <PlansSummaryCard onOpenDay={onOpenDay} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});

export default memo(ForecastSummary);
