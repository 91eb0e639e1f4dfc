import { observable } from '@legendapp/state';
import { type BackendError, getUserMessage } from '@spinetick/core';
import { Mutex } from 'async-mutex';

import { requestAnalysis } from '@/data/backend/request-analysis';
import { addCommitListener, readDatabase } from '@/data/database/database';
import { selectNumber, type Sql } from '@/data/database/sql';
import { entitlement$, isPremium } from '@/data/stores/entitlement';
import { isOnline$ } from '@/data/stores/network';
import { settings$ } from '@/data/stores/settings';

import { computeConcurrency, computePauseMs, isServiceFailure } from './scan-pacing';
import {
  type ActiveScan,
  completeScan,
  failScan,
  rejectScan,
  requeueScan,
  startScan,
} from './scan-transitions';
import { selectFreeScansLeft } from './scan-usage';

// The queue itself is the set of pending rows in the database, so it survives a restart. This
// module only decides when the next row is sent.

interface NextScan extends ActiveScan {
  /** The number of scans in flight, this one included. */
  inFlightCount: number;
}

/** True while the queue waits after a failure of the service. */
export const isQueuePaused$ = observable(false);

const REQUEUE_DELAY_MS = 15_000;

const dispatchMutex = new Mutex();

/** Starts at 1, because the first reply tells how much the model server can take. */
let concurrency = 1;
let consecutivePauseCount = 0;
let resumeTimer: ReturnType<typeof setTimeout> | undefined;
let watchedComicId: string | null = null;

function pauseQueue(error: BackendError): void {
  concurrency = 1;
  // The other scans in flight fail for the same reason; they do not extend the pause.
  if (isQueuePaused$.peek()) return;
  isQueuePaused$.set(true);
  resumeTimer = setTimeout(resumeQueue, computePauseMs(error, consecutivePauseCount));
  consecutivePauseCount += 1;
}

export function resumeQueue(): void {
  clearTimeout(resumeTimer);
  isQueuePaused$.set(false);
  dispatchScans();
}

/** Sends the scan of `comicId` before any other, because the user is waiting for it. */
export function prioritizeScan(comicId: string): void {
  watchedComicId = comicId;
}

async function runScan(scan: NextScan): Promise<void> {
  const startTime = Date.now();
  try {
    const response = await requestAnalysis(scan.photoPath, { currency: settings$.currency.peek() });
    // One fast reply can be an outlier, so concurrency rises by one at a time.
    concurrency = Math.min(
      concurrency + 1,
      computeConcurrency(Date.now() - startTime, scan.inFlightCount),
    );
    consecutivePauseCount = 0;
    if ('notComic' in response) await rejectScan(scan, response.hint);
    else await completeScan(scan, response);
  } catch (error) {
    if (isServiceFailure(error)) pauseQueue(error);
    await failScan(
      scan,
      getUserMessage(error, 'The result couldn’t be saved. Storage may be full.'),
    );
  }
}

/** Releases a scan whose outcome could not be written, as soon as storage accepts a write again. */
function scheduleRequeue(scan: ActiveScan): void {
  setTimeout(() => requeueScan(scan).catch(() => scheduleRequeue(scan)), REQUEUE_DELAY_MS);
}

/** Resolves with null when nothing is pending, or when concurrency or quota allow no more. */
async function selectNextScan(sql: Sql): Promise<NextScan | null> {
  const isFree = !isPremium();
  const limit = isFree ? Math.min(concurrency, await selectFreeScansLeft(sql)) : concurrency;
  const analyzingCount = await selectNumber(
    sql,
    "SELECT count(*) AS value FROM comics WHERE status = 'analyzing'",
  );
  if (analyzingCount >= limit) return null;

  const row = await sql.getFirstAsync<{ id: string; photoPath: string }>(
    `SELECT id, photoPath FROM comics WHERE status = 'pending'
     ORDER BY id IS ? DESC, createdAt, rowid LIMIT 1`,
    [watchedComicId],
  );
  return row && { ...row, isFree, inFlightCount: analyzingCount + 1 };
}

function dispatchScans(): void {
  dispatchMutex
    .runExclusive(async () => {
      while (isOnline$.peek() && !isQueuePaused$.peek()) {
        const scan = await readDatabase(selectNextScan);
        if (!scan) return;
        if (await startScan(scan)) runScan(scan).catch(() => scheduleRequeue(scan));
      }
    })
    .catch(console.error);
}

/** Sends pending scans now, and again whenever a write, the network or a purchase allows more. */
export function startScanQueue(): void {
  addCommitListener(dispatchScans);
  entitlement$.onChange(dispatchScans);
  isOnline$.onChange(resumeQueue);
  dispatchScans();
}
