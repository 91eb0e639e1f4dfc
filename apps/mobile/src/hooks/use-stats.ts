import { useValue } from '@legendapp/state/react';
import type { Stats } from '@spinetick/core';

import type { ComicFilter } from '@/data/library/comic-filter';
import { queryStats } from '@/data/library/comic-stats';
import { settings$ } from '@/data/stores/settings';

import { useLiveQuery } from './use-live-query';

/** Returns the stats of the comics that match `filter`, in the display currency. */
export function useStats(filter: ComicFilter): Stats | undefined {
  return useLiveQuery(queryStats(filter, useValue(settings$.currency)));
}
