import { type ReactNode, useState } from 'react';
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
  Pick<VirtualListProps<GridRow>, 'header' | 'emptyState' | 'maxWidth' | 'ref'>;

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
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const comicCount = list?.stats.comicCount ?? SKELETON_ROW_COUNT * columnCount;
  const rows = Array.from({ length: Math.ceil(comicCount / columnCount) }, (_, rowIndex) => ({
    firstComicIndex: rowIndex * columnCount,
  }));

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
      // Rotating or unfolding changes the column count. The list then remounts at the same comics.
      key={columnCount}
      initialIndex={Math.floor(Math.min(firstVisibleIndex, comicCount - 1) / columnCount)}
      items={rows}
      getKey={(row) => String(row.firstComicIndex)}
      renderItem={renderRow}
      estimatedItemHeight={columnCount === 1 ? COMIC_ROW_HEIGHT + SPACE.md : ESTIMATED_CARD_HEIGHT}
      onViewableItemsChanged={({ viewableItems: [firstRow] }) => {
        if (firstRow) setFirstVisibleIndex(firstRow.item.firstComicIndex);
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
