import type { Membership } from '@spinetick/core';

import { insertRows, type Table, toJsonRows } from '@/data/database/bulk-insert';
import { writeDatabase } from '@/data/database/database';
import type { LiveQuery } from '@/data/database/live-query';
import type { Sql } from '@/data/database/sql';

export const MEMBERSHIPS_TABLE: Table = {
  name: 'memberships',
  columns: ['collectionId', 'comicId', 'addedAt'],
};

/** Skips a membership that exists already, or whose comic or collection has been deleted. */
export function insertMemberships(sql: Sql, memberships: Membership[]): Promise<number> {
  const rows = toJsonRows(memberships);
  const source = `(SELECT value FROM ${rows.source}
    WHERE value ->> 'collectionId' IN (SELECT id FROM collections)
      AND value ->> 'comicId' IN (SELECT id FROM comics))`;
  return insertRows(sql, MEMBERSHIPS_TABLE, { ...rows, source }, 'skip');
}

export async function saveMemberships(memberships: Membership[]): Promise<void> {
  await writeDatabase(['memberships'], (sql) => insertMemberships(sql, memberships));
}

export function addToCollection(collectionId: string, comicIds: string[]): Promise<void> {
  const addedAt = new Date().toISOString();
  return saveMemberships(comicIds.map((comicId) => ({ collectionId, comicId, addedAt })));
}

/** Resolves with the removed memberships. Passing them to `saveMemberships` undoes the removal. */
export function removeFromCollection(
  collectionId: string,
  comicIds: string[],
): Promise<Membership[]> {
  return writeDatabase(['memberships'], (sql) =>
    sql.getAllAsync(
      `DELETE FROM memberships
       WHERE collectionId = ? AND comicId IN (SELECT value FROM json_each(?)) RETURNING *`,
      [collectionId, JSON.stringify(comicIds)],
    ),
  );
}

/** Counts, by collection id, how many of `comicIds` each collection holds. */
export function queryMemberCounts(comicIds: string[]): LiveQuery<Map<string, number>> {
  const comicIdsJson = JSON.stringify(comicIds);
  return {
    key: `memberCounts:${comicIdsJson}`,
    topics: ['memberships'],
    async load(sql) {
      const rows = await sql.getAllAsync<{ collectionId: string; memberCount: number }>(
        `SELECT collectionId, count(*) AS memberCount FROM memberships
         WHERE comicId IN (SELECT value FROM json_each(?)) GROUP BY collectionId`,
        [comicIdsJson],
      );
      return new Map(rows.map((row) => [row.collectionId, row.memberCount]));
    },
  };
}
