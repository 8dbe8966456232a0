import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';

import RoundButton from '../../../components/RoundButton';
import TopBar from '../../../components/TopBar';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectDay } from '../../../store/selectors';
import type { IsoDate } from '../../../types/cycle';
import { addDays } from '../../../utils/isoDate';

type DayTopBarProps = { date: IsoDate; onOpenDay: (date: IsoDate) => void };

const DayTopBar = ({ date, onOpenDay }: DayTopBarProps) => {
  const previousDate = addDays(date, -1);
  const nextDate = addDays(date, 1);
  // The horizon begins today. Past days are reached through Look back.
  const hasPrevious = useAppState(
    (state) => date !== state.today && selectDay(state, previousDate) !== undefined,
  );
  const hasNext = useAppState((state) => selectDay(state, nextDate) !== undefined);
  const { getText, formatDate } = useLocalization();

  return (
    <TopBar title={formatDate(date, 'medium')}>
      <RoundButton
        icon={ChevronLeft}
        label={getText('day.previous')}
        isDisabled={!hasPrevious}
        onPress={() => onOpenDay(previousDate)}
      />
      <RoundButton
        icon={ChevronRight}
        label={getText('day.next')}
        isDisabled={!hasNext}
        onPress={() => onOpenDay(nextDate)}
      />
    </TopBar>
  );
};

export default memo(DayTopBar);
