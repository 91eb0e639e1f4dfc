import type { SortKey } from '@spinetick/core';

export const SORT_NAMES: Record<SortKey, string> = {
  value: 'Value',
  grade: 'Grade',
  issue: 'Issue',
  dateAdded: 'Date added',
};
