import { waitForDelay } from './delay';
import { FREE_ENTITLEMENT } from '../constants/defaults';
import type { Billing, Entitlement, PlanId, Plans } from '../types/billing';

type Subscription = PlanId | 'trial' | 'free';

const PLANS: Plans = {
  monthly: { price: '$2.99', trialDays: 0 },
  yearly: { price: '$19.99', trialDays: 14 },
};

const ENTITLEMENTS: Record<Subscription, Entitlement> = {
  free: FREE_ENTITLEMENT,
  monthly: { premium: true, plan: 'monthly', inTrial: false },
  yearly: { premium: true, plan: 'yearly', inTrial: false },
  trial: { premium: true, plan: 'yearly', inTrial: true },
};

export interface BillingFake extends Billing {
  /** Makes every call fail. */
  isOffline: boolean;
  startSubscription: (subscription: Subscription) => void;
  expireSubscription: () => void;
  failNextCall: () => void;
  delayNextCall: (delayMs: number) => void;
  cancelNextPurchase: () => void;
}

export function createBillingFake(): BillingFake {
  let entitlement = FREE_ENTITLEMENT;
  let nextCall = { shouldFail: false, delayMs: 0 };
  let shouldCancelPurchase = false;

  async function answerCall<Result>(getResult: () => Result): Promise<Result> {
    const { shouldFail, delayMs } = nextCall;
    nextCall = { shouldFail: false, delayMs: 0 };
    await waitForDelay(delayMs);
    if (shouldFail || fake.isOffline) {
      throw new Error('BillingFake was set to fail this call');
    }
    return getResult();
  }

  function completePurchase(plan: PlanId): Entitlement {
    if (!shouldCancelPurchase) {
      fake.startSubscription(plan === 'yearly' ? 'trial' : plan);
    }
    shouldCancelPurchase = false;
    return entitlement;
  }

  const fake: BillingFake = {
    getPlans: () => answerCall(() => PLANS),
    purchase: (plan) => answerCall(() => completePurchase(plan)),
    restore: () => answerCall(() => entitlement),
    getEntitlement: () => answerCall(() => entitlement),
    openManage: () => answerCall(() => undefined),

    isOffline: false,
    startSubscription(subscription) {
      entitlement = ENTITLEMENTS[subscription];
    },
    expireSubscription: () => fake.startSubscription('free'),
    failNextCall() {
      nextCall.shouldFail = true;
    },
    delayNextCall(delayMs) {
      nextCall.delayMs = delayMs;
    },
    cancelNextPurchase() {
      shouldCancelPurchase = true;
    },
  };
  return fake;
}
