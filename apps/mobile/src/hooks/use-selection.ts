import { useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  replaceIds: (ids: string[]) => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function toggleId(id: string): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (currentIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }

  return { selectedIds, toggleId, replaceIds: (ids) => setSelectedIds(new Set(ids)) };
}
