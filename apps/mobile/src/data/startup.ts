import { observable } from '@legendapp/state';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { connectDatabase, NewerDatabaseError, writeDatabase } from './database/database';
import { acquireInstanceLock } from './database/instance-lock';
import { clearTemporaryFiles } from './files/temporary-files';
import { runPendingCleanup } from './photos/cleanup-markers';
import { deleteUnreferencedPhotos } from './photos/photo-store';
import { startScanQueue } from './scans/scan-queue';
import { checkPremium, loadEntitlement } from './stores/entitlement';
import { loadExportHistory } from './stores/export-history';
import { watchNetwork } from './stores/network';
import { loadSettings } from './stores/settings';
import { clearStagedRows } from './transfer/import-staging';

export type StartupFailure = 'openElsewhere' | 'newerDatabase' | 'unreadableDatabase';

export const startupStatus$ = observable<'starting' | 'ready' | StartupFailure>('starting');

/** Resets the rows of the work that was in progress when the app last stopped. */
function recoverInterruptedWork(): Promise<void> {
  return writeDatabase([], (sql) =>
    sql.execAsync(`
      UPDATE comics SET status = 'pending' WHERE status = 'analyzing';
      UPDATE chatMessages SET state = 'failed' WHERE state = 'sending';`),
  );
}

/** Starts the work that the first screen does not wait for. */
async function startBackgroundWork(): Promise<void> {
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void checkPremium();
  });
  runPendingCleanup(deleteUnreferencedPhotos).catch(console.error);
  await Promise.allSettled([watchNetwork(), checkPremium(), clearTemporaryFiles()]);
  startScanQueue();
}

/** Opens the stores and the database, and reports the outcome in `startupStatus$`. */
export async function openLibrary(): Promise<void> {
  startupStatus$.set('starting');
  try {
    // A store that fails to load keeps its defaults.
    await Promise.allSettled([loadSettings(), loadEntitlement(), loadExportHistory()]);
    if (!(await acquireInstanceLock())) {
      startupStatus$.set('openElsewhere');
      return;
    }
    await connectDatabase(await openDatabaseAsync('spinetick.db'));
    await recoverInterruptedWork();
  } catch (error) {
    console.error(error);
    startupStatus$.set(
      error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase',
    );
    return;
  }
  // A killed import may have filled the disk. The library must open then, to delete its photos.
  await clearStagedRows().catch(console.error);
  startupStatus$.set('ready');
  await startBackgroundWork();
}
