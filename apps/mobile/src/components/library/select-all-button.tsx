import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { ComicFilter } from '@/data/library/comic-filter';
import { queryComicIds } from '@/data/library/comic-summaries';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { Selection } from '@/hooks/use-selection';

interface SelectAllButtonProps {
  /** Selects the comics that are listed. */
  filter: ComicFilter;
  selection: Selection;
}

export function SelectAllButton({ filter, selection }: SelectAllButtonProps): ReactNode {
  const listedIds = useLiveQuery(queryComicIds(filter)) ?? [];
  const { selectedIds, replaceIds } = selection;
  const areAllSelected = listedIds.length > 0 && listedIds.every((id) => selectedIds.has(id));

  return (
    <Button
      label={areAllSelected ? 'Select none' : 'Select all'}
      tone="link"
      size="small"
      disabled={listedIds.length === 0}
      onPress={() => replaceIds(areAllSelected ? [] : [...selectedIds, ...listedIds])}
    />
  );
}
