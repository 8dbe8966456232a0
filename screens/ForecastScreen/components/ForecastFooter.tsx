import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Footnote from '../../../components/Footnote';
import LinkRow from '../../../components/LinkRow';
import { PREMIUM_HORIZON_DAYS } from '../../../constants/cycle';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectIsPremium } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { Navigation } from '../../../types/navigation';
import { addDays } from '../../../utils/isoDate';

const ForecastFooter = () => {
  const navigation = useNavigation<Navigation>();
  const isPremium = useAppState(selectIsPremium);
  const today = useAppState((state) => state.today);
  const { getText, formatDate } = useLocalization();
  const lastPremiumDate = addDays(today, PREMIUM_HORIZON_DAYS - 1);

  if (isPremium) {
    return <Footnote text={getText('disclaimer.short')} />;
  }

  return (
    <Card isHighlighted style={styles.lockedRow}>
      <LinkRow
        icon={Lock}
        tone="accent"
        title={getText('forecast.lockedTitle')}
        description={getText('forecast.lockedDescription', {
          date: formatDate(lastPremiumDate, 'monthDay'),
        })}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  lockedRow: { marginHorizontal: SPACING.lg },
});

export default ForecastFooter;
