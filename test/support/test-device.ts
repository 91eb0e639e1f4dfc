import { randomUUID } from 'node:crypto';

import { onTestFinished, vi } from 'vitest';

import { buildExport, type LibraryContent } from './library-builder';
import { openSqliteConnection } from './sqlite-connection';

// Runs the app's data layer under Node: real SQLite, with in-memory files and a scripted backend.

export const JPEG_BASE64 = '/9j/4AAQ';

/** What survives a restart of the app. */
export function createStorage(databasePath?: string) {
  return {
    sql: openSqliteConnection(databasePath),
    /** Base64 contents by path. */
    files: new Map<string, string>(),
    keyValues: new Map<string, string>(),
    /** Runs before each file or SQL write. It can throw (a full disk) or never resolve (a kill). */
    interceptWrite: async (): Promise<void> => undefined,
  };
}

export function countPhotos(storage: Storage): number {
  return [...storage.files.keys()].filter((path) => path.startsWith('photos/')).length;
}

export type Storage = ReturnType<typeof createStorage>;

function replacePlatformModules(storage: Storage, sharedFiles: string[], isOnline: boolean) {
  const { files, keyValues, sql } = storage;

  function withInterception(write) {
    return async (...writeArguments) => {
      await storage.interceptWrite();
      return write(...writeArguments);
    };
  }
  const writeFile = withInterception((path, base64) => void files.set(path, base64));

  vi.doMock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));
  vi.doMock('expo-crypto', () => ({ randomUUID }));
  vi.doMock('expo-sqlite', () => ({
    openDatabaseAsync: async () => ({
      ...sql,
      execAsync: withInterception(sql.execAsync),
      runAsync: withInterception(sql.runAsync),
    }),
  }));
  vi.doMock('expo-network', () => ({
    addNetworkStateListener: vi.fn(),
    getNetworkStateAsync: async () => ({ isConnected: isOnline }),
  }));
  vi.doMock('@react-native-async-storage/async-storage', () => ({
    default: {
      getItem: async (key) => keyValues.get(key) ?? null,
      setItem: async (key, value) => void keyValues.set(key, value),
    },
  }));
  vi.doMock('@/data/files/document-files', () => ({
    writeDocumentBase64: writeFile,
    readDocumentBase64: async (path) => files.get(path) ?? null,
    acquireDocumentUri: async (path) => (files.has(path) ? path : null),
    releaseDocumentUri: vi.fn(),
    deleteDocument: withInterception((path) => void files.delete(path)),
    listDocuments: async (directoryName) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directoryName}/`))
        .map((path) => path.split('/')[1]),
  }));
  vi.doMock('@/data/files/temporary-files', () => ({
    deleteTemporaryFile: vi.fn(),
    clearTemporaryFiles: vi.fn(),
  }));
  vi.doMock('@/data/files/user-files', () => ({
    async createOutputFile() {
      const chunks = [];
      return {
        write: async (text) => void chunks.push(text),
        share: async () => void sharedFiles.push(chunks.join('')),
        discard: vi.fn(),
      };
    },
  }));
  vi.doMock('@/data/photos/image-rendering', () => ({
    renderDraft: (_draft, outputPath) => writeFile(outputPath, JPEG_BASE64),
    renderRotated: (_uri, _rotation, outputPath) => writeFile(outputPath, JPEG_BASE64),
  }));
}

/** Imports a new instance of each module, as a restart of the app does. */
async function importDataLayer() {
  vi.resetModules();
  return {
    ...(await import('@/data/startup')),
    ...(await import('@/data/services')),
    ...(await import('@/data/chat/chat-repository')),
    ...(await import('@/data/chat/send-question')),
    ...(await import('@/data/collections/collection-repository')),
    ...(await import('@/data/collections/memberships')),
    ...(await import('@/data/comics/comic-repository')),
    ...(await import('@/data/database/database')),
    ...(await import('@/data/database/live-query')),
    ...(await import('@/data/library/breakdown')),
    ...(await import('@/data/library/comic-list')),
    ...(await import('@/data/library/comic-stats')),
    ...(await import('@/data/library/delete-all-data')),
    ...(await import('@/data/photos/photo-draft')),
    ...(await import('@/data/scans/rejected-scans')),
    ...(await import('@/data/scans/retry-scans')),
    ...(await import('@/data/scans/scan-intake')),
    ...(await import('@/data/scans/scan-queue')),
    ...(await import('@/data/scans/scan-usage')),
    ...(await import('@/data/stores/entitlement')),
    ...(await import('@/data/stores/network')),
    ...(await import('@/data/transfer/export-library')),
    ...(await import('@/data/transfer/import-errors')),
    ...(await import('@/data/transfer/import-library')),
  };
}

/** Small chunks make tokens and multi-byte characters span chunk boundaries. */
export function createInputFile(content: object | string, chunkByteCount = 257) {
  const bytes = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  let chunkIndex = -1;
  return {
    byteCount: bytes.length,
    async readChunk() {
      chunkIndex += 1;
      return bytes.subarray(chunkIndex * chunkByteCount, (chunkIndex + 1) * chunkByteCount);
    },
    close: vi.fn(),
  };
}

/** Resolves once all work that needs no timer and no backend response has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the app. Pass the `storage` of an earlier launch to restart after a kill. */
export async function launchApp({
  storage = createStorage(),
  isOnline = true,
  hasPremium = false,
} = {}) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => void vi.useRealTimers());

  // SQLite rolls back the transaction of a killed process when the database is next opened.
  if (storage.sql.database.inTransaction) storage.sql.database.exec('ROLLBACK');
  storage.interceptWrite = async () => undefined;

  const sharedFiles: string[] = [];
  replacePlatformModules(storage, sharedFiles, isOnline);
  const dataLayer = await importDataLayer();

  /** Backend requests in the order they were sent. Each waits until the test settles it. */
  const requests = [];
  const recordRequest = (payload) =>
    new Promise((resolve, reject) => requests.push({ payload, resolve, reject }));
  dataLayer.registerServices({
    backend: { analyze: recordRequest, chat: recordRequest },
    billing: null,
  });

  if (hasPremium) {
    await dataLayer.saveEntitlement({
      plan: 'yearly',
      activeUntil: '2999-01-01T00:00:00Z',
      customerRef: 'test',
    });
  }
  await dataLayer.openLibrary();
  await flushPromises();

  function importFile(content, mode = 'replace') {
    return dataLayer.importLibrary(createInputFile(content), {
      reportProgress: vi.fn(),
      chooseMode: async () => mode,
    });
  }

  return {
    ...dataLayer,
    storage,
    requests,
    sharedFiles,
    importFile,
    seedLibrary: (content: LibraryContent) => importFile(buildExport(content)),
    runQuery: (query) => dataLayer.readDatabase(query.load),
    selectColumn: (source: string) => storage.sql.database.prepare(source).pluck().all(),

    async exportFile() {
      await dataLayer.exportLibrary(vi.fn());
      return JSON.parse(sharedFiles.at(-1));
    },

    /** Resolves with the ids of the new pending comics. */
    async captureScans(scanCount: number) {
      const draft = dataLayer.createPhotoDraft({
        uri: 'file:///camera.jpg',
        width: 30,
        height: 40,
      });
      const comicIds = [];
      for (let shotNumber = 1; shotNumber <= scanCount; shotNumber += 1) {
        vi.advanceTimersByTime(1);
        comicIds.push(await dataLayer.enqueueScan(draft, { shotNumber }));
      }
      await flushPromises();
      return comicIds;
    },

    /** Resolves the request at `requestIndex` with `outcome`, or rejects it with an `Error`. */
    async settleRequest(requestIndex: number, outcome: unknown) {
      requests[requestIndex][outcome instanceof Error ? 'reject' : 'resolve'](outcome);
      await flushPromises();
    },

    /** The class must come from the same module instance as the data layer's. */
    BackendError: (await import('@spinetick/core')).BackendError,
  };
}
