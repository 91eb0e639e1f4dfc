import type { ReactNode } from 'react';

import { openPaywall } from '@/components/paywall/open-paywall';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { ComicList } from '@/data/library/comic-list';
import { retryFailedScans } from '@/data/scans/retry-scans';
import { useScanState } from '@/hooks/use-scan-state';

import { SCAN_STATE_WORDING } from './scan-wording';

/** Shows how far the scans of `list` have come. It renders nothing once all are done. */
export function ScanProgress({ list }: { list: ComicList }): ReactNode {
  const pendingState = useScanState('pending');
  const { comicCount, doneCount, queuedCount, failedCount } = list.stats;
  if (doneCount === comicCount) return null;

  const isBlocked = queuedCount > 0 && pendingState !== 'queued';
  const needsPremium = pendingState === 'needsPremium';
  const canRetry = !needsPremium && (failedCount > 0 || pendingState === 'paused');

  return (
    <Panel gap="sm">
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyStrong">{`${doneCount} of ${comicCount} priced`}</Text>
          {isBlocked && (
            <Text variant="detail" color="muted">
              {SCAN_STATE_WORDING[pendingState].title}
            </Text>
          )}
        </Column>
        {needsPremium && <Button label="Get Premium" size="small" onPress={openPaywall} />}
        {canRetry && (
          <Button
            label="Retry all"
            tone="accent"
            size="small"
            onPress={() => retryFailedScans(list.selection.filter)}
          />
        )}
      </Row>
      <ProgressBar label="Comics priced" fraction={doneCount / comicCount} />
    </Panel>
  );
}
