import { router } from 'expo-router';

import { navigateBack } from '@/lib/navigation';
import { runAction } from '@/lib/toast';

let blockedAction: (() => unknown) | undefined;

/** Opens Paywall. `action` is what the user tried to do; it runs after a purchase or a restore. */
export function openPaywall(action?: () => unknown): void {
  blockedAction = action;
  router.navigate('/paywall');
}

export function closePaywallAndContinue(): void {
  navigateBack();
  if (blockedAction) void runAction(blockedAction);
  blockedAction = undefined;
}
