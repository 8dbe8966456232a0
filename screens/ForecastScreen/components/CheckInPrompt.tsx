import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import RoundButton from '../../../components/RoundButton';
import { getCheckInStart } from '../../../domain/periodCheckIn';
import { useActions, useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectProfile } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { Navigation } from '../../../types/navigation';

const CheckInPrompt = () => {
  const navigation = useNavigation<Navigation>();
  const today = useAppState((state) => state.today);
  const checkInStart = getCheckInStart(useAppState(selectProfile), today);
  const dismissedStart = useAppState((state) => state.settings.dismissedCheckInStart);
  const { confirmPeriod, postponePeriod, updateSettings } = useActions();
  const { getText } = useLocalization();

  if (checkInStart === null || checkInStart === dismissedStart) {
    return null;
  }

  const answers = [
    { key: 'today', onPress: () => void confirmPeriod(today) },
    { key: 'anotherDay', onPress: () => navigation.navigate('PeriodStart') },
    { key: 'notYet', onPress: () => void postponePeriod() },
  ] as const;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {getText('checkIn.question')}
          </AppText>
          <AppText variant="label" color="secondary">
            {getText('checkIn.reason')}
          </AppText>
        </View>
        <RoundButton
          icon={X}
          variant="plain"
          label={getText('checkIn.dismiss')}
          onPress={() => void updateSettings({ dismissedCheckInStart: checkInStart })}
        />
      </View>
      <View style={styles.answers}>
        {answers.map(({ key, onPress }) => (
          <AppButton
            key={key}
            isCompact
            variant={key === 'today' ? 'filled' : 'outlined'}
            label={getText(`checkIn.${key}`)}
            onPress={onPress}
            style={styles.answer}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', marginRight: -SPACING.sm },
  text: { flex: 1, paddingTop: SPACING.sm, paddingLeft: SPACING.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

export default CheckInPrompt;
