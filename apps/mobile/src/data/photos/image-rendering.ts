import { MAX_PHOTO_EDGE, PHOTO_JPEG_QUALITY, type Rotation } from '@spinetick/core';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import { copyToDocument } from '@/data/files/document-files';
import { deleteTemporaryFile } from '@/data/files/temporary-files';
import { toPixelRect } from '@/lib/crop';
import { limitSize, rotateSize } from '@/lib/geometry';

import type { PhotoDraft } from './photo-draft';

/** Larger sources shrink first, because each further step allocates another full bitmap. */
const MAX_WORKING_EDGE = 4096;
const THUMBNAIL_WIDTH = 360;

/** Decoding applies the EXIF orientation, and encoding writes no EXIF data. */
async function renderJpeg(context: ImageManipulatorContext, outputPath: string): Promise<void> {
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  try {
    await copyToDocument(uri, outputPath);
  } finally {
    deleteTemporaryFile(uri);
    // On the web, the image holds an object URL that release() does not revoke.
    if ('uri' in image) deleteTemporaryFile(String(image.uri));
    image.release();
  }
}

export function renderDraft(draft: PhotoDraft, outputPath: string): Promise<void> {
  const workingSize = limitSize(draft.source, MAX_WORKING_EDGE);
  const { x, y, ...cropSize } = toPixelRect(draft.crop, rotateSize(workingSize, draft.rotation));
  const outputSize = limitSize(cropSize, MAX_PHOTO_EDGE);

  const context = ImageManipulator.manipulate(draft.source.uri);
  if (workingSize.width < draft.source.width) context.resize(workingSize);
  if (draft.rotation !== 0) context.rotate(draft.rotation);
  context.crop({ originX: x, originY: y, ...cropSize });
  if (Math.max(cropSize.width, cropSize.height) > MAX_PHOTO_EDGE) context.resize(outputSize);
  return renderJpeg(context, outputPath);
}

export function renderRotated(uri: string, rotation: Rotation, outputPath: string): Promise<void> {
  return renderJpeg(ImageManipulator.manipulate(uri).rotate(rotation), outputPath);
}

export function renderThumbnail(uri: string, outputPath: string): Promise<void> {
  const context = ImageManipulator.manipulate(uri).resize({ width: THUMBNAIL_WIDTH });
  return renderJpeg(context, outputPath);
}
