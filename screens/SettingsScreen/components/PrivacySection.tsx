import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import PreferenceLink from './PreferenceLink';
import CardSection from '../../../components/CardSection';
import { useActions, useAppState, useDevice } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectCalendarPermission } from '../../../store/selectors';
import type { Navigation } from '../../../types/navigation';
import type { PermissionStatus } from '../../../types/services';

const PrivacySection = () => {
  const navigation = useNavigation<Navigation>();
  const calendarPermission = useAppState(selectCalendarPermission);
  const notificationPermission = useAppState((state) => state.notificationPermission);
  const healthAccess = useAppState((state) => state.healthAccess);
  const { requestCalendarAccess, requestNotificationPermission } = useActions();
  const { openSettings, openHealthSettings } = useDevice();
  const { getText } = useLocalization();

  // iOS lists a permission in its settings only after the app has asked for it.
  const changePermission = (status: PermissionStatus, requestPermission: () => Promise<void>) => {
    if (status === 'undetermined') {
      void requestPermission();
    } else {
      openSettings();
    }
  };

  return (
    <CardSection title={getText('settings.privacySection')}>
      <PreferenceLink
        icon={CalendarCheck}
        label={getText('settings.calendarAccess')}
        value={getText(`permission.${calendarPermission}`)}
        onPress={() => changePermission(calendarPermission, requestCalendarAccess)}
      />
      <PreferenceLink
        icon={BellRing}
        label={getText('settings.notifications')}
        value={getText(`permission.${notificationPermission}`)}
        onPress={() => changePermission(notificationPermission, requestNotificationPermission)}
      />
      {healthAccess !== 'unavailable' && (
        <PreferenceLink
          icon={HeartPulse}
          label={getText('settings.healthConnect')}
          value={getText(healthAccess === 'granted' ? 'permission.granted' : 'permission.denied')}
          onPress={openHealthSettings}
        />
      )}
      <PreferenceLink
        icon={ShieldCheck}
        label={getText('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </CardSection>
  );
};

export default PrivacySection;
