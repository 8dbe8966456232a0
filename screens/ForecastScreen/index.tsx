import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import type { ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DayCard from './components/DayCard';
import ForecastFooter from './components/ForecastFooter';
import ForecastSummary from './components/ForecastSummary';
import TodayHeader from './components/TodayHeader';
import PanelList from '../../components/PanelList';
import RoundButton from '../../components/RoundButton';
import TopBar from '../../components/TopBar';
import { useActions, useAppState } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';
import { selectForecastDays, selectTodayForecast } from '../../store/selectors';
import { TOP_BAR_HEIGHT } from '../../theme/metrics';
import { usePalette } from '../../theme/themeContext';
import type { ForecastDay, IsoDate } from '../../types/cycle';
import type { ScreenProps } from '../../types/navigation';

/** The cards that fit below the header on a tall phone. */
const INITIAL_CARD_COUNT = 3;

const ForecastScreen = ({ navigation }: ScreenProps<'Forecast'>) => {
  const days = useAppState(selectForecastDays);
  const today = useAppState(selectTodayForecast);
  const { refreshCalendar } = useActions();
  const { getText } = useLocalization();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const openDay = useCallback(
    (date: IsoDate) => navigation.navigate('DayDetail', { date }),
    [navigation],
  );

  // As ListFooterComponent, the footer would flash below the first cards before the rest render.
  const renderDay = useCallback<ListRenderItem<ForecastDay>>(
    ({ item, index }) => (
      <>
        <DayCard day={item} isToday={index === 0} onOpenDay={openDay} />
        {index === days.length - 1 && <ForecastFooter />}
      </>
    ),
    [days.length, openDay],
  );

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refreshCalendar();
    setIsRefreshing(false);
  };

  return (
    <PanelList
      testID="forecast-list"
      topBar={
        <TopBar variant="home" title={getText('common.appName')}>
          <RoundButton
            icon={History}
            label={getText('lookBack.title')}
            onPress={() => navigation.navigate('LookBack')}
          />
          <RoundButton
            icon={Settings}
            label={getText('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TopBar>
      }
      header={<TodayHeader today={today} />}
      headerColor={palette.level[today.level].gradientStart}
      panelHeader={<ForecastSummary onOpenDay={openDay} />}
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={renderDay}
      initialNumToRender={INITIAL_CARD_COUNT}
      refreshing={isRefreshing}
      progressViewOffset={insets.top + TOP_BAR_HEIGHT}
      onRefresh={() => void handleRefresh()}
    />
  );
};

export default ForecastScreen;
