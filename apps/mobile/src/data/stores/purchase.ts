import { BillingError, type BillingErrorCode, type StoreEntitlement } from '@spinetick/core';

import { isPremium, saveEntitlement } from './entitlement';

export type PurchaseOutcome = 'active' | 'inactive' | BillingErrorCode;

/** Awaits a purchase or a restore, and caches the entitlement that the store returns. */
export async function settlePurchase(request: Promise<StoreEntitlement>): Promise<PurchaseOutcome> {
  try {
    await saveEntitlement(await request);
    return isPremium() ? 'active' : 'inactive';
  } catch (error) {
    return error instanceof BillingError ? error.code : 'failed';
  }
}
