import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { VirtualList, type VirtualListProps } from '@/components/ui/virtual-list';
import { COVER_ASPECT_RATIO } from '@/constants/layout';
import { RADIUS, SPACE } from '@/constants/theme';
import type { ComicList } from '@/data/library/comic-list';
import type { ComicSummary } from '@/data/library/comic-summaries';
import { useColors } from '@/hooks/use-colors';
import { useComicAtIndex } from '@/hooks/use-comic-list';

import { CAPTION_HEIGHT } from './comic-card';
import { COMIC_ROW_HEIGHT } from './comic-row';

interface GridRow {
  firstComicIndex: number;
}

interface CellProps {
  /** Undefined while the list loads. */
  list: ComicList | undefined;
  /** 1 lays the comics out as a list. */
  columnCount: number;
  renderComic: (comic: ComicSummary) => ReactNode;
}

type ComicGridProps = CellProps &
  Pick<VirtualListProps<GridRow>, 'header' | 'emptyState' | 'maxWidth'>;

const SKELETON_ROW_COUNT = 3;
const ESTIMATED_CARD_HEIGHT = 240;

function Cell({ list, columnCount, renderComic, index }: CellProps & { index: number }): ReactNode {
  const comic = useComicAtIndex(list, index);
  const backgroundColor = useColors().control;
  if (comic) return renderComic(comic);
  return (
    <View
      style={[columnCount === 1 ? styles.rowSkeleton : styles.cardSkeleton, { backgroundColor }]}
    />
  );
}

/** Lays out a list of any length. Each cell loads its own comic by index. */
export function ComicGrid({ list, columnCount, renderComic, ...props }: ComicGridProps): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const firstVisibleIndexRef = useRef(0);
  const comicCount = list?.stats.comicCount ?? SKELETON_ROW_COUNT * columnCount;
  const rows = Array.from({ length: Math.ceil(comicCount / columnCount) }, (_, rowIndex) => ({
    firstComicIndex: rowIndex * columnCount,
  }));

  // Rotating or unfolding the device changes the column count; the same comics stay in view.
  useEffect(() => {
    const index = Math.floor(firstVisibleIndexRef.current / columnCount);
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }, [columnCount]);

  function renderRow({ firstComicIndex }: GridRow): ReactNode {
    return (
      <Row gap="sm" align="flex-start" style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const index = firstComicIndex + columnIndex;
          return (
            <Column key={columnIndex} fill>
              {index < comicCount && (
                <Cell
                  list={list}
                  columnCount={columnCount}
                  renderComic={renderComic}
                  index={index}
                />
              )}
            </Column>
          );
        })}
      </Row>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      items={rows}
      getKey={(row) => `${columnCount}:${row.firstComicIndex}`}
      renderItem={renderRow}
      estimatedItemHeight={columnCount === 1 ? COMIC_ROW_HEIGHT + SPACE.md : ESTIMATED_CARD_HEIGHT}
      onViewableItemsChanged={({ viewableItems: [firstRow] }) => {
        if (firstRow) firstVisibleIndexRef.current = firstRow.item.firstComicIndex;
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.md },
  rowSkeleton: { height: COMIC_ROW_HEIGHT, borderRadius: RADIUS.cover },
  cardSkeleton: {
    aspectRatio: COVER_ASPECT_RATIO,
    marginBottom: CAPTION_HEIGHT,
    borderRadius: RADIUS.cover,
  },
});
