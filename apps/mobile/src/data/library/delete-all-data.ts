import { writeDatabase } from '@/data/database/database';
import type { Sql } from '@/data/database/sql';
import { clearTemporaryFiles } from '@/data/files/temporary-files';
import { withCleanupMarker } from '@/data/photos/cleanup-markers';
import { deleteUnreferencedPhotos } from '@/data/photos/photo-store';
import { cancelScanIntake } from '@/data/scans/scan-intake';

/** Deletes every comic and collection. Foreign keys cascade to the remaining library tables. */
export function deleteLibraryRows(sql: Sql): Promise<void> {
  return sql.execAsync('DELETE FROM collections; DELETE FROM comics; DELETE FROM rejectedScans;');
}

/**
 * Deletes the library and the usage counters; settings and the entitlement stay. The rows go in one
 * transaction. If the app is killed after it, the next launch removes the remaining files.
 */
export async function deleteAllData(): Promise<void> {
  await cancelScanIntake();
  await withCleanupMarker(async () => {
    await writeDatabase(['all'], async (sql) => {
      await deleteLibraryRows(sql);
      await sql.execAsync('DELETE FROM stagedRows; UPDATE scanUsage SET freeScansUsed = 0;');
    });
    await deleteUnreferencedPhotos();
  });
  await clearTemporaryFiles();
}
