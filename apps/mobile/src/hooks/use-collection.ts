import type { Collection } from '@spinetick/core';

import { queryCollections } from '@/data/collections/collection-repository';

import { useLiveQuery } from './use-live-query';

/** Returns undefined while loading, and null when no collection has `collectionId`. */
export function useCollection(collectionId: string | undefined): Collection | null | undefined {
  const collections = useLiveQuery(queryCollections());
  return collections && (collections.find(({ id }) => id === collectionId) ?? null);
}
