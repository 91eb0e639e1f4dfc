import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import {
  describeRejectedScan,
  dismissRejectedScans,
  queryRejectedScans,
} from '@/data/scans/rejected-scans';
import { useLiveQuery } from '@/hooks/use-live-query';

const MAX_LISTED_SCAN_COUNT = 3;

/** Names the queued shots that showed no cover, a few at a time, until the user dismisses them. */
export function RejectedScansNotice(): ReactNode {
  const scans = useLiveQuery(queryRejectedScans()) ?? [];
  if (scans.length === 0) return null;

  const listedScans = scans.slice(0, MAX_LISTED_SCAN_COUNT);
  const remainingCount = scans.length - listedScans.length;
  const dismissAction = {
    label: 'Dismiss',
    onPress: () => dismissRejectedScans(scans.map(({ id }) => id)),
  };
  const nextAction = {
    label: `Show ${remainingCount} more`,
    onPress: () => dismissRejectedScans(listedScans.map(({ id }) => id)),
  };

  return (
    <Notice
      icon={ImageOff}
      tone="caution"
      title="No comic cover found"
      message={listedScans.map((scan) => `Skipped ${describeRejectedScan(scan)}.`).join('\n')}
      actions={remainingCount > 0 ? [nextAction, dismissAction] : [dismissAction]}
    />
  );
}
