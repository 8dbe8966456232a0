export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  /** The store's own localized price string. */
  price: string;
  /** 0 for the monthly plan, and when the store offers this user no trial. */
  trialDays: number;
}

export type Plans = Record<PlanId, Plan>;

export interface Entitlement {
  premium: boolean;
  plan: PlanId | 'none';
  inTrial: boolean;
}

/** Each call rejects when the store is unreachable or refuses it. */
export interface Billing {
  getPlans: () => Promise<Plans>;
  /** Resolves with the unchanged entitlement when the user cancels. */
  purchase: (plan: PlanId) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  openManage: () => Promise<void>;
}
