import { formatAverageGrade, formatCount, formatMoney, type Stats } from '@spinetick/core';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/comic/cover-image';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { ComicSummary } from '@/data/library/comic-summaries';
import { useColors } from '@/hooks/use-colors';
import { useCollectionList } from '@/hooks/use-comic-list';

import type { CollectionProps } from './collection-loader';
import { presentCollectionMenu } from './collection-menu';

/** The offset and width of each cover in the stack, from front to back. */
const STACK_POSITIONS = [
  { left: 0, width: 56, zIndex: 3 },
  { left: 24, width: 50, zIndex: 2 },
  { left: 46, width: 44, zIndex: 1 },
];

function CoverStack({ comics }: { comics: ComicSummary[] }): ReactNode {
  const { panel, control } = useColors();
  return (
    <View style={[styles.stack, comics.length === 0 && { backgroundColor: control }]}>
      {comics.length === 0 && <Icon icon={Library} color="muted" />}
      {comics.map((comic, index) => (
        <CoverImage
          key={comic.id}
          photoPath={comic.photoPath}
          style={[styles.stackedCover, STACK_POSITIONS[index], { borderColor: panel }]}
        />
      ))}
    </View>
  );
}

function describeContents(stats: Stats): string {
  const parts = [
    formatCount(stats.comicCount, 'comic'),
    `avg\u00a0grade\u00a0${formatAverageGrade(stats)}`,
  ];
  if (stats.excludedCount > 0) parts.push(`excluded (${stats.excludedCount})`);
  return parts.join(' · ');
}

export function CollectionCard({ collection }: CollectionProps): ReactNode {
  const list = useCollectionList(collection);
  const contents = list ? describeContents(list.stats) : ' ';
  const total = list ? formatMoney(list.stats.totalMidpoint, list.stats.currency) : ' ';
  const presentMenu = (): void => presentCollectionMenu(collection);

  return (
    <Row style={[styles.card, { backgroundColor: useColors().panel }]}>
      <Touchable
        label={`${collection.name}, ${contents}, ${total}`}
        onPress={() => router.push(`/collection/${collection.id}`)}
        onLongPress={presentMenu}
        style={styles.content}
      >
        <CoverStack comics={list?.firstPage.slice(0, STACK_POSITIONS.length) ?? []} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {collection.name}
          </Text>
          <Text variant="caption" color="muted">
            {contents}
          </Text>
          <Text variant="heading">{total}</Text>
        </Column>
      </Touchable>
      <IconButton label={`Options for ${collection.name}`} icon={Ellipsis} onPress={presentMenu} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, paddingRight: SPACE.xs, borderRadius: RADIUS.panel },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 0,
    borderRadius: RADIUS.panel,
  },
  stack: {
    width: 90,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
  },
  stackedCover: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.badge + 2 },
});
