export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled by the user.');
  }
}

/**
 * Reports a task's progress as a `fraction` from 0 to 1. Every call is also a cancellation point:
 * it throws `TaskCancelledError` once the user has cancelled.
 */
export type ReportProgress = (fraction: number) => void;
