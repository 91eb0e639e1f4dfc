import { formatCount } from '@spinetick/core';

import { confirmAction } from '@/components/ui/dialog';
import { deleteComics } from '@/data/comics/comic-repository';
import { postToast } from '@/lib/toast';

/** `onConfirm` runs before the deletion, so that a screen can leave while its comic still exists. */
export function confirmDeleteComics(comicIds: string[], onConfirm: () => void): void {
  const count = formatCount(comicIds.length, 'comic');
  const isSingle = comicIds.length === 1;

  confirmAction(
    isSingle ? 'Delete this comic?' : `Delete ${count}?`,
    isSingle
      ? 'Its photo and chat go too, and it leaves every collection. This can’t be undone.'
      : 'Their photos and chats go too, and they leave every collection. This can’t be undone.',
    {
      label: 'Delete',
      tone: 'destructive',
      async onPress() {
        onConfirm();
        await deleteComics(comicIds);
        postToast(`${count} deleted`);
      },
    },
  );
}
