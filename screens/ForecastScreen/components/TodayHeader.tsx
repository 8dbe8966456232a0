import { memo } from 'react';

import AppText from '../../../components/AppText';
import LevelHeader from '../../../components/LevelHeader';
import { getOutlook } from '../../../domain/outlook';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectOverviewDays } from '../../../store/selectors';
import type { ForecastDay } from '../../../types/cycle';
import { formatUpcomingDate } from '../../../utils/displayText';

type TodayHeaderProps = { today: ForecastDay };

const TodayHeader = ({ today }: TodayHeaderProps) => {
  const outlook = getOutlook(today, useAppState(selectOverviewDays));
  const localization = useLocalization();
  const { getText, formatDate } = localization;

  return (
    <LevelHeader
      level={today.level}
      overline={getText('forecast.today', { date: formatDate(today.date, 'medium') })}
    >
      <AppText role="heading" variant="display">
        {getText(`level.${today.level}`)}
      </AppText>
      <AppText>
        {outlook
          ? getText(`outlook.${outlook.change}`, {
              date: formatUpcomingDate(localization, outlook.date, today.date),
            })
          : getText('outlook.steady')}
      </AppText>
    </LevelHeader>
  );
};

export default memo(TodayHeader);
