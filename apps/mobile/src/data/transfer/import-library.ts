import { type Collection, createUniqueName, getCollectionNameKey } from '@spinetick/core';

import { CHAT_MESSAGES_TABLE } from '@/data/chat/chat-repository';
import { selectCollections, upsertCollections } from '@/data/collections/collection-repository';
import { MEMBERSHIPS_TABLE } from '@/data/collections/memberships';
import { COMIC_DOCUMENTS_TABLE, COMICS_TABLE } from '@/data/comics/comic-rows';
import { insertRows } from '@/data/database/bulk-insert';
import { writeDatabase } from '@/data/database/database';
import type { Sql } from '@/data/database/sql';
import type { InputFile } from '@/data/files/file-types';
import { deleteLibraryRows } from '@/data/library/delete-all-data';
import { createCleanupMarker } from '@/data/photos/cleanup-markers';
import { deleteUnreferencedPhotos, withPhotoBatch } from '@/data/photos/photo-store';
import type { ReportProgress } from '@/lib/task-progress';

import { readExportFile } from './export-reader';
import {
  clearStagedRows,
  getStagedRows,
  ImportStaging,
  type ImportSummary,
} from './import-staging';

export type ImportMode = 'replace' | 'merge';

export interface ImportResult {
  addedComicCount: number;
  skippedComicCount: number;
  addedCollectionCount: number;
}

interface ImportCallbacks {
  reportProgress: ReportProgress;
  /** Called once the whole file is valid and staged. A rejection cancels the import. */
  chooseMode: (summary: ImportSummary) => Promise<ImportMode>;
}

/** Inserts the collections whose ids are new. A name that is taken gets a number. */
async function insertNewCollections(sql: Sql, collections: Collection[]): Promise<number> {
  const existingCollections = await selectCollections(sql);
  const existingIds = new Set(existingCollections.map(({ id }) => id));
  const takenNameKeys = new Set(existingCollections.map(({ name }) => getCollectionNameKey(name)));

  const newCollections: Collection[] = [];
  for (const collection of collections) {
    if (existingIds.has(collection.id)) continue;
    const name = createUniqueName(collection.name, takenNameKeys);
    takenNameKeys.add(getCollectionNameKey(name));
    newCollections.push({ ...collection, name });
  }
  return upsertCollections(sql, newCollections);
}

async function stageAndCommitFile(
  file: InputFile,
  staging: ImportStaging,
  { reportProgress, chooseMode }: ImportCallbacks,
): Promise<ImportResult> {
  await readExportFile(file, (entries) => staging.addEntries(entries), reportProgress);
  const summary = staging.finish();
  const mode = await chooseMode(summary);

  return writeDatabase(['all'], async (sql) => {
    if (mode === 'replace') await deleteLibraryRows(sql);
    const addedCollectionCount = await insertNewCollections(sql, staging.collections);
    const addedComicCount = await insertRows(sql, COMICS_TABLE, getStagedRows('comics'), 'skip');
    await insertRows(sql, COMIC_DOCUMENTS_TABLE, getStagedRows('comics'), 'skip');
    await insertRows(sql, MEMBERSHIPS_TABLE, getStagedRows('memberships'), 'skip');
    await insertRows(sql, CHAT_MESSAGES_TABLE, getStagedRows('chatMessages'), 'skip');
    const skippedComicCount = summary.comicCount - addedComicCount;
    return { addedComicCount, skippedComicCount, addedCollectionCount };
  });
}

/**
 * Imports an export file. The library changes in one transaction, after the whole file is validated
 * and staged, so an import that fails, is cancelled or is killed leaves it as it was.
 */
export async function importLibrary(
  file: InputFile,
  callbacks: ImportCallbacks,
): Promise<ImportResult> {
  const removeMarker = await createCleanupMarker();
  try {
    await clearStagedRows();
    return await withPhotoBatch((getPhotoPath) =>
      stageAndCommitFile(file, new ImportStaging(getPhotoPath), callbacks),
    );
  } finally {
    file.close();
    // Photos go first, to free disk space for the write. The next launch repeats a failed cleanup.
    await deleteUnreferencedPhotos().then(clearStagedRows).then(removeMarker).catch(console.error);
  }
}
