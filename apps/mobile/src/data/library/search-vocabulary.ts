import { selectNumber, selectValues, type Sql } from '@/data/database/sql';

let cache = { changeCount: -1, words: [] as string[] };

/** Selects the distinct folded words of every name in the library. They are cached until a write. */
export async function selectVocabulary(sql: Sql): Promise<string[]> {
  const changeCount = await selectNumber(sql, 'SELECT total_changes() AS value');
  if (changeCount !== cache.changeCount) {
    const [text] = await selectValues<string | null>(
      sql,
      "SELECT group_concat(nameWords, ' ') AS value FROM comics",
    );
    cache = { changeCount, words: [...new Set(text?.split(' '))] };
  }
  return cache.words;
}
