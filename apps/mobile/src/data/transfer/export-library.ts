import { EXPORT_FORMAT_VERSION } from '@spinetick/core';

import { CHAT_MESSAGE_FIELDS } from '@/data/chat/chat-repository';
import { selectCollections } from '@/data/collections/collection-repository';
import { COMIC_ROW_SELECTION, type ComicRow, deserializeComic } from '@/data/comics/comic-rows';
import { readDatabase } from '@/data/database/database';
import type { Sql } from '@/data/database/sql';
import { readDocumentBase64 } from '@/data/files/document-files';
import type { OutputFile } from '@/data/files/file-types';
import { shareFile } from '@/data/files/share-file';
import { withDeletionsBlocked } from '@/data/photos/photo-store';

import type { ReportProgress } from '@/lib/task-progress';

type Write = OutputFile['write'];

interface PhotoReference {
  id: string;
  photoPath: string;
}

const ROWS_PER_CHUNK = 250;

/** Writes the rows of `query` as a JSON array, one chunk at a time. */
async function writeRows<Row>(
  sql: Sql,
  write: Write,
  query: string,
  toRecord: (row: Row) => unknown = (row) => row,
): Promise<void> {
  await write('[');
  for (let offset = 0; ; offset += ROWS_PER_CHUNK) {
    const rows = await sql.getAllAsync<Row>(`${query} LIMIT ? OFFSET ?`, [ROWS_PER_CHUNK, offset]);
    if (rows.length === 0) break;
    const lines = rows.map((row) => `\n${JSON.stringify(toRecord(row))}`);
    await write((offset === 0 ? '' : ',') + lines.join());
  }
  await write('\n]');
}

async function writeRecords(sql: Sql, write: Write): Promise<PhotoReference[]> {
  await write(`"collections":${JSON.stringify(await selectCollections(sql))},\n"comics":`);
  await writeRows<ComicRow>(
    sql,
    write,
    `SELECT ${COMIC_ROW_SELECTION} FROM comics ORDER BY rowid`,
    deserializeComic,
  );
  await write(',\n"memberships":');
  await writeRows(sql, write, 'SELECT * FROM memberships ORDER BY collectionId, comicId');
  await write(',\n"chatMessages":');
  await writeRows(
    sql,
    write,
    `SELECT ${CHAT_MESSAGE_FIELDS.join()} FROM chatMessages ORDER BY rowid`,
  );
  return sql.getAllAsync('SELECT id, photoPath FROM comics ORDER BY rowid', []);
}

async function writePhotos(
  photos: PhotoReference[],
  write: Write,
  reportProgress: ReportProgress,
): Promise<void> {
  let separator = '';
  await write(',\n"photos":{');
  for (const [index, { id, photoPath }] of photos.entries()) {
    reportProgress(index / photos.length);
    const base64 = await readDocumentBase64(photoPath);
    if (base64 === null) continue;
    await write(`${separator}\n"${id}":"${base64}"`);
    separator = ',';
  }
  await write('\n}');
}

/** Streams a consistent snapshot of the library to one JSON file and hands it to the user. */
export async function exportLibrary(reportProgress: ReportProgress): Promise<void> {
  await shareFile('library', 'json', (write) =>
    withDeletionsBlocked(async () => {
      const exportedAt = new Date().toISOString();
      await write(`{"formatVersion":${EXPORT_FORMAT_VERSION},"exportedAt":"${exportedAt}",\n`);
      const photos = await readDatabase((sql) => writeRecords(sql, write));
      await writePhotos(photos, write, reportProgress);
      await write('}\n');
      reportProgress(1);
    }),
  );
}
