import {
  type Alternative,
  applyAlternative,
  type DoneComic,
  formatComicName,
  getConfidenceLevel,
  hasIdentityChanged,
} from '@spinetick/core';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { updateDoneComic } from '@/data/comics/comic-repository';
import { postToast } from '@/lib/toast';

import type { ComicProps } from './done-comic-loader';

async function chooseAlternative(comic: DoneComic, alternative: Alternative): Promise<void> {
  await updateDoneComic(comic.id, (storedComic) => applyAlternative(storedComic, alternative));
  postToast(`Changed to ${formatComicName(alternative)}`, {
    label: 'Undo',
    onPress: () => updateDoneComic(comic.id, () => comic),
  });
}

/** Other comics that the cover could be. They are hidden once the user has changed the identity. */
export function RunnersUp({ comic }: ComicProps): ReactNode {
  const alternatives = comic.details?.alternatives ?? [];
  if (alternatives.length === 0 || hasIdentityChanged(comic)) return null;

  return (
    <RowGroup
      title={getConfidenceLevel(comic.confidence) === 'high' ? 'Less likely' : 'It could also be'}
    >
      {alternatives.map((alternative, index) => (
        <ListRow
          key={index}
          icon={Repeat}
          label={formatComicName(alternative)}
          detail={alternative.year?.toString()}
          onPress={() => chooseAlternative(comic, alternative)}
        />
      ))}
    </RowGroup>
  );
}
