import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { type CheckedState, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { createCollection, queryCollections } from '@/data/collections/collection-repository';
import {
  addToCollection,
  queryMemberCounts,
  removeFromCollection,
} from '@/data/collections/memberships';
import { useLiveQuery } from '@/hooks/use-live-query';
import { presentOverlay } from '@/lib/overlay';

import { useNameForm } from './use-name-form';

function getCheckedState(memberCount: number, comicCount: number): CheckedState {
  if (memberCount === 0) return false;
  return memberCount === comicCount ? true : 'mixed';
}

function NewCollectionForm({
  onCreated,
}: {
  onCreated: (collectionId: string) => Promise<void>;
}): ReactNode {
  const { fieldProps, submitName } = useNameForm('', (name) =>
    createCollection(name).then(onCreated),
  );
  return (
    <Column gap="sm">
      <TextField {...fieldProps} />
      <Button label="Create" onPress={submitName} />
    </Column>
  );
}

function MembershipSheet({ title, comicIds }: { title: string; comicIds: string[] }): ReactNode {
  const collections = useLiveQuery(queryCollections());
  const memberCounts = useLiveQuery(queryMemberCounts(comicIds));
  const [isCreating, setIsCreating] = useState(false);
  if (!collections || !memberCounts) return null;

  function addToNewCollection(collectionId: string): Promise<void> {
    setIsCreating(false);
    return addToCollection(collectionId, comicIds);
  }

  return (
    <Sheet title={title} dismissLabel="Done">
      {isCreating ? (
        <NewCollectionForm onCreated={addToNewCollection} />
      ) : (
        <ListRow icon={Plus} label="New collection" onPress={() => setIsCreating(true)} />
      )}
      {collections.map(({ id, name }) => {
        const checked = getCheckedState(memberCounts.get(id) ?? 0, comicIds.length);
        const toggleMembership = checked === true ? removeFromCollection : addToCollection;
        return (
          <ListRow
            key={id}
            role="checkbox"
            label={name}
            checked={checked}
            onPress={() => toggleMembership(id, comicIds)}
          />
        );
      })}
    </Sheet>
  );
}

/** Shows the collections as checkboxes. Each tap is saved at once. */
export function presentMembershipSheet(comicIds: string[]): void {
  presentOverlay(<MembershipSheet title="Add to collections" comicIds={comicIds} />);
}
