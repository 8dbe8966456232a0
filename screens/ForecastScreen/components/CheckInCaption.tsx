import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconLabel from '../../../components/IconLabel';
import Touchable from '../../../components/Touchable';
import { isPeriodOverdue } from '../../../domain/periodCheckIn';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectProfile } from '../../../store/selectors';
import { SPACING, TOUCH_TARGET } from '../../../theme/metrics';
import type { Navigation } from '../../../types/navigation';

const CheckInCaption = () => {
  const navigation = useNavigation<Navigation>();
  const profile = useAppState(selectProfile);
  const today = useAppState((state) => state.today);
  const { getText, formatDate } = useLocalization();

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="caption" color="secondary">
          {getText('checkIn.basis', { date: formatDate(profile.lastPeriodStart, 'monthDay') })}
        </AppText>
        <Touchable
          aria-label={getText('checkIn.started')}
          hitSlop={SPACING.lg}
          onPress={() => navigation.navigate('PeriodStart')}
        >
          <AppText variant="labelStrong" color="primary">
            {getText('checkIn.started')}
          </AppText>
        </Touchable>
      </View>
      {isPeriodOverdue(profile, today) && (
        <View style={styles.overdue}>
          <IconLabel icon={Info} text={getText('checkIn.overdue')} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // hitSlop does not reach beyond the parent, so the row itself is a full touch target high.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: TOUCH_TARGET,
    padding: SPACING.xs,
  },
  overdue: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
});

export default CheckInCaption;
