import Plus from 'lucide-react-native/icons/plus';

import { presentCreateDialog } from '@/components/collections/collection-dialogs';
import { presentMenu } from '@/components/ui/sheet';
import { listCollections } from '@/data/collections/collection-repository';

/** Lets the user choose or create the collection that a lot is scanned into. */
export async function presentLotPicker(
  currentId: string | undefined,
  onPick: (collectionId: string) => void,
): Promise<void> {
  const collections = await listCollections();
  if (collections.length === 0) return presentCreateDialog(onPick);

  presentMenu('Scan into', [
    { icon: Plus, label: 'New collection…', onPress: () => presentCreateDialog(onPick) },
    ...collections.map(({ id, name }) => ({
      role: 'radio' as const,
      label: name,
      checked: id === currentId,
      onPress: () => onPick(id),
    })),
  ]);
}
