import {
  type AnalyzeResponse,
  analyzeResponseSchema,
  BackendError,
  INVALID_READING_CODE,
  type PhotoUpload,
} from '@spinetick/core';

import { withPhotoUri } from '@/data/photos/photo-store';
import { getServices } from '@/data/services';

async function sendPhoto(upload: PhotoUpload): Promise<AnalyzeResponse> {
  const result = analyzeResponseSchema.safeParse(await getServices().backend.analyze(upload));
  if (result.success) return result.data;
  throw new BackendError({
    code: INVALID_READING_CODE,
    message: 'The analysis came back incomplete.',
  });
}

/** Sends a stored photo for analysis. A reply that fails the schema is retried once. */
export function requestAnalysis(
  photoPath: string,
  options: Omit<PhotoUpload, 'uri'>,
): Promise<AnalyzeResponse> {
  return withPhotoUri(photoPath, async (uri) => {
    try {
      return await sendPhoto({ ...options, uri });
    } catch (error) {
      const isInvalidReply = error instanceof BackendError && error.code === INVALID_READING_CODE;
      if (!isInvalidReply) throw error;
      return sendPhoto({ ...options, uri });
    }
  });
}
