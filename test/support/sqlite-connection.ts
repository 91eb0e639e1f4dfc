import Database from 'better-sqlite3';

import type { Sql } from '@/data/database/sql';

/** Opens real SQLite behind the interface that the app uses of expo-sqlite. */
export function openSqliteConnection(path = ':memory:'): Sql & { database: Database.Database } {
  const database = new Database(path);
  return {
    database,
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => database.prepare(source).run(parameters),
    getAllAsync: async (source, parameters) => database.prepare(source).all(parameters) as never,
    getFirstAsync: async (source, parameters) =>
      (database.prepare(source).get(parameters) ?? null) as never,
  };
}
