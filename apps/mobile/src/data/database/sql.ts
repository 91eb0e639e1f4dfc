export type SqlParameter = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlParameter[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlParameter[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, parameters: SqlParameter[]): Promise<Row | null>;
}

/** Runs a query that selects one column named `value`, and returns that column. */
export async function selectValues<Value>(
  sql: Sql,
  source: string,
  parameters: SqlParameter[] = [],
): Promise<Value[]> {
  const rows = await sql.getAllAsync<{ value: Value }>(source, parameters);
  return rows.map((row) => row.value);
}

/** Runs a query that selects one number named `value`. No row counts as 0. */
export async function selectNumber(
  sql: Sql,
  source: string,
  parameters: SqlParameter[] = [],
): Promise<number> {
  const [value] = await selectValues<number>(sql, source, parameters);
  return value ?? 0;
}
