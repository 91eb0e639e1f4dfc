import type { Collection } from '@spinetick/core';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/text-field';
import { createCollection, updateCollection } from '@/data/collections/collection-repository';
import { closeOverlay, presentOverlay } from '@/lib/overlay';

import { useNameForm } from './use-name-form';

interface NameDialogProps {
  title: string;
  initialName: string;
  saveName: (name: string) => Promise<void>;
}

function NameDialog({ title, initialName, saveName }: NameDialogProps): ReactNode {
  const { fieldProps, submitName } = useNameForm(initialName, (name) =>
    saveName(name).then(closeOverlay),
  );
  return (
    <Dialog title={title} actions={[{ label: 'Save', onPress: submitName }]}>
      <TextField {...fieldProps} />
    </Dialog>
  );
}

export function presentCreateDialog(onCreated?: (collectionId: string) => void): void {
  async function saveName(name: string): Promise<void> {
    const collectionId = await createCollection(name);
    onCreated?.(collectionId);
  }
  presentOverlay(<NameDialog title="New collection" initialName="" saveName={saveName} />);
}

export function presentRenameDialog(collection: Collection): void {
  presentOverlay(
    <NameDialog
      title="Rename collection"
      initialName={collection.name}
      saveName={(name) => updateCollection(collection.id, { name })}
    />,
  );
}
