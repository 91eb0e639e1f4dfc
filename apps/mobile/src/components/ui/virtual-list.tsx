import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';

export interface VirtualListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  estimatedItemHeight: number;
  /** Scrolls with the items. */
  header?: ReactNode;
  emptyState?: ReactElement;
  maxWidth?: number;
  ref?: Ref<LegendListRef>;
  onViewableItemsChanged?: LegendListProps<Item>['onViewableItemsChanged'];
}

export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  estimatedItemHeight,
  header,
  emptyState,
  maxWidth,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  const columnStyle = [styles.column, { maxWidth }];

  return (
    <LegendList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={columnStyle}>{renderItem(item)}</View>}
      // LegendList renders a mounted item again only when the item or extraData changes.
      extraData={renderItem}
      estimatedItemSize={estimatedItemHeight}
      recycleItems
      maintainVisibleContentPosition={false}
      ListHeaderComponent={
        <View style={[columnStyle, styles.header]}>
          {header}
          {items.length === 0 && emptyState}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
