import type { SortKey } from '@spinetick/core';
import { useState } from 'react';

import type { ComicFilter } from '@/data/library/comic-filter';
import type { ComicList } from '@/data/library/comic-list';

import { useComicList } from './use-comic-list';

export interface ComicSearch {
  list: ComicList | undefined;
  query: string;
  setQuery: (query: string) => void;
  /** Widens a publisher search to every match, until the query changes. */
  showOtherMatches: () => void;
}

export function useComicSearch(filter: ComicFilter, sortKey: SortKey): ComicSearch {
  const [search, setSearch] = useState({ query: '', includesOtherMatches: false });
  return {
    list: useComicList({ filter, sortKey, ...search }),
    query: search.query,
    setQuery: (query) => setSearch({ query, includesOtherMatches: false }),
    showOtherMatches: () => setSearch({ ...search, includesOtherMatches: true }),
  };
}
