import { ERA_NAMES, ERAS } from '@spinetick/core';
import type { ReactNode } from 'react';

import { Chip, ChipScroller } from '@/components/ui/chip';
import type { ComicFilter } from '@/data/library/comic-filter';

interface FilterChipsProps {
  filter: ComicFilter;
  onChange: (filter: ComicFilter) => void;
}

export function isFilterActive(filter: ComicFilter): boolean {
  return Boolean(filter.era || filter.isKey || filter.needsReview);
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  return (
    <ChipScroller>
      <Chip
        role="checkbox"
        label="All"
        isChecked={!isFilterActive(filter)}
        onPress={() => onChange({})}
      />
      {ERAS.map((era) => (
        <Chip
          key={era}
          role="checkbox"
          label={ERA_NAMES[era]}
          isChecked={filter.era === era}
          onPress={() => onChange({ ...filter, era: filter.era === era ? undefined : era })}
        />
      ))}
      <Chip
        role="checkbox"
        label="Keys"
        isChecked={filter.isKey === true}
        onPress={() => onChange({ ...filter, isKey: !filter.isKey })}
      />
      <Chip
        role="checkbox"
        label="Needs a look"
        isChecked={filter.needsReview === true}
        onPress={() => onChange({ ...filter, needsReview: !filter.needsReview })}
      />
    </ChipScroller>
  );
}
