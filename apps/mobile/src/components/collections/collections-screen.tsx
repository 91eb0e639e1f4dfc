import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/shell/tab-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import { queryCollections } from '@/data/collections/collection-repository';
import { useLiveQuery } from '@/hooks/use-live-query';

import { CollectionCard } from './collection-card';
import { presentCreateDialog } from './collection-dialogs';

export function CollectionsScreen(): ReactNode {
  const collections = useLiveQuery(queryCollections());

  return (
    <Screen title="Collections">
      <TabHeader title="Collections">
        <Button
          label="Create"
          icon={Plus}
          tone="neutral"
          size="small"
          onPress={presentCreateDialog}
        />
      </TabHeader>
      {collections?.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon={Library}
            title="No collections yet"
            message="Group comics into runs, shortlists or lots, and see what each group is worth."
            actions={[{ label: 'New collection', icon: Plus, onPress: presentCreateDialog }]}
          />
        </ScreenBody>
      ) : (
        <VirtualList
          items={collections ?? []}
          getKey={(collection) => collection.id}
          renderItem={(collection) => <CollectionCard collection={collection} />}
          estimatedItemHeight={120}
        />
      )}
    </Screen>
  );
}
