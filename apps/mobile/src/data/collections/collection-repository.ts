import {
  type Collection,
  collectionNameSchema,
  getCollectionNameKey,
  UserFacingError,
} from '@spinetick/core';
import { randomUUID } from 'expo-crypto';

import { insertRows, type Table, toJsonRows } from '@/data/database/bulk-insert';
import { readDatabase, writeDatabase } from '@/data/database/database';
import type { LiveQuery } from '@/data/database/live-query';
import { selectValues, type Sql } from '@/data/database/sql';

const COLLECTION_FIELDS = ['id', 'name', 'createdAt', 'sortKey', 'offerPercent'];
const COLLECTIONS_TABLE: Table = {
  name: 'collections',
  columns: [...COLLECTION_FIELDS, 'nameKey'],
};

export function selectCollections(sql: Sql): Promise<Collection[]> {
  return sql.getAllAsync(
    `SELECT ${COLLECTION_FIELDS.join()} FROM collections ORDER BY nameKey`,
    [],
  );
}

export function upsertCollections(sql: Sql, collections: Collection[]): Promise<number> {
  const rows = collections.map((collection) => ({
    ...collection,
    nameKey: getCollectionNameKey(collection.name),
  }));
  return insertRows(sql, COLLECTIONS_TABLE, toJsonRows(rows), 'update');
}

/** Validates the name of `collection`, then stores it. */
async function saveCollection(sql: Sql, collection: Collection): Promise<void> {
  const { data: name, error } = collectionNameSchema.safeParse(collection.name);
  if (error) throw new UserFacingError(error.issues[0]?.message);

  const [takenName] = await selectValues<string>(
    sql,
    'SELECT name AS value FROM collections WHERE nameKey = ? AND id != ?',
    [getCollectionNameKey(name), collection.id],
  );
  if (takenName) throw new UserFacingError(`You already have a collection called “${takenName}”.`);

  await upsertCollections(sql, [{ ...collection, name }]);
}

/** Resolves with the id of the new collection. */
export async function createCollection(name: string): Promise<string> {
  const collection: Collection = {
    id: randomUUID(),
    name,
    createdAt: new Date().toISOString(),
    sortKey: 'value',
    offerPercent: null,
  };
  await writeDatabase(['collections'], (sql) => saveCollection(sql, collection));
  return collection.id;
}

export function updateCollection(
  collectionId: string,
  changes: Partial<Pick<Collection, 'name' | 'sortKey' | 'offerPercent'>>,
): Promise<void> {
  return writeDatabase(['collections'], async (sql) => {
    const collection = (await selectCollections(sql)).find(({ id }) => id === collectionId);
    if (collection) await saveCollection(sql, { ...collection, ...changes });
  });
}

/** Deletes the collection and its memberships. Its comics stay in the library. */
export async function deleteCollection(collectionId: string): Promise<void> {
  await writeDatabase(['collections', 'memberships'], (sql) =>
    sql.runAsync('DELETE FROM collections WHERE id = ?', [collectionId]),
  );
}

export function listCollections(): Promise<Collection[]> {
  return readDatabase(selectCollections);
}

export function queryCollections(): LiveQuery<Collection[]> {
  return { key: 'collections', topics: ['collections'], load: selectCollections };
}
