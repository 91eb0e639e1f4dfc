import { formatComicName, SORT_KEYS } from '@spinetick/core';
import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ComicGrid } from '@/components/library/comic-grid';
import { ComicRow } from '@/components/library/comic-row';
import { SORT_NAMES } from '@/components/library/sort-names';
import { openScanner } from '@/components/scan/open-scanner';
import { RejectedScansNotice } from '@/components/scan/rejected-scans-notice';
import { ScanProgress } from '@/components/scan/scan-progress';
import { UnsavedScansNotice } from '@/components/scan/unsaved-scans-notice';
import { StatsPanel } from '@/components/stats/stats-panel';
import { Button } from '@/components/ui/button';
import { Chip, ChipScroller } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/flex';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MAX_READING_WIDTH } from '@/constants/layout';
import { SPACE } from '@/constants/theme';
import { updateCollection } from '@/data/collections/collection-repository';
import { removeFromCollection, saveMemberships } from '@/data/collections/memberships';
import type { ComicList } from '@/data/library/comic-list';
import type { ComicSummary } from '@/data/library/comic-summaries';
import { useCollectionList } from '@/hooks/use-comic-list';
import { navigateBack } from '@/lib/navigation';
import { postToast } from '@/lib/toast';

import type { CollectionProps } from './collection-loader';
import { presentCollectionMenu } from './collection-menu';
import { OfferPanel } from './offer-panel';

function MemberRow({
  collectionId,
  comic,
}: {
  collectionId: string;
  comic: ComicSummary;
}): ReactNode {
  const name = comic.status === 'done' ? formatComicName(comic) : 'this scan';

  async function removeComic(): Promise<void> {
    const memberships = await removeFromCollection(collectionId, [comic.id]);
    postToast(`Removed ${name}`, { label: 'Undo', onPress: () => saveMemberships(memberships) });
  }

  return (
    <ComicRow comic={comic}>
      <IconButton
        label={`Remove ${name}`}
        icon={CircleMinus}
        color="muted"
        onPress={removeComic}
        style={styles.remove}
      />
    </ComicRow>
  );
}

function CollectionSummary({
  collection,
  list,
}: CollectionProps & { list: ComicList | undefined }): ReactNode {
  const { id, name } = collection;
  return (
    <>
      <Text role="heading" variant="title">
        {name}
      </Text>
      <StatsPanel list={list} title={name} />
      {list && <OfferPanel collection={collection} stats={list.stats} />}
      {list && <ScanProgress list={list} />}
      <UnsavedScansNotice />
      <RejectedScansNotice />
      <Row wrap gap="sm" style={styles.actions}>
        <Button grow label="Scan into" icon={ScanLine} onPress={() => openScanner(id)} />
        <Button
          grow
          label="Add comics"
          icon={Plus}
          tone="neutral"
          onPress={() => router.push(`/collection/${id}/add`)}
        />
      </Row>
      {list?.stats.comicCount !== 0 && (
        <ChipScroller>
          {SORT_KEYS.map((sortKey) => (
            <Chip
              key={sortKey}
              role="radio"
              label={SORT_NAMES[sortKey]}
              isChecked={sortKey === collection.sortKey}
              onPress={() => updateCollection(id, { sortKey })}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}

export function CollectionScreen({ collection }: CollectionProps): ReactNode {
  const list = useCollectionList(collection);

  return (
    <Screen title="Collection">
      <Header>
        <IconButton
          label="Options"
          icon={Ellipsis}
          onPress={() => presentCollectionMenu(collection, navigateBack)}
        />
      </Header>
      <ComicGrid
        list={list}
        columnCount={1}
        maxWidth={MAX_READING_WIDTH}
        renderComic={(comic) => <MemberRow collectionId={collection.id} comic={comic} />}
        header={<CollectionSummary collection={collection} list={list} />}
        emptyState={
          <EmptyState
            icon={Library}
            title="Nothing in here yet"
            message="Scan a box straight into this collection, or add comics from your library."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACE.xs },
  remove: { marginRight: -SPACE.md },
});
