import { randomUUID } from 'expo-crypto';

import { deleteDocument, listDocuments, writeDocumentBase64 } from '@/data/files/document-files';

// Listing every photo is slow in a large library, so a launch searches for unreferenced photos only when a marker
// file shows that a task was interrupted.

const MARKER_DIRECTORY = 'cleanup-markers';

/**
 * Resolves with a function that removes the marker. Neither step rejects, because a full disk must not
 * block the deletion that would free it.
 */
export async function createCleanupMarker(): Promise<() => Promise<void>> {
  const markerPath = `${MARKER_DIRECTORY}/${randomUUID()}`;
  await writeDocumentBase64(markerPath, '').catch(() => undefined);
  return () => deleteDocument(markerPath).catch(() => undefined);
}

/** Runs a `task` that changes both photos and rows. Its marker stays if it fails or is killed. */
export async function withCleanupMarker<Result>(task: () => Promise<Result>): Promise<Result> {
  const removeMarker = await createCleanupMarker();
  const result = await task();
  await removeMarker();
  return result;
}

/** Runs `cleanup` if an earlier run left markers. Call it before any task of this run starts. */
export async function runPendingCleanup(cleanup: () => Promise<void>): Promise<void> {
  const markerNames = await listDocuments(MARKER_DIRECTORY);
  if (markerNames.length === 0) return;
  await cleanup();
  for (const markerName of markerNames) await deleteDocument(`${MARKER_DIRECTORY}/${markerName}`);
}
