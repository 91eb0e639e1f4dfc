import { useValue } from '@legendapp/state/react';
import type { Collection } from '@spinetick/core';
import { useIsFocused } from 'expo-router';

import { type ComicList, type ComicListRequest, queryComicList } from '@/data/library/comic-list';
import { type ComicSummary, PAGE_SIZE, querySummaryPage } from '@/data/library/comic-summaries';
import { settings$ } from '@/data/stores/settings';

import { useLiveQuery, useRetainedLiveQuery } from './use-live-query';

export function useComicList(
  request: Omit<ComicListRequest, 'displayCurrency'>,
): ComicList | undefined {
  const displayCurrency = useValue(settings$.currency);
  // A hidden screen keeps its last list, and reloads once when it is shown again.
  const isFocused = useIsFocused();
  return useRetainedLiveQuery(isFocused ? queryComicList({ ...request, displayCurrency }) : null);
}

/** A collection's card and its screen share this query, so the screen opens with data. */
export function useCollectionList({ id, sortKey }: Collection): ComicList | undefined {
  return useComicList({ filter: { collectionId: id }, sortKey });
}

/** Returns the comic at `index`. A page stays in memory only while one of its cells is mounted. */
export function useComicAtIndex(
  list: ComicList | undefined,
  index: number,
): ComicSummary | undefined {
  const pageIndex = Math.floor(index / PAGE_SIZE);
  const laterPage = useLiveQuery(
    list && pageIndex > 0 ? querySummaryPage(list.selection, pageIndex) : null,
  );
  const page = pageIndex === 0 ? list?.firstPage : laterPage;
  return page?.[index % PAGE_SIZE];
}
