import { memo } from 'react';

import AppText from '../../../components/AppText';
import LevelHeader from '../../../components/LevelHeader';
import { useLocalization } from '../../../hooks/useLocalization';
import type { ForecastDay } from '../../../types/cycle';
import type { TextKey } from '../../../utils/translation';

function getDescriptionKey({ level, phase }: ForecastDay): TextKey {
  if (level === 'sensitive' && phase === 'period') {
    return 'description.sensitiveDuringPeriod';
  }
  return phase === 'ovulation' ? 'description.midCycle' : `description.${level}`;
}

type DayHeaderProps = { day: ForecastDay };

const DayHeader = ({ day }: DayHeaderProps) => {
  const { getText } = useLocalization();
  const cycleDay = getText('common.cycleDay', { cycleDay: day.cycleDay });

  return (
    <LevelHeader level={day.level} overline={`${getText(`phase.${day.phase}`)} · ${cycleDay}`}>
      <AppText role="heading" variant="display">
        {getText(`level.${day.level}`)}
      </AppText>
      <AppText>{getText(getDescriptionKey(day))}</AppText>
    </LevelHeader>
  );
};

export default memo(DayHeader);
