import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectPlansSummary } from '../../../store/selectors';
import type { IsoDate } from '../../../types/cycle';
import { formatUpcomingDate } from '../../../utils/displayText';

type PlansSummaryCardProps = { onOpenDay: (date: IsoDate) => void };

const PlansSummaryCard = ({ onOpenDay }: PlansSummaryCardProps) => {
  const summary = useAppState(selectPlansSummary);
  const today = useAppState((state) => state.today);
  const localization = useLocalization();

  if (summary === null) {
    return null;
  }

  const nextPlan = localization.getText('forecast.nextPlan', {
    title: localization.formatTitle(summary.nextEvent.title),
    date: formatUpcomingDate(localization, summary.nextDate, today),
  });

  return (
    <Card>
      <LinkRow
        icon={TriangleAlert}
        tone="warning"
        title={localization.getText('forecast.plansToPrepare', { count: summary.planCount })}
        labelParts={[nextPlan]}
        onPress={() => onOpenDay(summary.nextDate)}
      >
        <AppText variant="label" color="secondary" numberOfLines={3}>
          {nextPlan}
        </AppText>
      </LinkRow>
    </Card>
  );
};

export default PlansSummaryCard;
