import AppButton from '../../../components/AppButton';
import Footnote from '../../../components/Footnote';
import StatusMessage from '../../../components/StatusMessage';
import { useActions, useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import type { PlansResult } from '../../../hooks/usePlans';
import type { PlanId } from '../../../types/billing';

type PurchaseActionsProps = {
  plans: PlansResult;
  selectedPlan: PlanId;
  onReloadPlans: () => void;
};

const PurchaseActions = ({ plans, selectedPlan, onReloadPlans }: PurchaseActionsProps) => {
  const status = useAppState((state) => state.billingStatus);
  const { clearBillingOutcome, purchasePlan, restorePurchases } = useActions();
  const { getText } = useLocalization();
  const plan = typeof plans === 'string' ? null : plans[selectedPlan];
  const hasTrial = plan !== null && plan.trialDays > 0;

  const handleRetry = () => {
    clearBillingOutcome();
    onReloadPlans();
  };

  return (
    <>
      {status === 'failed' && <StatusMessage isError text={getText('paywall.unavailable')} />}
      {status === 'nothingToRestore' && (
        <StatusMessage text={getText('paywall.nothingToRestore')} />
      )}
      {plan && (
        <Footnote
          text={getText(hasTrial ? 'paywall.trialTerms' : `paywall.${selectedPlan}.terms`, {
            ...plan,
          })}
        />
      )}
      {plans === 'unavailable' ? (
        <AppButton label={getText('common.retry')} onPress={handleRetry} />
      ) : (
        <AppButton
          label={getText(hasTrial ? 'paywall.startTrial' : 'paywall.subscribe')}
          isDisabled={plan === null || status === 'restoring'}
          isLoading={status === 'purchasing'}
          onPress={() => void purchasePlan(selectedPlan)}
        />
      )}
      <AppButton
        isCompact
        variant="text"
        label={getText('paywall.restore')}
        isDisabled={status === 'purchasing'}
        isLoading={status === 'restoring'}
        onPress={() => void restorePurchases()}
      />
    </>
  );
};

export default PurchaseActions;
