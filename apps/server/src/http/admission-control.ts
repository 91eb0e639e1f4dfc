import type { ServerResponse } from 'node:http';

import { ApiError } from '../api-error';

/** Bounds memory use by limiting how many requests may hold a body at once. */
export interface AdmissionControl {
  /** Counts a request until `response` closes, or throws `server_busy` at capacity. */
  admitRequest(response: ServerResponse): void;
  /** Throws `shutting_down` once `drainRequests` has been called. */
  throwIfDraining(): void;
  /** Refuses new requests, and resolves when every admitted request has ended. */
  drainRequests(): Promise<void>;
}

export function createAdmissionControl(capacity: number): AdmissionControl {
  const openRequests = new Map<ServerResponse, Promise<void>>();
  let isDraining = false;

  function throwIfDraining(): void {
    if (isDraining) throw new ApiError('shutting_down');
  }

  return {
    throwIfDraining,

    admitRequest(response) {
      throwIfDraining();
      if (openRequests.size >= capacity) {
        throw new ApiError('server_busy', { diagnostic: `${capacity} requests are in progress` });
      }
      openRequests.set(response, new Promise((resolve) => response.once('close', resolve)));
      response.once('close', () => openRequests.delete(response));
    },

    async drainRequests() {
      isDraining = true;
      await Promise.all(openRequests.values());
    },
  };
}
