import type { Collection } from '@spinetick/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Trash from 'lucide-react-native/icons/trash';

import { getReportRows } from '@/components/settings/report-rows';
import { confirmAction } from '@/components/ui/dialog';
import { presentMenu } from '@/components/ui/sheet';
import { deleteCollection, updateCollection } from '@/data/collections/collection-repository';

import { presentRenameDialog } from './collection-dialogs';

const DEFAULT_OFFER_PERCENT = 40;

/** `onDelete` runs just before the collection is deleted. */
export function presentCollectionMenu(collection: Collection, onDelete?: () => void): void {
  const { id, name } = collection;
  const hasOffer = collection.offerPercent !== null;

  function confirmDelete(): void {
    confirmAction(
      `Delete “${name}”?`,
      'Its comics stay in your library and in other collections.',
      {
        label: 'Delete',
        tone: 'destructive',
        onPress() {
          onDelete?.();
          return deleteCollection(id);
        },
      },
    );
  }

  presentMenu(name, [
    { icon: Pencil, label: 'Rename', onPress: () => presentRenameDialog(collection) },
    {
      role: 'switch',
      icon: Percent,
      label: 'Dealer’s offer',
      detail: 'A percentage of the estimated value',
      checked: hasOffer,
      onPress: () =>
        updateCollection(id, { offerPercent: hasOffer ? null : DEFAULT_OFFER_PERCENT }),
    },
    ...getReportRows({ title: name, filter: { collectionId: id } }),
    { icon: Trash, label: 'Delete', isDestructive: true, onPress: confirmDelete },
  ]);
}
