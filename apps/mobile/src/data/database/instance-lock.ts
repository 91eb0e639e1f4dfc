/** A phone runs one instance of an app, so the lock is always free. */
export async function acquireInstanceLock(): Promise<boolean> {
  return true;
}
