import { observable, ObservableHint, type OpaqueObject } from '@legendapp/state';
import { getUserMessage, UserFacingError } from '@spinetick/core';

import { announceText } from './announce';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

const TOAST_DURATION_MS = 6000;

export const toast$ = observable<OpaqueObject<Toast> | null>(null);

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  toast$.set(null);
}

export function postToast(message: string, action?: Toast['action']): void {
  toast$.set(ObservableHint.opaque({ message, action }));
  announceText(message);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, TOAST_DURATION_MS);
}

/** Runs a user's action and shows a toast if it throws or rejects. */
export async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (!(error instanceof UserFacingError)) console.error(error);
    postToast(getUserMessage(error, 'That didn’t work. Check your free storage and try again.'));
  }
}
