import { type Analysis, completeComic, type UnfinishedComic } from '@spinetick/core';

import { getComicTopics, selectComic, upsertComics } from '@/data/comics/comic-repository';
import { type Topic, writeDatabase } from '@/data/database/database';
import type { Sql } from '@/data/database/sql';
import { withCleanupMarker } from '@/data/photos/cleanup-markers';
import { renderRotated } from '@/data/photos/image-rendering';
import { deletePhotos, withPhotoBatch, withPhotoUri } from '@/data/photos/photo-store';

import { countFreeScan } from './scan-usage';

/** A scan that has been handed to the backend. */
export interface ActiveScan {
  id: string;
  photoPath: string;
  /** True when a result counts against the free scans. */
  isFree: boolean;
}

/** Moves a pending comic to analyzing. Resolves with false when it is no longer pending. */
export async function startScan(scan: ActiveScan): Promise<boolean> {
  const { changes } = await writeDatabase(getComicTopics(scan.id), (sql) =>
    sql.runAsync("UPDATE comics SET status = 'analyzing' WHERE id = ? AND status = 'pending'", [
      scan.id,
    ]),
  );
  return changes > 0;
}

/**
 * Runs `task` in a transaction, unless the comic was deleted or replaced by an import while the
 * request was in flight. Resolves with whether `task` ran.
 */
function settleScan(
  scan: ActiveScan,
  extraTopics: Topic[],
  task: (sql: Sql, comic: UnfinishedComic) => Promise<void>,
): Promise<boolean> {
  return writeDatabase([...extraTopics, ...getComicTopics(scan.id)], async (sql) => {
    const comic = await selectComic(sql, scan.id);
    if (comic?.status !== 'analyzing' || comic.photoPath !== scan.photoPath) return false;
    await task(sql, comic);
    return true;
  });
}

/** Stores the result and counts the scan in one transaction. Resolves with whether it was stored. */
function saveResult(scan: ActiveScan, analysis: Analysis, photoPath: string): Promise<boolean> {
  return settleScan(scan, ['usage'], async (sql, comic) => {
    const doneComic = completeComic({ ...comic, photoPath }, analysis, new Date().toISOString());
    await upsertComics(sql, [doneComic]);
    if (scan.isFree) await countFreeScan(sql);
  });
}

/** Stores the result, and replaces a sideways photo with an upright copy. */
export async function completeScan(scan: ActiveScan, analysis: Analysis): Promise<void> {
  const rotation = analysis.details?.rotation ?? 0;
  if (rotation === 0) {
    await saveResult(scan, analysis, scan.photoPath);
    return;
  }

  await withPhotoBatch(async (getPhotoPath) => {
    const uprightPath = getPhotoPath(scan.id);
    await withPhotoUri(scan.photoPath, (uri) => renderRotated(uri, rotation, uprightPath));
    const wasSaved = await saveResult(scan, analysis, uprightPath);
    await deletePhotos([wasSaved ? scan.photoPath : uprightPath]);
  });
}

/** Deletes a scan that shows no comic cover, and leaves a notice about it. */
export async function rejectScan(scan: ActiveScan, hint: string | undefined): Promise<void> {
  await withCleanupMarker(async () => {
    await settleScan(scan, ['rejectedScans', 'memberships'], async (sql) => {
      await sql.runAsync(
        `INSERT OR REPLACE INTO rejectedScans (id, createdAt, shotNumber, hint)
       SELECT id, createdAt, shotNumber, ? FROM comics WHERE id = ?`,
        [hint ?? null, scan.id],
      );
      await sql.runAsync('DELETE FROM comics WHERE id = ?', [scan.id]);
    });
    await deletePhotos([scan.photoPath]);
  });
}

export async function failScan(scan: ActiveScan, errorMessage: string): Promise<void> {
  await settleScan(scan, [], (sql, comic) =>
    upsertComics(sql, [
      { ...comic, status: 'failed', errorMessage, updatedAt: new Date().toISOString() },
    ]),
  );
}

export async function requeueScan(scan: ActiveScan): Promise<void> {
  await settleScan(scan, [], (sql, comic) => upsertComics(sql, [{ ...comic, status: 'pending' }]));
}
