import { observable, type ObservablePrimitive } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { MOTION_MS } from '@/constants/theme';
import { closeOverlay, presentOverlay } from '@/lib/overlay';
import { type ReportProgress, TaskCancelledError } from '@/lib/task-progress';

import { Dialog } from './dialog';
import { Spinner } from './icon';
import { ProgressBar } from './progress-bar';

interface ProgressDialogProps {
  title: string;
  percent$: ObservablePrimitive<number>;
}

function ProgressDialog({ title, percent$ }: ProgressDialogProps): ReactNode {
  const percent = useValue(percent$);
  return (
    <Dialog title={title} message={`${percent}% done. Keep Spinetick open.`}>
      <ProgressBar label={title} fraction={percent / 100} />
    </Dialog>
  );
}

/** Shows a dialog that the user cannot dismiss, for a step that cannot be cancelled. */
export function presentBusyDialog(title: string): void {
  presentOverlay(
    <Dialog title={title} dismissLabel={null}>
      <Spinner size="large" />
    </Dialog>,
    () => undefined,
  );
}

/** Runs `task` behind a dialog with progress and Cancel. Resolves with null if it was cancelled. */
export async function runWithProgress<Result>(
  title: string,
  task: (reportProgress: ReportProgress) => Promise<Result>,
): Promise<Result | null> {
  const percent$ = observable(0);
  let isCancelled = false;
  presentOverlay(<ProgressDialog title={title} percent$={percent$} />, () => {
    isCancelled = true;
  });

  try {
    // iOS cannot present a share sheet or a print dialog from a modal that is still appearing.
    await new Promise((resolve) => setTimeout(resolve, MOTION_MS));
    return await task((fraction) => {
      if (isCancelled) throw new TaskCancelledError();
      percent$.set(Math.floor(fraction * 100));
    });
  } catch (error) {
    if (error instanceof TaskCancelledError) return null;
    throw error;
  } finally {
    closeOverlay();
  }
}
