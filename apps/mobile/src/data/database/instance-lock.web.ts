/** After a reload, the previous page can hold the lock for a moment longer. */
const LOCK_TIMEOUT_MS = 2000;

let isLockHeld = false;

/** Resolves with false when another tab has the database open. The lock lasts until unload. */
export async function acquireInstanceLock(): Promise<boolean> {
  if (isLockHeld) return true;
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      .request('spinetick-database', { signal }, () => {
        isLockHeld = true;
        resolve(true);
        return new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}
