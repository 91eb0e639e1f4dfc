import { formatCount } from '@spinetick/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { ComicCard } from '@/components/library/comic-card';
import { ComicGrid } from '@/components/library/comic-grid';
import { SearchOutcomeNote } from '@/components/library/search-outcome-note';
import { SelectAllButton } from '@/components/library/select-all-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen, ScreenFooter } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { MAX_SHEET_WIDTH } from '@/constants/layout';
import { addToCollection } from '@/data/collections/memberships';
import { useComicSearch } from '@/hooks/use-comic-search';
import { useSelection } from '@/hooks/use-selection';
import { useGridColumnCount } from '@/hooks/use-window-layout';
import { navigateBack } from '@/lib/navigation';

import type { CollectionProps } from './collection-loader';

export function AddComicsScreen({ collection }: CollectionProps): ReactNode {
  const search = useComicSearch({ excludedCollectionId: collection.id }, 'dateAdded');
  const selection = useSelection();
  const columnCount = useGridColumnCount();
  const { selectedIds, toggleId } = selection;

  async function addSelectedComics(): Promise<void> {
    await addToCollection(collection.id, [...selectedIds]);
    navigateBack();
  }

  return (
    <Screen title="Add comics">
      <Header title={`Add to ${collection.name}`} exitLabel="Cancel">
        {search.list && (
          <SelectAllButton filter={search.list.selection.filter} selection={selection} />
        )}
      </Header>
      <ComicGrid
        list={search.list}
        columnCount={columnCount}
        renderComic={(comic) => (
          <ComicCard
            comic={comic}
            isSelected={selectedIds.has(comic.id)}
            onPress={() => toggleId(comic.id)}
          />
        )}
        header={
          <>
            <SearchInput query={search.query} onChange={search.setQuery} />
            <SearchOutcomeNote search={search} />
          </>
        }
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No comics to add"
            message={
              search.query === ''
                ? 'Your library has no comics outside this collection.'
                : 'Nothing outside this collection matches your search.'
            }
          />
        }
      />
      <ScreenFooter maxWidth={MAX_SHEET_WIDTH}>
        <Button
          label={
            selectedIds.size === 0
              ? 'Pick comics to add'
              : `Add ${formatCount(selectedIds.size, 'comic')}`
          }
          disabled={selectedIds.size === 0}
          onPress={addSelectedComics}
        />
      </ScreenFooter>
    </Screen>
  );
}
