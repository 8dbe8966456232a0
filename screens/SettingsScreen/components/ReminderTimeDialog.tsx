import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { en, ja, registerTranslation, TimePicker } from 'react-native-paper-dates';

import AppButton from '../../../components/AppButton';
import AppDialog from '../../../components/AppDialog';
import AppText from '../../../components/AppText';
import RoundButton from '../../../components/RoundButton';
import { useActions, useAppState } from '../../../hooks/useAppState';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';
import { buildClockTime, parseClockTime } from '../../../utils/clockTime';

registerTranslation('en', en);
registerTranslation('ja', ja);

type ReminderTimeDialogProps = { onDismiss: () => void };

/** TimePickerModal is wider than a 320 dp screen and has an English-only label. */
const ReminderTimeDialog = ({ onDismiss }: ReminderTimeDialogProps) => {
  const savedTime = useAppState((state) => state.settings.reminderTime);
  const uses24HourClock = useAppState((state) => state.deviceLocale.uses24HourClock);
  const { updateSettings } = useActions();
  const { getText, language } = useLocalization();
  const [reminderTime, setReminderTime] = useState(savedTime);
  const [focusedField, setFocusedField] = useState<'hours' | 'minutes'>('hours');
  const [prefersTyping, setPrefersTyping] = useState(false);
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  // The dial fits neither beside enlarged text nor in a landscape window, such as a split screen.
  const hasDial = !isLargeText && width <= height;
  const isTyping = prefersTyping || !hasDial;

  const handleSave = () => {
    onDismiss();
    void updateSettings({ reminderTime });
  };

  return (
    <AppDialog
      title={getText('settings.reminderTime')}
      isTopAligned={isTyping}
      onDismiss={onDismiss}
      confirmButton={<AppButton isCompact label={getText('common.save')} onPress={handleSave} />}
    >
      <View style={styles.header}>
        <AppText variant="label" color="secondary" style={styles.hint}>
          {getText('settings.reminderTimeHint')}
        </AppText>
        {hasDial && (
          <RoundButton
            variant="tonal"
            icon={isTyping ? Clock : Keyboard}
            label={getText(isTyping ? 'settings.useDial' : 'settings.typeTime')}
            onPress={() => setPrefersTyping(!prefersTyping)}
          />
        )}
      </View>
      <View style={styles.picker}>
        <TimePicker
          {...parseClockTime(reminderTime)}
          locale={language}
          // The picker's AM and PM labels cannot be translated.
          use24HourClock={uses24HourClock || language === 'ja'}
          inputType={isTyping ? 'keyboard' : 'picker'}
          focused={focusedField}
          onFocusInput={setFocusedField}
          onChange={({ hours, minutes, focused }) => {
            setReminderTime(buildClockTime(hours, minutes));
            setFocusedField(focused ?? focusedField);
          }}
        />
      </View>
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: -SPACING.sm },
  hint: { flex: 1 },
  picker: { alignItems: 'center' },
});

export default ReminderTimeDialog;
