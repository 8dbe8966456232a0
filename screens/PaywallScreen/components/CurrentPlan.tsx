import Check from 'lucide-react-native/icons/check';

import Card from '../../../components/Card';
import InfoRow from '../../../components/InfoRow';
import { useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectSubscriptionStatus } from '../../../store/selectors';

const CurrentPlan = () => {
  const status = useAppState(selectSubscriptionStatus);
  const { getText } = useLocalization();

  return (
    <Card isHighlighted>
      <InfoRow
        icon={Check}
        tone="accent"
        title={getText('paywall.alreadyPremium')}
        description={getText(`subscription.${status}`)}
      />
    </Card>
  );
};

export default CurrentPlan;
