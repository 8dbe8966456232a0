import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import TipRow from './TipRow';
import CardSection from '../../../components/CardSection';
import Footnote from '../../../components/Footnote';
import { selectTips } from '../../../domain/tips';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';
import type { DisplayEvent } from '../../../types/calendar';
import type { ForecastDay } from '../../../types/cycle';
import type { TipTiming } from '../../../types/tip';

type DayTipsProps = { day: ForecastDay; events: DisplayEvent[] };

const DayTips = ({ day, events }: DayTipsProps) => {
  const isToday = useAppState((state) => day.date === state.today);
  const timeZone = useAppState((state) => state.timeZone);
  const { getText } = useLocalization();
  const timings: TipTiming[] = isToday ? ['onDay', 'dayBefore'] : ['dayBefore', 'onDay'];

  return (
    <View style={styles.tips}>
      {timings.map((when) => (
        <CardSection key={when} title={getText(`tips.${when}`)}>
          {selectTips(day, when, events, timeZone).map((selectedTip, index) => (
            <TipRow key={index} {...selectedTip} />
          ))}
        </CardSection>
      ))}
      <Footnote text={getText('disclaimer.short')} />
    </View>
  );
};

const styles = StyleSheet.create({
  tips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

export default memo(DayTips);
