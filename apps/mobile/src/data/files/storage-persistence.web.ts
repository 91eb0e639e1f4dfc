/** Resolves with false when the browser may evict the library to free disk space. */
export function isStoragePersistent(): Promise<boolean> {
  return navigator.storage.persisted();
}

let persistenceRequest: Promise<boolean> | undefined;

/** Asks once per page load, because Firefox prompts the user on every call. */
export function requestPersistentStorage(): Promise<boolean> {
  persistenceRequest ??= navigator.storage.persist();
  return persistenceRequest;
}
