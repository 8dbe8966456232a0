import { useCallback, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import DayHeader from './components/DayHeader';
import DayIntroduction from './components/DayIntroduction';
import DayTips from './components/DayTips';
import DayTopBar from './components/DayTopBar';
import EventRow from './components/EventRow';
import PanelList from '../../components/PanelList';
import { useAppState } from '../../hooks/useAppState';
import { useDayEvents } from '../../hooks/useDayEvents';
import { useIsFirstFrameDrawn } from '../../hooks/useIsFirstFrameDrawn';
import { selectDay } from '../../store/selectors';
import { usePalette } from '../../theme/themeContext';
import type { DisplayEvent } from '../../types/calendar';
import type { IsoDate } from '../../types/cycle';
import type { ScreenProps } from '../../types/navigation';

/** The rows that fit below the header. */
const INITIAL_EVENT_COUNT = 7;

const DayDetailScreen = ({ navigation, route }: ScreenProps<'DayDetail'>) => {
  const { date } = route.params;
  const day = useAppState((state) => selectDay(state, date));
  const events = useDayEvents(date);
  const palette = usePalette();
  const listRef = useRef<FlatList<DisplayEvent>>(null);
  // The panel is filled after the header is drawn, so that the screen's transition starts at once.
  const hasContent = useIsFirstFrameDrawn();

  // The date leaves the horizon when premium lapses.
  useEffect(() => {
    if (day === undefined) {
      navigation.popTo('Forecast');
    }
  }, [day, navigation]);

  const openDay = useCallback(
    (nextDate: IsoDate) => {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      navigation.setParams({ date: nextDate });
    },
    [navigation],
  );

  if (day === undefined) {
    return null;
  }

  return (
    <PanelList
      testID="day-detail"
      ref={listRef}
      topBar={<DayTopBar date={date} onOpenDay={openDay} />}
      header={<DayHeader day={day} />}
      headerColor={palette.level[day.level].gradientStart}
      panelHeader={
        hasContent && (
          <DayIntroduction day={day} hasEvents={events.length > 0} onOpenDay={openDay} />
        )
      }
      data={hasContent ? events : null}
      renderItem={({ item, index }) => (
        <EventRow
          event={item}
          day={day}
          isFirst={index === 0}
          isLast={index === events.length - 1}
        />
      )}
      initialNumToRender={INITIAL_EVENT_COUNT}
      ListFooterComponent={hasContent ? <DayTips day={day} events={events} /> : null}
    />
  );
};

export default DayDetailScreen;
