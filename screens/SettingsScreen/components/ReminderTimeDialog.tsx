import { en, ja, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import { useActions, useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';

registerTranslation('en', en);
registerTranslation('ja', ja);

type ReminderTimeDialogProps = { onDismiss: () => void };

const ReminderTimeDialog = ({ onDismiss }: ReminderTimeDialogProps) => {
  const reminderTime = useAppState((state) => state.settings.reminderTime);
  const uses24HourClock = useAppState((state) => state.deviceLocale.uses24HourClock);
  const { updateSettings } = useActions();
  const { getText, language } = useLocalization();
  const [hours, minutes] = reminderTime.split(':').map(Number);

  const handleConfirm = (time: { hours: number; minutes: number }) => {
    // The picker reports midnight as hour 24 on its 24-hour dial.
    const parts = [time.hours % 24, time.minutes].map((part) => String(part).padStart(2, '0'));
    onDismiss();
    void updateSettings({ reminderTime: parts.join(':') });
  };

  return (
    <TimePickerModal
      visible
      locale={language}
      hours={hours}
      minutes={minutes}
      // The picker's AM and PM labels cannot be translated.
      use24HourClock={uses24HourClock || language === 'ja'}
      label={getText('settings.reminderTimeHint')}
      cancelLabel={getText('common.cancel')}
      confirmLabel={getText('common.save')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
};

export default ReminderTimeDialog;
