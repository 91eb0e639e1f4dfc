import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { LabeledValue } from '@/components/ui/labeled-value';
import { presentBusyDialog } from '@/components/ui/progress-dialog';
import { TextField } from '@/components/ui/text-field';
import { deleteAllData } from '@/data/library/delete-all-data';
import { closeOverlay, presentOverlay } from '@/lib/overlay';
import { postToast } from '@/lib/toast';

const CONFIRMATION_WORD = 'DELETE';

async function runDeleteAll(): Promise<void> {
  presentBusyDialog('Deleting…');
  await deleteAllData().finally(closeOverlay);
  postToast('All data deleted');
}

function DeleteAllDialog({ title }: { title: string }): ReactNode {
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Dialog
      title={title}
      actions={[
        { label: 'Delete', tone: 'destructive', disabled: !isConfirmed, onPress: runDeleteAll },
      ]}
    >
      <LabeledValue
        variant="detail"
        label="What goes, for good"
        value="Every comic, photo, collection and chat on this device, and the count of free scans and questions."
      />
      <LabeledValue
        variant="detail"
        label="What stays"
        value="Your settings, your subscription, files you exported, and this device’s own backups."
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}

export function presentDeleteAllDialog(): void {
  presentOverlay(<DeleteAllDialog title="Delete all data?" />);
}
