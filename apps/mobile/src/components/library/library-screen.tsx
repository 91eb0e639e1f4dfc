import type { LegendListRef } from '@legendapp/list/react-native';
import type { SortKey } from '@spinetick/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useRef, useState } from 'react';

import { RejectedScansNotice } from '@/components/scan/rejected-scans-notice';
import { ScanProgress } from '@/components/scan/scan-progress';
import { UnsavedScansNotice } from '@/components/scan/unsaved-scans-notice';
import { TabHeader } from '@/components/shell/tab-header';
import { StatsPanel } from '@/components/stats/stats-panel';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { queryHasComics } from '@/data/comics/comic-repository';
import type { ComicFilter } from '@/data/library/comic-filter';
import type { ComicSummary } from '@/data/library/comic-summaries';
import { useComicSearch } from '@/hooks/use-comic-search';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useSelection } from '@/hooks/use-selection';
import { useGridColumnCount, useNavigationKind } from '@/hooks/use-window-layout';
import { openComic } from '@/lib/navigation';

import { ComicCard } from './comic-card';
import { ComicGrid } from './comic-grid';
import { EmptyLibrary } from './empty-library';
import { ExportReminder } from './export-reminder';
import { FilterChips, isFilterActive } from './filter-chips';
import { LibraryBar } from './library-bar';
import { SearchOutcomeNote } from './search-outcome-note';
import { SelectionBar } from './selection-bar';

function LibraryBrowser(): ReactNode {
  const gridRef = useRef<LegendListRef>(null);
  const [filter, setFilter] = useState<ComicFilter>({});
  const [sortKey, setSortKey] = useState<SortKey>('dateAdded');
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useSelection();
  const search = useComicSearch(filter, sortKey);
  const columnCount = useGridColumnCount();
  const isSearchInBar = useNavigationKind() !== 'bar' && !isSelecting;
  const { list } = search;
  const isNarrowed = isFilterActive(filter) || search.query.trim() !== '';

  function scrollToTop(): void {
    void gridRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function changeSortKey(newSortKey: SortKey): void {
    scrollToTop();
    setSortKey(newSortKey);
  }

  function changeQuery(query: string): void {
    // An input that scrolls with the grid is near the top already.
    if (isSearchInBar) scrollToTop();
    search.setQuery(query);
  }

  function clearFilters(): void {
    setFilter({});
    search.setQuery('');
  }

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.replaceIds([]);
  }

  function renderComic(comic: ComicSummary): ReactNode {
    function toggleComic(): void {
      setIsSelecting(true);
      selection.toggleId(comic.id);
    }
    return (
      <ComicCard
        comic={comic}
        isSelected={isSelecting ? selection.selectedIds.has(comic.id) : undefined}
        onPress={isSelecting ? toggleComic : () => openComic(comic.id)}
        onLongPress={toggleComic}
      />
    );
  }

  const searchInput = <SearchInput query={search.query} onChange={changeQuery} />;

  return (
    <>
      {isSelecting && list ? (
        <SelectionBar filter={list.selection.filter} selection={selection} onExit={stopSelecting} />
      ) : (
        <LibraryBar
          searchInput={isSearchInBar && searchInput}
          sortKey={sortKey}
          onSort={changeSortKey}
          onStartSelecting={() => setIsSelecting(true)}
        />
      )}
      <ComicGrid
        ref={gridRef}
        list={list}
        columnCount={columnCount}
        renderComic={renderComic}
        header={
          <>
            <StatsPanel list={list} title={isNarrowed ? 'Listed comics' : 'Library'} />
            {list && list.stats.comicCount - list.stats.doneCount > 1 && (
              <ScanProgress list={list} />
            )}
            <UnsavedScansNotice />
            <RejectedScansNotice />

            {!isSearchInBar && searchInput}
            <FilterChips filter={filter} onChange={setFilter} />
            <SearchOutcomeNote search={search} />
          </>
        }
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No comics match"
            message="Try fewer words, or look in every era."
            actions={[{ label: 'Show all comics', tone: 'neutral', onPress: clearFilters }]}
          />
        }
      />
      <ExportReminder />
    </>
  );
}

export function LibraryScreen(): ReactNode {
  const hasComics = useLiveQuery(queryHasComics());
  return (
    <Screen title="Library">
      {hasComics ? <LibraryBrowser /> : <TabHeader title="Library" />}
      {hasComics === false && (
        <ScreenBody>
          <UnsavedScansNotice />
          <RejectedScansNotice />
          <EmptyLibrary />
        </ScreenBody>
      )}
    </Screen>
  );
}
