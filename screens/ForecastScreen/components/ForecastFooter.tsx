import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import Card from '../../../components/Card';
import Footnote from '../../../components/Footnote';
import LinkRow from '../../../components/LinkRow';
import { PREMIUM_HORIZON_DAYS } from '../../../constants/cycle';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectIsPremium } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import { defineThemedStyles } from '../../../theme/themeContext';
import type { Navigation } from '../../../types/navigation';
import { addDays } from '../../../utils/isoDate';

const ForecastFooter = () => {
  const navigation = useNavigation<Navigation>();
  const isPremium = useAppState(selectIsPremium);
  const lastPremiumDate = useAppState((state) => addDays(state.today, PREMIUM_HORIZON_DAYS - 1));
  const { getText, formatDate } = useLocalization();
  const styles = useStyles();

  if (isPremium) {
    return <Footnote text={getText('disclaimer.short')} />;
  }

  return (
    <Card style={styles.lockedRow}>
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

const useStyles = defineThemedStyles((palette) => ({
  lockedRow: { marginHorizontal: SPACING.lg, backgroundColor: palette.primaryContainer },
}));

export default ForecastFooter;
