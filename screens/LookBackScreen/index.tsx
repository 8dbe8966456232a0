import type { ListRenderItem } from 'react-native';

import AccuracyHeader from './components/AccuracyHeader';
import EmptyState from './components/EmptyState';
import PastDayRow from './components/PastDayRow';
import PanelList from '../../components/PanelList';
import SectionHeading from '../../components/SectionHeading';
import TopBar from '../../components/TopBar';
import { useAppState } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';
import { selectElapsedDays } from '../../store/selectors';
import { usePalette } from '../../theme/themeContext';
import type { ForecastDay } from '../../types/cycle';

/** The rows that fit below the header. */
const INITIAL_ROW_COUNT = 8;

const renderDay: ListRenderItem<ForecastDay> = ({ item, index }) => (
  <PastDayRow day={item} isFirst={index === 0} />
);

const LookBackScreen = () => {
  const days = useAppState(selectElapsedDays);
  const { getText, formatDate } = useLocalization();
  const palette = usePalette();
  const [latestDay] = days;

  return (
    <PanelList
      testID="look-back-list"
      topBar={<TopBar title={getText('lookBack.title')} />}
      header={<AccuracyHeader />}
      headerColor={palette.background}
      panelHeader={
        latestDay ? <SectionHeading title={formatDate(latestDay.date, 'month')} /> : <EmptyState />
      }
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={renderDay}
      initialNumToRender={INITIAL_ROW_COUNT}
    />
  );
};

export default LookBackScreen;
