import { UserFacingError } from '@spinetick/core';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

import { readDatabase } from '@/data/database/database';
import { selectValues } from '@/data/database/sql';
import {
  acquireDocumentUri,
  deleteDocument,
  listDocuments,
  releaseDocumentUri,
} from '@/data/files/document-files';

import { withCleanupMarker } from './cleanup-markers';

// A photo is written before its row and deleted after it. A crash can therefore leave an
// unreferenced file, which deleteUnreferencedPhotos removes, but never a row without its photo.

const PHOTO_DIRECTORY = 'photos';
const THUMBNAIL_DIRECTORY = 'thumbnails';

const deletionMutex = new Mutex();
const openBatchIds = new Set<string>();

export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY);
}

/**
 * Runs `task`, which writes photos to the paths from `getPhotoPath` and then commits their rows.
 * The paths are unique to this call, and are not treated as unreferenced until it ends.
 */
export async function withPhotoBatch<Result>(
  task: (getPhotoPath: (comicId: string) => string) => Promise<Result>,
): Promise<Result> {
  const batchId = randomUUID().slice(0, 8);
  openBatchIds.add(batchId);
  try {
    return await withCleanupMarker(() =>
      task((comicId) => `${PHOTO_DIRECTORY}/${comicId}.${batchId}.jpg`),
    );
  } finally {
    openBatchIds.delete(batchId);
  }
}

/** Runs `task` with a URI of the stored photo that is valid until `task` ends. */
export async function withPhotoUri<Result>(
  photoPath: string,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = await acquireDocumentUri(photoPath);
  if (uri === null) throw new UserFacingError('The photo of this comic is missing.');
  try {
    return await task(uri);
  } finally {
    releaseDocumentUri(uri);
  }
}

/** Runs `task` while no photo can be deleted. */
export function withDeletionsBlocked<Result>(task: () => Promise<Result>): Promise<Result> {
  return deletionMutex.runExclusive(task);
}

export function deletePhotos(photoPaths: string[]): Promise<void> {
  return deletionMutex.runExclusive(async () => {
    for (const photoPath of photoPaths) {
      // The thumbnail goes first: only photos are listed when searching for unreferenced files.
      await deleteDocument(getThumbnailPath(photoPath));
      await deleteDocument(photoPath);
    }
  });
}

export async function deleteUnreferencedPhotos(): Promise<void> {
  // Open batches are excluded before the rows are read, so each candidate's row is already final.
  const candidatePaths = (await listDocuments(PHOTO_DIRECTORY))
    .filter((fileName) => !openBatchIds.has(fileName.split('.')[1] ?? ''))
    .map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`);
  const referencedPaths = new Set(
    await readDatabase((sql) => selectValues(sql, 'SELECT photoPath AS value FROM comics')),
  );
  await deletePhotos(candidatePaths.filter((path) => !referencedPaths.has(path)));
}
