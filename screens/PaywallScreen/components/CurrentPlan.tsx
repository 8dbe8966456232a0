import Check from 'lucide-react-native/icons/check';

import Card from '../../../components/Card';
import InfoRow from '../../../components/InfoRow';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectSubscriptionStatus } from '../../../store/selectors';
import { defineThemedStyles } from '../../../theme/themeContext';

const CurrentPlan = () => {
  const status = useAppState(selectSubscriptionStatus);
  const { getText } = useLocalization();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <InfoRow
        icon={Check}
        tone="accent"
        title={getText('paywall.alreadyPremium')}
        description={getText(`subscription.${status}`)}
      />
    </Card>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  card: { backgroundColor: palette.primaryContainer },
}));

export default CurrentPlan;
