import { formatCount } from '@spinetick/core';
import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import { Platform } from 'react-native';

import { confirmAction, Dialog, presentMessage } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { presentBusyDialog, runWithProgress } from '@/components/ui/progress-dialog';
import { pickInputFile } from '@/data/files/user-files';
import { recordExportEvent } from '@/data/stores/export-history';
import { exportLibrary } from '@/data/transfer/export-library';
import { InvalidExportError, NewerExportError } from '@/data/transfer/import-errors';
import { importLibrary, type ImportMode, type ImportResult } from '@/data/transfer/import-library';
import type { ImportSummary } from '@/data/transfer/import-staging';
import { presentOverlay } from '@/lib/overlay';
import { TaskCancelledError } from '@/lib/task-progress';

export async function startExport(): Promise<void> {
  const wasCancelled = (await runWithProgress('Exporting your library', exportLibrary)) === null;
  if (wasCancelled) return;
  if (Platform.OS === 'web') return recordExportEvent('exportedAt');

  // The share sheet does not report whether the user saved the file or dismissed it.
  confirmAction(
    'Did you save the file?',
    'It is a backup only once it is saved or sent somewhere.',
    { label: 'I saved it', onPress: () => recordExportEvent('exportedAt') },
  );
}

function describeSummary(summary: ImportSummary): string {
  const counts = [
    formatCount(summary.comicCount, 'comic'),
    formatCount(summary.photoCount, 'photo'),
    formatCount(summary.collectionCount, 'collection'),
  ];
  return `It holds ${counts.join(', ')} and ${formatCount(summary.messageCount, 'chat message')}.`;
}

function describeResult(result: ImportResult): string {
  const added = `Added ${formatCount(result.addedComicCount, 'comic')} and ${formatCount(result.addedCollectionCount, 'collection')}.`;
  if (result.skippedComicCount === 0) return added;
  return `${added} Skipped ${formatCount(result.skippedComicCount, 'comic')} that you already have.`;
}

function chooseMode(summary: ImportSummary): Promise<ImportMode> {
  return new Promise((resolve, reject) => {
    function selectMode(mode: ImportMode): void {
      presentBusyDialog('Importing…');
      resolve(mode);
    }

    function cancelImport(): void {
      presentBusyDialog('Cancelling…');
      reject(new TaskCancelledError());
    }

    presentOverlay(
      <Dialog title="Import this library?" message={describeSummary(summary)}>
        <ListRow
          icon={Merge}
          label="Merge"
          detail="Keep what is here and add what is new"
          onPress={() => selectMode('merge')}
        />
        <ListRow
          icon={Replace}
          label="Replace"
          detail="Delete the library on this device and use the file’s"
          isDestructive
          onPress={() => selectMode('replace')}
        />
      </Dialog>,
      cancelImport,
    );
  });
}

function presentImportError(error: unknown): void {
  if (error instanceof InvalidExportError) {
    presentMessage("This file isn't a library export", `${error.message} Nothing was changed.`);
  } else if (error instanceof NewerExportError) {
    presentMessage('Update Spinetick', `${error.message} Nothing was changed.`);
  } else {
    presentMessage('The import didn’t finish', 'Storage may be full. Your library is as it was.');
  }
}

export async function startImport(): Promise<void> {
  const file = await pickInputFile();
  if (!file) return;
  try {
    const result = await runWithProgress('Checking the file', (reportProgress) =>
      importLibrary(file, { reportProgress, chooseMode }),
    );
    if (result) presentMessage('Import finished', describeResult(result));
  } catch (error) {
    presentImportError(error);
  }
}
