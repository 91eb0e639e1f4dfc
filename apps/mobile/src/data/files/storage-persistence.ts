/** A phone never evicts an app's document directory. */
export async function isStoragePersistent(): Promise<boolean> {
  return true;
}

export async function requestPersistentStorage(): Promise<boolean> {
  return true;
}
