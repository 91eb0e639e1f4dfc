import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { encodePgm } from './grey-image';
import { searchBarcode } from './search-barcode';
import type { DecodedSymbol } from './select-barcode';

export interface BarcodeReader {
  /**
   * Resolves with the twelve UPC digits, plus the add-on's if it is legible. Resolves with null if
   * there is no reliable read or the reader is at capacity. Rejects after `signal` aborts.
   */
  readBarcode(jpeg: Buffer, signal: AbortSignal): Promise<string | null>;
  close(): Promise<void>;
}

/** A photo has at most one task in the pool at a time, so this bounds the pool's queue too. */
export const MAX_PENDING_PHOTOS = 16;

const MAX_THREAD_COUNT = 4;

export function createBarcodeReader(): BarcodeReader {
  const pool = new Piscina<Uint8Array, DecodedSymbol[]>({
    filename: new URL('./barcode-worker.js', import.meta.url).href,
    name: 'decodeSymbols',
    minThreads: 1,
    maxThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
    idleTimeout: 60_000,
    // The worker is plain JavaScript and needs none of the parent's loaders.
    execArgv: [],
  });
  let pendingCount = 0;

  return {
    async readBarcode(jpeg, signal) {
      if (pendingCount >= MAX_PENDING_PHOTOS) return null;
      pendingCount += 1;
      try {
        return await searchBarcode(jpeg, (image) => {
          // Piscina aborts a task by terminating its thread, which costs more than one pass does.
          signal.throwIfAborted();
          return pool.run(encodePgm(image));
        });
      } finally {
        pendingCount -= 1;
      }
    },
    close: () => pool.close(),
  };
}
