import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { StyleSheet, View } from 'react-native';

import InfoRow from '../../../components/InfoRow';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';

const Benefits = () => {
  const { getText } = useLocalization();

  return (
    <View style={styles.benefits}>
      <InfoRow
        isDense
        icon={CalendarRange}
        title={getText('paywall.horizon.title')}
        description={getText('paywall.horizon.description')}
      />
      <InfoRow
        isDense
        icon={Bell}
        title={getText('paywall.reminders.title')}
        description={getText('paywall.reminders.description')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  benefits: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});

export default Benefits;
