import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Benefits from './components/Benefits';
import CurrentPlan from './components/CurrentPlan';
import PlanPicker from './components/PlanPicker';
import PurchaseActions from './components/PurchaseActions';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import LevelHeader from '../../components/LevelHeader';
import RoundButton from '../../components/RoundButton';
import SheetScreen from '../../components/SheetScreen';
import { useActions, useAppState } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';
import { usePlans } from '../../hooks/usePlans';
import { selectIsPremium } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';
import type { PlanId } from '../../types/billing';
import type { ScreenProps } from '../../types/navigation';

const PaywallScreen = ({ navigation }: ScreenProps<'Paywall'>) => {
  const isPremium = useAppState(selectIsPremium);
  const { clearBillingOutcome, manageSubscription } = useActions();
  const { getText } = useLocalization();
  const insets = useSafeAreaInsets();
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
    <>
      <View style={[styles.closeButton, { top: insets.top }]}>
        <RoundButton icon={X} label={getText('common.close')} onPress={() => navigation.goBack()} />
      </View>
      <SheetScreen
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
            <PurchaseActions
              plans={plans}
              selectedPlan={selectedPlan}
              onReloadPlans={reloadPlans}
            />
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
    </>
  );
};

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', zIndex: 1, left: SPACING.sm, padding: SPACING.sm },
});

export default PaywallScreen;
