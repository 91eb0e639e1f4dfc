import type { Rotation } from '@spinetick/core';
import sharp from 'sharp';

/** Every image is stretched to a square of this size, and regions use its pixel coordinates. */
export const THUMBNAIL_SIZE = 256;

const CHANNEL_COUNT = 3;
const TABLE_WIDTH = THUMBNAIL_SIZE + 1;

export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** One summed-area table per colour channel, which gives any region's mean in constant time. */
export type IntegralImage = Uint32Array[];

function getSum(table: Uint32Array, x: number, y: number): number {
  return table[y * TABLE_WIDTH + x] ?? 0;
}

/** Turns `image` counterclockwise by `rotation` first. */
export async function createIntegralImage(
  image: Buffer,
  rotation: Rotation = 0,
): Promise<IntegralImage> {
  const pixels = await sharp(image)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'fill' })
    .rotate(-rotation)
    .removeAlpha()
    .raw()
    .toBuffer();

  return Array.from({ length: CHANNEL_COUNT }, (_, channel) => {
    const table = new Uint32Array(TABLE_WIDTH * TABLE_WIDTH);
    for (let y = 0; y < THUMBNAIL_SIZE; y++) {
      let rowSum = 0;
      for (let x = 0; x < THUMBNAIL_SIZE; x++) {
        rowSum += pixels[(y * THUMBNAIL_SIZE + x) * CHANNEL_COUNT + channel] ?? 0;
        table[(y + 1) * TABLE_WIDTH + x + 1] = getSum(table, x + 1, y) + rowSum;
      }
    }
    return table;
  });
}

function getCellMeans(table: Uint32Array, region: Region, gridSize: number): number[] {
  const cellWidth = (region.right - region.left) / gridSize;
  const cellHeight = (region.bottom - region.top) / gridSize;
  const means: number[] = [];
  for (let row = 0; row < gridSize; row++) {
    const top = Math.round(region.top + row * cellHeight);
    const bottom = Math.round(region.top + (row + 1) * cellHeight);
    for (let column = 0; column < gridSize; column++) {
      const left = Math.round(region.left + column * cellWidth);
      const right = Math.round(region.left + (column + 1) * cellWidth);
      const sum =
        getSum(table, right, bottom) -
        getSum(table, left, bottom) -
        getSum(table, right, top) +
        getSum(table, left, top);
      means.push(sum / ((right - left) * (bottom - top)));
    }
  }
  return means;
}

/** For two signatures, this is their correlation, from -1 to 1. */
export function getDotProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++)
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

/**
 * Returns the mean colours of a `gridSize` × `gridSize` grid over `region`, as a unit vector with
 * zero mean per channel, so that brightness and contrast do not matter. A flat region gives zeros.
 */
export function computeSignature(
  image: IntegralImage,
  region: Region,
  gridSize: number,
): Float64Array {
  const cellCount = gridSize ** 2;
  const signature = new Float64Array(cellCount * CHANNEL_COUNT);
  image.forEach((table, channel) => {
    const cellMeans = getCellMeans(table, region, gridSize);
    const channelMean = cellMeans.reduce((sum, mean) => sum + mean) / cellCount;
    signature.set(
      cellMeans.map((mean) => mean - channelMean),
      channel * cellCount,
    );
  });
  const norm = Math.sqrt(getDotProduct(signature, signature)) || 1;
  return signature.map((value) => value / norm);
}
