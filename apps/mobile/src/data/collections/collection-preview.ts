import type { Stats } from '@spinetick/core';

import type { LiveQuery } from '@/data/database/live-query';
import { selectStats } from '@/data/library/comic-stats';
import {
  type ComicSummary,
  getFilterTopics,
  selectSummaries,
} from '@/data/library/comic-summaries';

export interface CollectionPreview {
  stats: Stats;
  /** The most valuable comics, for the cover stack. */
  topComics: ComicSummary[];
}

const COVER_STACK_SIZE = 3;

export function queryCollectionPreview(
  collectionId: string,
  displayCurrency: string,
): LiveQuery<CollectionPreview> {
  const filter = { collectionId };
  return {
    key: `collectionPreview:${collectionId}:${displayCurrency}`,
    topics: getFilterTopics(filter),
    load: async (sql) => ({
      stats: await selectStats(sql, filter, displayCurrency),
      topComics: await selectSummaries(
        sql,
        { filter, sortKey: 'value', displayCurrency },
        { limit: COVER_STACK_SIZE },
      ),
    }),
  };
}
