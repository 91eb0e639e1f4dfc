import type { Billing, Plan } from '@spinetick/core';
import { useEffect, useState } from 'react';

export type PlansState = 'loading' | 'unreachable' | Plan[];

const PLANS_TIMEOUT_MS = 10_000;

async function loadPlans(billing: Billing): Promise<PlansState> {
  const timeout = new Promise<Plan[]>((resolve) => setTimeout(resolve, PLANS_TIMEOUT_MS, []));
  const plans = await Promise.race([billing.getPlans(), timeout]).catch(() => []);
  return plans.length > 0 ? plans : 'unreachable';
}

/** Returns the store's plans and a function that loads them again. */
export function usePlans(billing: Billing | null): [PlansState, () => Promise<void>] {
  const [plans, setPlans] = useState<PlansState>('loading');

  useEffect(() => {
    if (billing) void loadPlans(billing).then(setPlans);
  }, [billing]);

  async function reloadPlans(): Promise<void> {
    if (billing) setPlans(await loadPlans(billing));
  }

  return [plans, reloadPlans];
}
