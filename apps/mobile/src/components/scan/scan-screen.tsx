import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DarkScreen } from '@/components/ui/screen';
import { deleteTemporaryFile } from '@/data/files/temporary-files';
import { createPhotoDraft, type PhotoDraft } from '@/data/photos/photo-draft';
import { useCollection } from '@/hooks/use-collection';
import { type CapturedPhoto, useLotShots } from '@/hooks/use-lot-shots';
import { navigateToTab } from '@/lib/navigation';

import { CameraStep } from './camera-step';
import { CropStep } from './crop-step';

export function ScanScreen(): ReactNode {
  const collection = useCollection(useLocalSearchParams<{ collectionId?: string }>().collectionId);
  const lot = useLotShots(collection?.id);
  const [draft, setDraft] = useState<PhotoDraft | null>(null);

  function handlePhotos(photos: CapturedPhoto[]): void {
    const [firstPhoto] = photos;
    if (collection) {
      lot.addShots(photos);
    } else if (photos.length > 1) {
      lot.addShots(photos);
      navigateToTab('/');
    } else if (firstPhoto) {
      setDraft(createPhotoDraft(firstPhoto.source, firstPhoto.crop));
    }
  }

  function changeCollection(collectionId: string | undefined): void {
    if (collectionId !== collection?.id) lot.clearShots();
    router.setParams({ collectionId });
  }

  function discardDraft(): void {
    if (draft) deleteTemporaryFile(draft.source.uri);
    setDraft(null);
  }

  return (
    <DarkScreen title="Scan">
      {draft && <CropStep initialDraft={draft} onRetake={discardDraft} />}
      {!draft && collection !== undefined && (
        <CameraStep
          collection={collection}
          lot={lot}
          onChangeCollection={changeCollection}
          onPhotos={handlePhotos}
        />
      )}
    </DarkScreen>
  );
}
