import { countFreeScansLeft } from '@spinetick/core';

import { readDatabase } from '@/data/database/database';
import type { LiveQuery } from '@/data/database/live-query';
import { selectNumber, type Sql } from '@/data/database/sql';
import { checkPremium } from '@/data/stores/entitlement';

export async function selectFreeScansLeft(sql: Sql): Promise<number> {
  return countFreeScansLeft(
    await selectNumber(sql, 'SELECT freeScansUsed AS value FROM scanUsage'),
  );
}

export function countFreeScan(sql: Sql): Promise<void> {
  return sql.execAsync('UPDATE scanUsage SET freeScansUsed = freeScansUsed + 1');
}

export function queryFreeScansLeft(): LiveQuery<number> {
  return { key: 'freeScansLeft', topics: ['usage'], load: selectFreeScansLeft };
}

/** Resolves with true when the user may scan. With free scans left it does not wait for the store. */
export async function checkScanAccess(): Promise<boolean> {
  const premiumCheck = checkPremium();
  const freeScansLeft = await readDatabase(selectFreeScansLeft);
  if (freeScansLeft > 0) return true;
  return premiumCheck;
}
