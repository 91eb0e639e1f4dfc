import { observable } from '@legendapp/state';
import {
  type Entitlement,
  entitlementSchema,
  isPremiumActive,
  type StoreEntitlement,
} from '@spinetick/core';

import { getServices } from '@/data/services';

import { readStoredValue, writeStoredValue } from './stored-value';

/** How long a gated action waits for the store before it uses the cached entitlement. */
const STORE_TIMEOUT_MS = 400;

/** Null until the store has answered once. */
export const entitlement$ = observable<Entitlement | null>(null);

export async function loadEntitlement(): Promise<void> {
  entitlement$.set((await readStoredValue('entitlement', entitlementSchema)) ?? null);
}

export async function saveEntitlement(storeEntitlement: StoreEntitlement): Promise<void> {
  const entitlement = { ...storeEntitlement, lastCheckedAt: new Date().toISOString() };
  entitlement$.set(entitlement);
  await writeStoredValue('entitlement', entitlement);
}

/** Reads the cached entitlement. It is reactive inside a Legend State selector. */
export function isPremium(): boolean {
  const entitlement = entitlement$.get();
  return entitlement !== null && isPremiumActive(entitlement, new Date());
}

async function refreshEntitlement(): Promise<void> {
  const { billing } = getServices();
  try {
    if (billing) await saveEntitlement(await billing.getEntitlement());
  } catch {
    // The store is unreachable, so the cached entitlement holds for its grace period.
  }
}

/** Asks the store and resolves within `STORE_TIMEOUT_MS`. A later answer still updates the cache. */
export async function checkPremium(): Promise<boolean> {
  const timeout = new Promise((resolve) => setTimeout(resolve, STORE_TIMEOUT_MS));
  await Promise.race([refreshEntitlement(), timeout]);
  return isPremium();
}
