import { router } from 'expo-router';

import { openPaywall } from '@/components/paywall/open-paywall';
import { checkScanAccess } from '@/data/scans/scan-usage';

async function runIfScanAllowed(action: () => void): Promise<void> {
  if (await checkScanAccess()) action();
  else openPaywall(action);
}

/** Opens the camera, or Paywall when no scan is left. A `collectionId` starts it in lot mode. */
export function openScanner(collectionId?: string): Promise<void> {
  const params = collectionId ? { collectionId } : {};
  return runIfScanAllowed(() => router.navigate({ pathname: '/scan', params }));
}

/** Replaces the current screen with the camera, so that repeated scans do not deepen the stack. */
export function replaceWithScanner(): Promise<void> {
  return runIfScanAllowed(() => router.replace('/scan'));
}
