import { MAX_PHOTO_EDGE, PHOTO_JPEG_QUALITY } from '@spinetick/core';
import sharp, { type Metadata } from 'sharp';

import { ApiError } from '../api-error';
import { MAX_UPLOAD_PIXELS } from './photo-limits';

/** The leading bytes of JPEG, PNG and WebP in hex. They keep uploads away from other decoders. */
const FILE_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const FILE_SIGNATURE_LENGTH = 12;

/** A larger file is recompressed, because a model request holds several base64 copies of it. */
const MAX_PASSTHROUGH_BYTES = 2_000_000;

// The operation cache would keep photos in memory after their requests have ended.
sharp.cache(false);

function throwDamagedPhoto(): never {
  throw new ApiError('damaged_photo');
}

function needsReencoding(upload: Buffer, metadata: Metadata): boolean {
  return (
    upload.length > MAX_PASSTHROUGH_BYTES ||
    metadata.format !== 'jpeg' ||
    metadata.space !== 'srgb' ||
    Math.max(metadata.width, metadata.height) > MAX_PHOTO_EDGE ||
    Boolean(metadata.exif ?? metadata.xmp ?? metadata.iptc)
  );
}

/**
 * Validates `upload` and returns it as a JPEG of at most `MAX_PHOTO_EDGE` pixels, with its EXIF
 * orientation applied and its metadata removed. An upload already in that form is returned as is.
 */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throw new ApiError('empty_photo');
  if (!FILE_SIGNATURE_PATTERN.test(upload.toString('hex', 0, FILE_SIGNATURE_LENGTH))) {
    throw new ApiError('unsupported_photo');
  }

  // sharp's own pixel limit is off because its error is indistinguishable from a decoding error.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(throwDamagedPhoto);
  if (metadata.width * metadata.height > MAX_UPLOAD_PIXELS) throw new ApiError('too_many_pixels');

  if (!needsReencoding(upload, metadata)) {
    // Decoding through to the last row reveals a truncated file.
    const lastRow = { left: 0, top: metadata.height - 1, width: metadata.width, height: 1 };
    await image.extract(lastRow).raw().toBuffer().catch(throwDamagedPhoto);
    return upload;
  }

  return image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer()
    .catch(throwDamagedPhoto);
}
