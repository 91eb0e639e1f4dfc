import { useValue } from '@legendapp/state/react';
import type { UnfinishedComic } from '@spinetick/core';

import { isQueuePaused$ } from '@/data/scans/scan-queue';
import { queryFreeScansLeft } from '@/data/scans/scan-usage';
import { isPremium } from '@/data/stores/entitlement';
import { isOnline$ } from '@/data/stores/network';

import { useLiveQuery } from './use-live-query';

/** Why pending scans are not being sent. `queued` means that they only wait for their turn. */
export type PendingReason = 'needsPremium' | 'offline' | 'paused' | 'queued';

export type ScanState = PendingReason | 'analyzing' | 'failed';

/** Returns the number of free scans left: Infinity with Premium, and undefined while it loads. */
export function useScansLeft(): number | undefined {
  const hasPremium = useValue(isPremium);
  const freeScansLeft = useLiveQuery(queryFreeScansLeft());
  return hasPremium ? Infinity : freeScansLeft;
}

export function useScanState(status: UnfinishedComic['status']): ScanState {
  const scansLeft = useScansLeft();
  const isOnline = useValue(isOnline$);
  const isQueuePaused = useValue(isQueuePaused$);

  if (status !== 'pending') return status;
  if (scansLeft === 0) return 'needsPremium';
  if (!isOnline) return 'offline';
  return isQueuePaused ? 'paused' : 'queued';
}
