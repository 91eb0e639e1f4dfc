import { SORT_KEYS, type SortKey } from '@spinetick/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/shell/tab-header';
import { IconButton } from '@/components/ui/icon-button';
import { presentMenu } from '@/components/ui/sheet';
import { SPACE } from '@/constants/theme';

import { SORT_NAMES } from './sort-names';

interface LibraryBarProps {
  /** The search input, on a window that is wide enough to hold it in the bar. */
  searchInput: ReactNode;
  sortKey: SortKey;
  onSort: (sortKey: SortKey) => void;
  onStartSelecting: () => void;
}

export function LibraryBar({
  searchInput,
  sortKey,
  onSort,
  onStartSelecting,
}: LibraryBarProps): ReactNode {
  function presentSortMenu(): void {
    presentMenu(
      'Sort by',
      SORT_KEYS.map((key) => ({
        role: 'radio',
        label: SORT_NAMES[key],
        checked: key === sortKey,
        onPress: () => onSort(key),
      })),
    );
  }

  return (
    <TabHeader title="Library">
      {searchInput && <View style={styles.search}>{searchInput}</View>}
      <IconButton label="Sort" icon={ArrowUpDown} onPress={presentSortMenu} />
      <IconButton label="Select" icon={CircleCheck} onPress={onStartSelecting} />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  search: { width: 340, marginRight: SPACE.sm },
});
