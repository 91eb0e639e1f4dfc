import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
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
  /** The item to show first. Changes after mounting are ignored. */
  initialIndex?: number;
  onViewableItemsChanged?: LegendListProps<Item>['onViewableItemsChanged'];
}

// On the web, LegendList would pass these props on to a DOM element.
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

/**
 * Ignores new `children` while `isFrozen`. A list must not update on a hidden screen, where LegendList
 * can measure every row as 0 high and then mount all of them.
 */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  estimatedItemHeight,
  header,
  emptyState,
  maxWidth,
  initialIndex = 0,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const isFocused = useIsFocused();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  // Index 0 would scroll the header out of view.
  const [initialScrollIndex] = useState(initialIndex > 0 ? initialIndex : undefined);
  const columnStyle = [styles.column, { maxWidth }];

  return (
    <Freeze isFrozen={!isFocused}>
      <LegendList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={columnStyle}>{renderItem(item)}</View>}
        // LegendList renders a mounted item again only when the item or extraData changes.
        extraData={renderItem}
        estimatedItemSize={estimatedItemHeight}
        initialScrollIndex={initialScrollIndex}
        recycleItems
        maintainVisibleContentPosition={false}
        ListHeaderComponent={
          <View style={[columnStyle, styles.header]}>
            {header}
            {items.length === 0 && emptyState}
          </View>
        }
        {...KEYBOARD_PROPS}
        contentContainerStyle={{ paddingBottom }}
        style={styles.list}
        {...props}
      />
    </Freeze>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
