import { useEffect, useState } from 'react';

import { acquireDocumentUri, releaseDocumentUri } from '@/data/files/document-files';
import { acquireThumbnailUri } from '@/data/photos/thumbnails';

export type PhotoSize = 'thumbnail' | 'full';

/** Returns a URI of a stored photo: undefined while it loads, and null when the photo is missing. */
export function usePhotoUri(photoPath: string, size: PhotoSize): string | null | undefined {
  const [photo, setPhoto] = useState<{ photoPath: string; uri: string | null }>();

  useEffect(() => {
    const controller = new AbortController();
    const uriPromise =
      size === 'full'
        ? acquireDocumentUri(photoPath).catch(() => null)
        : acquireThumbnailUri(photoPath, controller.signal);
    void uriPromise.then((uri) => {
      if (!controller.signal.aborted) setPhoto({ photoPath, uri });
    });

    return () => {
      controller.abort();
      setPhoto(undefined);
      void uriPromise.then((uri) => uri && releaseDocumentUri(uri));
    };
  }, [photoPath, size]);

  return photo?.photoPath === photoPath ? photo.uri : undefined;
}
