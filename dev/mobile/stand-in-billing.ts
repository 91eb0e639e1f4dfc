import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Billing, BillingError, type Plan, type StoreEntitlement } from '@spinetick/core';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';

export const STORE_BEHAVIORS = {
  working: 'Works',
  cancelled: 'Purchase is cancelled',
  failed: 'Purchase fails',
  restorable: 'Has a plan to restore',
  unreachable: 'Unreachable',
  hanging: 'Never answers',
};

export interface StoreState {
  plan: StoreEntitlement['plan'];
  behavior: keyof typeof STORE_BEHAVIORS;
}

const STORAGE_KEY = 'spinetick.dev.store';

const PLANS: Plan[] = [
  { id: 'yearly', price: 29.99, currency: 'USD' },
  { id: 'weekly', price: 3.99, currency: 'USD' },
];

export async function readStoreState(): Promise<StoreState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return { plan: 'none', behavior: 'working', ...JSON.parse(json ?? '{}') };
}

export async function updateStoreState(changes: Partial<StoreState>): Promise<void> {
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...(await readStoreState()), ...changes }),
  );
}

async function connectToStore(): Promise<StoreState> {
  const state = await readStoreState();
  if (state.behavior === 'unreachable') throw new BillingError('unreachable');
  if (state.behavior === 'hanging') return new Promise(() => undefined);
  return state;
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const { plan } = await connectToStore();
  if (plan === 'none') return { plan, activeUntil: null, customerRef: null };
  const activeUntil = plan === 'weekly' ? addWeeks(new Date(), 1) : addYears(new Date(), 1);
  return { plan, activeUntil: activeUntil.toISOString(), customerRef: 'dev-customer' };
}

/** A store that charges nothing. Its plan and behavior are set in the dev controls. */
export const standInBilling: Billing = {
  getEntitlement,

  async getPlans() {
    await connectToStore();
    return PLANS;
  },

  async purchase(planId) {
    const { behavior } = await connectToStore();
    if (behavior === 'cancelled' || behavior === 'failed') throw new BillingError(behavior);
    await updateStoreState({ plan: planId });
    return getEntitlement();
  },

  async restore() {
    const { behavior } = await connectToStore();
    if (behavior === 'restorable') await updateStoreState({ plan: 'yearly' });
    return getEntitlement();
  },
};
