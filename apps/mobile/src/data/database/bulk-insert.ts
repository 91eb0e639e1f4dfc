import type { Sql, SqlParameter } from './sql';

/** A SQL table expression whose `value` column holds one JSON object per row. */
export interface JsonRows {
  source: string;
  parameters: SqlParameter[];
}

export interface Table {
  name: string;
  columns: readonly string[];
}

export function toJsonRows(rows: object[]): JsonRows {
  return { source: 'json_each(?)', parameters: [JSON.stringify(rows)] };
}

/** Inserts `rows` with one statement and returns the number of rows written. */
export async function insertRows(
  sql: Sql,
  table: Table,
  rows: JsonRows,
  onConflict: 'skip' | 'update',
): Promise<number> {
  const values = table.columns.map((column) => `value ->> '${column}'`);
  const assignments = table.columns.map((column) => `${column} = excluded.${column}`);
  const conflictAction = onConflict === 'skip' ? 'NOTHING' : `UPDATE SET ${assignments.join()}`;

  // SQLite's parser needs a WHERE clause between SELECT and ON CONFLICT.
  const { changes } = await sql.runAsync(
    `INSERT INTO ${table.name} (${table.columns.join()})
     SELECT ${values.join()} FROM ${rows.source} WHERE true
     ON CONFLICT DO ${conflictAction}`,
    rows.parameters,
  );
  return changes;
}
