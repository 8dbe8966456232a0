import { selectIsBillingPending } from './selectors';
import type { BillingActions, SliceContext } from './types';
import { saveEntitlement } from '../database/entitlementRepository';
import type { Entitlement } from '../types/billing';
import { createRequestSequence, rejectAfterTimeout } from '../utils/concurrency';

const BILLING_TIMEOUT_MS = 15_000;

export function createBillingSlice(context: SliceContext): BillingActions {
  const { services, getState, setState, writeData } = context;
  const { billing } = services;
  const beginRequest = createRequestSequence();

  async function applyEntitlement(entitlement: Entitlement) {
    await writeData(async (database) => {
      // The store's answer applies even if caching it fails.
      setState({ entitlement });
      await saveEntitlement(database, entitlement, Date.now());
    });
    await getState().actions.reconcileReminders();
  }

  /** Continues after the timeout, so a late purchase still grants premium. */
  async function completeTransaction(callStore: () => Promise<Entitlement>) {
    const isLatest = beginRequest();
    const entitlement = await callStore();
    if (entitlement.premium) {
      // Supersedes a check that began before the store granted premium.
      beginRequest();
      setState({ billingStatus: 'idle' });
      getState().actions.showMessage('paywall.succeeded');
    }
    if (entitlement.premium || isLatest()) {
      void applyEntitlement(entitlement);
    }
    return entitlement;
  }

  async function runTransaction(
    pendingStatus: 'purchasing' | 'restoring',
    callStore: () => Promise<Entitlement>,
  ) {
    if (selectIsBillingPending(getState())) {
      return;
    }
    setState({ billingStatus: pendingStatus });
    try {
      const transaction = completeTransaction(callStore);
      const { premium } = await rejectAfterTimeout(transaction, BILLING_TIMEOUT_MS);
      if (!premium) {
        setState({ billingStatus: pendingStatus === 'restoring' ? 'nothingToRestore' : 'idle' });
      }
    } catch {
      setState({ billingStatus: 'failed' });
    }
  }

  return {
    async refreshEntitlement() {
      const isLatest = beginRequest();
      // A failed check is silent, and the cached entitlement applies until the next one.
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (entitlement !== null && isLatest()) {
        await applyEntitlement(entitlement);
      }
    },

    loadPlans: () => rejectAfterTimeout(billing.getPlans(), BILLING_TIMEOUT_MS),

    purchasePlan: (plan) => runTransaction('purchasing', () => billing.purchase(plan)),

    restorePurchases: () => runTransaction('restoring', () => billing.restore()),

    clearBillingOutcome() {
      if (!selectIsBillingPending(getState())) {
        setState({ billingStatus: 'idle' });
      }
    },

    async manageSubscription() {
      try {
        await billing.openManage();
      } catch {
        getState().actions.showMessage('paywall.unavailable');
      }
    },
  };
}
