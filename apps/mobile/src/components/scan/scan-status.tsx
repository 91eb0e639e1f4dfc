import { useValue } from '@legendapp/state/react';
import { formatCount, formatMoney } from '@spinetick/core';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { unsavedScanCount$ } from '@/data/scans/scan-intake';
import { useScansLeft, useScanState } from '@/hooks/use-scan-state';
import { useStats } from '@/hooks/use-stats';

import { formatFreeScansLeft, SCAN_STATE_WORDING } from './scan-wording';

function LotTally({ collectionId }: { collectionId: string }): ReactNode {
  const stats = useStats({ collectionId });
  const pendingState = useScanState('pending');
  if (!stats) return ' ';

  const parts = [`${stats.doneCount} priced`];
  if (stats.queuedCount > 0) {
    parts.push(`${stats.queuedCount} ${pendingState === 'queued' ? 'analyzing' : 'pending'}`);
  }
  if (stats.failedCount > 0) parts.push(`${stats.failedCount} failed`);
  return [...parts, formatMoney(stats.totalMidpoint, stats.currency)].join(' · ');
}

/** The lines above the viewfinder: a hint or the lot's running total, and any limit that applies. */
export function ScanStatus({ collectionId }: { collectionId: string | undefined }): ReactNode {
  const scansLeft = useScansLeft() ?? Infinity;
  const pendingState = useScanState('pending');

  const unsavedCount = useValue(unsavedScanCount$);

  const notes = [];
  if (unsavedCount > 0) notes.push(`Saving ${formatCount(unsavedCount, 'photo')}…`);
  if (pendingState === 'offline' || pendingState === 'paused') {
    notes.push(SCAN_STATE_WORDING[pendingState].title);
  }
  if (scansLeft !== Infinity) notes.push(formatFreeScansLeft(scansLeft));

  return (
    <Column gap="xxs" style={{ paddingHorizontal: SPACE.lg }}>
      <Text variant="detailStrong" align="center">
        {collectionId ? (
          <LotTally collectionId={collectionId} />
        ) : (
          'Fit the front cover in the frame'
        )}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {notes.join(' · ') || ' '}
      </Text>
    </Column>
  );
}
