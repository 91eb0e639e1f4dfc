import type { ReactNode } from 'react';

import { openPaywall } from '@/components/paywall/open-paywall';
import { Button, type ButtonProps } from '@/components/ui/button';
import { retryScan } from '@/data/scans/retry-scans';
import type { ScanState } from '@/hooks/use-scan-state';
import { postToast } from '@/lib/toast';

/** Returns the action that moves an unfinished scan on, or null while it is being analyzed. */
export function getScanAction(comicId: string, state: ScanState): ButtonProps | null {
  if (state === 'analyzing') return null;
  if (state === 'needsPremium') return { label: 'Unlock', onPress: openPaywall };
  return {
    label: 'Retry',
    onPress: () => (state === 'offline' ? postToast('Still no connection') : retryScan(comicId)),
  };
}

export function ScanActionButton({
  comicId,
  state,
}: {
  comicId: string;
  state: ScanState;
}): ReactNode {
  const action = getScanAction(comicId, state);
  return action && <Button tone="link" size="small" {...action} />;
}
