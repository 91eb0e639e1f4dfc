import {
  acquireDocumentUri,
  readDocumentBase64,
  releaseDocumentUri,
} from '@/data/files/document-files';

import { renderThumbnail } from './image-rendering';
import { getThumbnailPath, withDeletionsBlocked, withPhotoUri } from './photo-store';

/**
 * Resolves with the URI of a photo's thumbnail, which is rendered on first use. Resolves with null
 * when the photo is missing or unreadable, or when `signal` aborts before rendering starts.
 */
export async function acquireThumbnailUri(
  photoPath: string,
  signal?: AbortSignal,
): Promise<string | null> {
  const thumbnailPath = getThumbnailPath(photoPath);
  const existingUri = await acquireDocumentUri(thumbnailPath);
  if (existingUri) return existingUri;

  return withDeletionsBlocked(async () => {
    if (signal?.aborted) return null;
    // An earlier caller may have rendered the thumbnail while this one waited for the mutex.
    const renderedUri = await acquireDocumentUri(thumbnailPath);
    if (renderedUri) return renderedUri;
    await withPhotoUri(photoPath, (uri) => renderThumbnail(uri, thumbnailPath));
    return acquireDocumentUri(thumbnailPath);
  }).catch(() => null);
}

export async function readThumbnailBase64(photoPath: string): Promise<string | null> {
  const uri = await acquireThumbnailUri(photoPath);
  if (uri === null) return null;
  releaseDocumentUri(uri);
  return readDocumentBase64(getThumbnailPath(photoPath));
}
