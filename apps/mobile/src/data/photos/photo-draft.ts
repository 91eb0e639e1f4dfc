import { type Rotation, UserFacingError } from '@spinetick/core';

import { type Crop, FULL_CROP } from '@/lib/crop';
import type { Size } from '@/lib/geometry';

/** A temporary file from the camera or the picker. Its size is that of the upright image. */
export interface SourcePhoto extends Size {
  uri: string;
}

/** A photo with edits that are not yet applied. `crop` refers to the rotated image. */
export interface PhotoDraft {
  source: SourcePhoto;
  rotation: Rotation;
  crop: Crop;
}

/** Decoding takes 4 bytes per pixel, so a larger photo can exhaust a phone's memory. */
const MAX_SOURCE_MEGAPIXELS = 70;

export const UNREADABLE_PHOTO_MESSAGE =
  'That file isn’t a photo Spinetick can open. Try a JPEG or PNG.';

export function createPhotoDraft(source: SourcePhoto, crop: Crop = FULL_CROP): PhotoDraft {
  // The picker reports a size of 0 or -1 for a file that it cannot decode.
  if (source.width <= 0 || source.height <= 0) {
    throw new UserFacingError(UNREADABLE_PHOTO_MESSAGE);
  }
  if (source.width * source.height > MAX_SOURCE_MEGAPIXELS * 1e6) {
    throw new UserFacingError(
      `That photo is over ${MAX_SOURCE_MEGAPIXELS} megapixels. Pick a smaller one.`,
    );
  }
  return { source, rotation: 0, crop };
}
