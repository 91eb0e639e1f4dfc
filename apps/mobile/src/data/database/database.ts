import { Mutex } from 'async-mutex';

import { MIGRATIONS } from './migrations';
import { selectNumber, type Sql } from './sql';

/** A part of the database that a write changes and a query depends on. `all` matches any topic. */
export type Topic =
  | 'all'
  | 'comics'
  | 'collections'
  | 'memberships'
  | 'usage'
  | 'rejectedScans'
  | `comic:${string}`
  | `chat:${string}`;

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`Schema version ${schemaVersion} is newer than supported version ${MIGRATIONS.length}.`);
  }
}

// secure_delete overwrites deleted rows with zeros, and auto_vacuum truncates their pages.
const CONNECTION_PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA auto_vacuum = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;

// expo-sqlite does not isolate a transaction from other statements on the same connection, so
// reads and writes all take this mutex.
const mutex = new Mutex();
const commitListeners = new Set<(topics: Topic[]) => void>();
let connection: Sql | undefined;

async function runTransaction<Result>(sql: Sql, task: () => Promise<Result>): Promise<Result> {
  await sql.execAsync('BEGIN');
  try {
    const result = await task();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Migrates `sql` and makes it the app's connection. A newer database is left untouched. */
export async function connectDatabase(sql: Sql): Promise<void> {
  const version = await selectNumber(sql, 'SELECT user_version AS value FROM pragma_user_version');
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  await sql.execAsync(CONNECTION_PRAGMAS);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runTransaction(sql, () =>
      sql.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
  connection = sql;
}

/** Runs `task` on a consistent snapshot. `task` must not call this module's functions again. */
export function readDatabase<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
  return mutex.runExclusive(() => {
    if (!connection) throw new Error('The database was used before connectDatabase() resolved.');
    return task(connection);
  });
}

/** Runs `task` in one transaction, then reports `topics` to the commit listeners. */
export async function writeDatabase<Result>(
  topics: Topic[],
  task: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const result = await readDatabase((sql) => runTransaction(sql, () => task(sql)));
  commitListeners.forEach((listener) => listener(topics));
  return result;
}

export function addCommitListener(listener: (topics: Topic[]) => void): void {
  commitListeners.add(listener);
}
