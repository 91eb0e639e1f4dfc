import { observable } from '@legendapp/state';
import { createPendingComic, UserFacingError } from '@spinetick/core';
import { E_CANCELED, Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

import { insertMemberships } from '@/data/collections/memberships';
import { upsertComics } from '@/data/comics/comic-repository';
import { writeDatabase } from '@/data/database/database';
import { requestPersistentStorage } from '@/data/files/storage-persistence';
import { deleteTemporaryFile } from '@/data/files/temporary-files';
import { renderDraft } from '@/data/photos/image-rendering';
import type { PhotoDraft } from '@/data/photos/photo-draft';
import { withPhotoBatch } from '@/data/photos/photo-store';
import { isStoragePersistent$ } from '@/data/stores/export-history';

export interface ScanOptions {
  collectionId?: string;
  /** The 1-based position in a lot or in a gallery selection. */
  shotNumber?: number;
}

// Photos are processed one at a time, which bounds memory and keeps the scans in shooting order.
const intakeMutex = new Mutex();

/** The number of photos that have been handed in but are not stored yet. */
export const unsavedScanCount$ = observable(0);

function saveScan(draft: PhotoDraft, { collectionId, shotNumber }: ScanOptions): Promise<string> {
  return withPhotoBatch(async (getPhotoPath) => {
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    const comic = createPendingComic({ id, createdAt, photoPath: getPhotoPath(id) });
    await renderDraft(draft, comic.photoPath);

    await writeDatabase(['comics', 'memberships'], async (sql) => {
      await upsertComics(sql, [comic]);
      await sql.runAsync('UPDATE comics SET shotNumber = ? WHERE id = ?', [shotNumber ?? null, id]);
      if (collectionId) {
        await insertMemberships(sql, [{ collectionId, comicId: id, addedAt: createdAt }]);
      }
    });
    return id;
  });
}

/**
 * Stores the photo and a pending comic, which the scan queue then sends. Resolves with the comic's
 * id, or with null when `cancelScanIntake` ran first.
 */
export async function enqueueScan(
  draft: PhotoDraft,
  options: ScanOptions = {},
): Promise<string | null> {
  void requestPersistentStorage().then((isPersistent) => isStoragePersistent$.set(isPersistent));
  unsavedScanCount$.set((count) => count + 1);
  try {
    const comicId = await intakeMutex.runExclusive(() => saveScan(draft, options));
    deleteTemporaryFile(draft.source.uri);
    return comicId;
  } catch (error) {
    if (error === E_CANCELED) return null;
    throw new UserFacingError('The photo couldn’t be saved. Free up some storage and try again.', {
      cause: error,
    });
  } finally {
    unsavedScanCount$.set((count) => count - 1);
  }
}

/** Drops the photos that wait to be stored, and resolves once the one in progress is stored. */
export async function cancelScanIntake(): Promise<void> {
  intakeMutex.cancel();
  await intakeMutex.waitForUnlock();
}
