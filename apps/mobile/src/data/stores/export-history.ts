import { observable } from '@legendapp/state';
import { timestampSchema } from '@spinetick/core';
import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';

import { isStoragePersistent } from '@/data/files/storage-persistence';

import { readStoredValue, writeStoredValue } from './stored-value';

const REMINDER_INTERVAL_DAYS = 14;

const exportHistorySchema = z.object({
  exportedAt: timestampSchema.nullable(),
  reminderDismissedAt: timestampSchema.nullable(),
});

type ExportHistory = z.infer<typeof exportHistorySchema>;

export const exportHistory$ = observable<ExportHistory>({
  exportedAt: null,
  reminderDismissedAt: null,
});

/** False in a browser that may evict the library. */
export const isStoragePersistent$ = observable(true);

export async function loadExportHistory(): Promise<void> {
  const storedHistory = await readStoredValue('exportHistory', exportHistorySchema);
  if (storedHistory) exportHistory$.set(storedHistory);
  isStoragePersistent$.set(await isStoragePersistent());
}

/** Sets `field` to the current time. */
export async function recordExportEvent(field: keyof ExportHistory): Promise<void> {
  exportHistory$.set({ ...exportHistory$.peek(), [field]: new Date().toISOString() });
  await writeStoredValue('exportHistory', exportHistory$.peek());
}

export function isExportReminderDue(): boolean {
  const hasRecentEvent = Object.values(exportHistory$.get()).some(
    (timestamp) => timestamp && differenceInDays(new Date(), timestamp) < REMINDER_INTERVAL_DAYS,
  );
  return !isStoragePersistent$.get() && !hasRecentEvent;
}
