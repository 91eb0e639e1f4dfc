import type { Comic, DoneComic } from '@spinetick/core';

import { insertRows, toJsonRows } from '@/data/database/bulk-insert';
import { type Topic, writeDatabase } from '@/data/database/database';
import type { LiveQuery } from '@/data/database/live-query';
import { selectValues, type Sql } from '@/data/database/sql';
import { withCleanupMarker } from '@/data/photos/cleanup-markers';
import { deletePhotos } from '@/data/photos/photo-store';

import {
  COMIC_DOCUMENTS_TABLE,
  COMIC_ROW_SELECTION,
  type ComicRow,
  COMICS_TABLE,
  deserializeComic,
  serializeComic,
} from './comic-rows';

/** Returns the topics that a write to one comic changes. */
export function getComicTopics(comicId: string): Topic[] {
  return ['comics', `comic:${comicId}`];
}

export async function selectComic(sql: Sql, comicId: string): Promise<Comic | null> {
  const row = await sql.getFirstAsync<ComicRow>(
    `SELECT ${COMIC_ROW_SELECTION} FROM comics WHERE id = ?`,
    [comicId],
  );
  return row && deserializeComic(row);
}

export async function upsertComics(sql: Sql, comics: Comic[]): Promise<void> {
  const rows = toJsonRows(comics.map(serializeComic));
  await insertRows(sql, COMICS_TABLE, rows, 'update');
  await insertRows(sql, COMIC_DOCUMENTS_TABLE, rows, 'update');
}

/** Applies `change` to the comic as it is stored now. A deleted comic stays deleted. */
export function updateDoneComic(
  comicId: string,
  change: (comic: DoneComic) => DoneComic,
): Promise<void> {
  return writeDatabase(getComicTopics(comicId), async (sql) => {
    const comic = await selectComic(sql, comicId);
    if (comic?.status !== 'done') return;
    await upsertComics(sql, [{ ...change(comic), updatedAt: new Date().toISOString() }]);
  });
}

/** Deletes comics with their memberships, messages, photos and thumbnails. */
export async function deleteComics(comicIds: string[]): Promise<void> {
  const topics: Topic[] = ['memberships', ...comicIds.flatMap(getComicTopics)];
  await withCleanupMarker(async () => {
    const photoPaths = await writeDatabase(topics, (sql) =>
      selectValues<string>(
        sql,
        `DELETE FROM comics WHERE id IN (SELECT value FROM json_each(?))
       RETURNING photoPath AS value`,
        [JSON.stringify(comicIds)],
      ),
    );
    await deletePhotos(photoPaths);
  });
}

export function queryComic(comicId: string): LiveQuery<Comic | null> {
  return {
    key: `comic:${comicId}`,
    topics: [`comic:${comicId}`],
    load: (sql) => selectComic(sql, comicId),
  };
}

/** Lists the ids of the other copies of a comic's issue, oldest first. */
export function queryOtherCopyIds(comicId: string): LiveQuery<string[]> {
  return {
    key: `otherCopyIds:${comicId}`,
    topics: ['comics'],
    load: (sql) =>
      selectValues(
        sql,
        `SELECT copy.id AS value
         FROM comics AS comic JOIN comics AS copy USING (seriesKey, issueKey, coverYear)
         WHERE comic.id = ? AND copy.id != comic.id ORDER BY copy.createdAt`,
        [comicId],
      ),
  };
}

export function queryHasComics(): LiveQuery<boolean> {
  return {
    key: 'hasComics',
    topics: ['comics'],
    load: async (sql) => (await sql.getFirstAsync('SELECT id FROM comics LIMIT 1', [])) !== null,
  };
}
