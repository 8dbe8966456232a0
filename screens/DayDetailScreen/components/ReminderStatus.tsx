import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ExternalLink from 'lucide-react-native/icons/external-link';

import IconLabel from '../../../components/IconLabel';
import Touchable from '../../../components/Touchable';
import { getReminderTiming } from '../../../domain/reminders';
import { useAppState, useDevice } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectIsPremium } from '../../../store/selectors';
import type { CalendarEventRef } from '../../../types/calendar';
import { formatUpcomingDate, joinLabelParts } from '../../../utils/displayText';

type ReminderStatusProps = { event: CalendarEventRef };

const ReminderStatus = ({ event }: ReminderStatusProps) => {
  const isPremium = useAppState(selectIsPremium);
  const isPermitted = useAppState((state) => state.notificationPermission === 'granted');
  const reminderTime = useAppState((state) => state.settings.reminderTime);
  const now = useAppState((state) => state.now);
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.timeZone);
  const { openSettings } = useDevice();
  const localization = useLocalization();
  const { getText, formatTime } = localization;
  const { fireAt, fireDate, hasPassed } = getReminderTiming(event, { reminderTime, now, timeZone });

  if (!isPremium) {
    return <IconLabel icon={BellOff} text={getText('reminder.paused')} />;
  }
  if (!isPermitted) {
    const message = getText('reminder.off');
    const action = getText('common.openSettings');
    return (
      <Touchable
        aria-label={joinLabelParts(localization, [message, action])}
        onPress={openSettings}
      >
        <IconLabel icon={BellOff} tone="warning" text={message} />
        <IconLabel icon={ExternalLink} tone="primary" text={action} />
      </Touchable>
    );
  }
  if (hasPassed) {
    return <IconLabel icon={BellOff} text={getText('reminder.passed')} />;
  }

  const date = formatUpcomingDate(localization, fireDate, today);
  return (
    <IconLabel
      icon={Bell}
      text={getText('reminder.scheduled', { date, time: formatTime(fireAt) })}
    />
  );
};

export default ReminderStatus;
