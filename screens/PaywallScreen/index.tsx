import { useEffect, useState } from 'react';

import Benefits from './components/Benefits';
import CurrentPlan from './components/CurrentPlan';
import PlanPicker from './components/PlanPicker';
import PurchaseActions from './components/PurchaseActions';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import LevelHeader from '../../components/LevelHeader';
import SheetScreen from '../../components/SheetScreen';
import TopBar from '../../components/TopBar';
import { useActions, useAppState } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlans } from '../../hooks/usePlans';
import { selectIsPremium } from '../../store/selectors';
import type { PlanId } from '../../types/billing';
import type { ScreenProps } from '../../types/navigation';

const PaywallScreen = ({ navigation }: ScreenProps<'Paywall'>) => {
  const isPremium = useAppState(selectIsPremium);
  const { clearBillingOutcome, manageSubscription } = useActions();
  const { getText } = useLocalization();
  const { plans, reloadPlans } = usePlans();
  const [selectedPlan, setSelectedPlan] = useState<PlanId>('yearly');
  const [wasPremiumOnOpen] = useState(isPremium);

  useEffect(clearBillingOutcome, [clearBillingOutcome]);

  useEffect(() => {
    if (isPremium && !wasPremiumOnOpen) {
      navigation.goBack();
    }
  }, [isPremium, navigation, wasPremiumOnOpen]);

  return (
    <SheetScreen
      topBar={<TopBar variant="modal" />}
      header={
        <LevelHeader level="rest" overline={getText('paywall.productName')}>
          <AppText role="heading" variant="headline">
            {getText('paywall.headline')}
          </AppText>
        </LevelHeader>
      }
      footer={
        isPremium ? (
          <AppButton
            label={getText('subscription.manage')}
            onPress={() => void manageSubscription()}
          />
        ) : (
          <PurchaseActions plans={plans} selectedPlan={selectedPlan} onReloadPlans={reloadPlans} />
        )
      }
    >
      <Benefits />
      {isPremium ? (
        <CurrentPlan />
      ) : (
        <PlanPicker plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedPlan} />
      )}
    </SheetScreen>
  );
};

export default PaywallScreen;
