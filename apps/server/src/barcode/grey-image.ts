import sharp, { type Sharp } from 'sharp';

export interface GreyImage {
  /** One byte per pixel, in row-major order. */
  pixels: Buffer;
  width: number;
  height: number;
}

export const CORNERS = ['bottom_left', 'bottom_right', 'top_left', 'top_right'] as const;

export type Corner = (typeof CORNERS)[number];

export interface Enhancement {
  scale: number;
  /** The weight of a Laplacian kernel; 0 leaves the pixels unchanged. */
  sharpening: number;
}

/** A corner's share of each edge of the image. */
const CORNER_FRACTION = { shortEdge: 0.5, longEdge: 0.4 };

/** Bounds the memory and time of an enlarged corner. */
const MAX_EDGE_LENGTH = 1600;

async function toGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function toPipeline({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

export function decodeGreyImage(jpeg: Buffer): Promise<GreyImage> {
  const options = { fit: 'inside', withoutEnlargement: true } as const;
  return toGreyImage(sharp(jpeg).resize(MAX_EDGE_LENGTH, MAX_EDGE_LENGTH, options));
}

/** Returns where a cover's bottom left corner lies, taking a landscape image for a sideways one. */
export function getLikelyCorners({ width, height }: GreyImage): Corner[] {
  return width > height ? ['bottom_right', 'top_left'] : ['bottom_left'];
}

export function extractCorner(image: GreyImage, corner: Corner): Promise<GreyImage> {
  const { shortEdge, longEdge } = CORNER_FRACTION;
  const isLandscape = image.width > image.height;
  const width = Math.ceil(image.width * (isLandscape ? longEdge : shortEdge));
  const height = Math.ceil(image.height * (isLandscape ? shortEdge : longEdge));
  const left = corner.endsWith('left') ? 0 : image.width - width;
  const top = corner.startsWith('top') ? 0 : image.height - height;
  return toGreyImage(toPipeline(image).extract({ left, top, width, height }));
}

export async function enhanceImage(
  image: GreyImage,
  { scale, sharpening }: Enhancement,
): Promise<GreyImage> {
  // prettier-ignore
  const kernel = [
    0, -sharpening, 0,
    -sharpening, 1 + 4 * sharpening, -sharpening,
    0, -sharpening, 0,
  ];
  // sharp resizes before it convolves, so sharpening at the original size takes its own pipeline.
  const sharpened = await toGreyImage(
    toPipeline(image).convolve({ width: 3, height: 3, kernel, scale: 1 }),
  );
  return toGreyImage(toPipeline(sharpened).resize(Math.round(image.width * scale)));
}

/** PGM is a header followed by raw pixels, and so the cheapest format that the decoder accepts. */
export function encodePgm({ pixels, width, height }: GreyImage): Buffer {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
}
