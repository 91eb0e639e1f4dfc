import type { Entitlement } from '../schemas/entitlement';

export type PlanId = Exclude<Entitlement['plan'], 'none'>;

export interface Plan {
  id: PlanId;
  /** The price of one billing period, in major units of `currency`. */
  price: number;
  currency: string;
}

/** An entitlement as the store reports it; the app adds `lastCheckedAt`. */
export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

/** An app store's billing. Every method rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<StoreEntitlement>;
  /** Resolves with plan `none` when the store account has no subscription. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'unreachable';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request ended with code "${code}".`);
    this.code = code;
  }
}
