import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '../schemas/entitlement';

export const FREE_SCAN_LIMIT = 3;

/** Free expert questions per comic. */
export const FREE_QUESTION_LIMIT = 3;

/** How long a cached entitlement stays valid after the last successful store check. */
const ENTITLEMENT_GRACE_PERIOD_MS = 3 * millisecondsInDay;

export function countFreeScansLeft(freeScansUsed: number): number {
  return Math.max(0, FREE_SCAN_LIMIT - freeScansUsed);
}

export function countFreeQuestionsLeft(questionsUsed: number): number {
  return Math.max(0, FREE_QUESTION_LIMIT - questionsUsed);
}

export function isPremiumActive(entitlement: Entitlement, now: Date): boolean {
  if (entitlement.plan === 'none' || entitlement.activeUntil === null) return false;
  const isUnexpired = Date.parse(entitlement.activeUntil) > now.getTime();
  const cacheAgeMs = now.getTime() - Date.parse(entitlement.lastCheckedAt);
  return isUnexpired && cacheAgeMs < ENTITLEMENT_GRACE_PERIOD_MS;
}
