import { getComicTopics } from '@/data/comics/comic-repository';
import { writeDatabase } from '@/data/database/database';
import { buildFilterClause, type ComicFilter } from '@/data/library/comic-filter';

import { prioritizeScan, resumeQueue } from './scan-queue';

const REQUEUE_FAILED =
  "UPDATE comics SET status = 'pending', errorMessage = NULL WHERE status = 'failed'";

/** Sends a pending or failed scan next. It has no effect on a scan that has started. */
export async function retryScan(comicId: string): Promise<void> {
  prioritizeScan(comicId);
  await writeDatabase(getComicTopics(comicId), (sql) =>
    sql.runAsync(`${REQUEUE_FAILED} AND id = ?`, [comicId]),
  );
  resumeQueue();
}

export async function retryFailedScans(filter: ComicFilter): Promise<void> {
  const { text, parameters } = buildFilterClause(filter);
  await writeDatabase(['all'], (sql) =>
    sql.runAsync(`${REQUEUE_FAILED} AND id IN (SELECT id ${text})`, parameters),
  );
  resumeQueue();
}
