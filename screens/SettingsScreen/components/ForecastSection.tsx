import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import PreferenceLink from './PreferenceLink';
import ReminderTimeDialog from './ReminderTimeDialog';
import CardSection from '../../../components/CardSection';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectProfile, selectSelectedCalendarIds } from '../../../store/selectors';
import type { Navigation } from '../../../types/navigation';

const ForecastSection = () => {
  const navigation = useNavigation<Navigation>();
  const { cycleLength } = useAppState(selectProfile);
  const totalCount = useAppState((state) => state.calendars.length);
  const selectedCount = useAppState(selectSelectedCalendarIds).length;
  const reminderTime = useAppState((state) => state.settings.reminderTime);
  const { getText, formatClockTime } = useLocalization();
  const [isTimeDialogOpen, setIsTimeDialogOpen] = useState(false);

  return (
    <>
      <CardSection title={getText('settings.forecastSection')}>
        <PreferenceLink
          icon={RefreshCw}
          label={getText('settings.editCycle')}
          value={getText('common.dayCount', { count: cycleLength })}
          onPress={() => navigation.navigate('EditCycle')}
        />
        <PreferenceLink
          icon={CalendarDays}
          label={getText('calendars.title')}
          value={
            totalCount > 0 ? getText('calendars.count', { selectedCount, totalCount }) : undefined
          }
          onPress={() => navigation.navigate('Calendars')}
        />
        <PreferenceLink
          icon={Bell}
          label={getText('settings.reminderTime')}
          value={formatClockTime(reminderTime)}
          onPress={() => setIsTimeDialogOpen(true)}
        />
      </CardSection>
      {isTimeDialogOpen && <ReminderTimeDialog onDismiss={() => setIsTimeDialogOpen(false)} />}
    </>
  );
};

export default ForecastSection;
