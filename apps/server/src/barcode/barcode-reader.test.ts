import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { createBarcodeReader, MAX_PENDING_PHOTOS } from './barcode-reader';

const UPC = '759606123452';

const reader = createBarcodeReader();
const { signal } = new AbortController();

function createCanvas(width = 1040, height = 1600) {
  return sharp({ create: { width, height, channels: 3, background: '#b5482f' } });
}

async function drawCover(
  text: string,
  { left = 60, top = 1300, barcodeAngle = 0 } = {},
): Promise<Buffer> {
  const { svg, error } = await writeBarcode(text, { format: 'UPCA', scale: 2 });
  if (error) throw new Error(error);
  const input = await sharp(Buffer.from(svg))
    .rotate(barcodeAngle)
    .extend({ top: 10, bottom: 10, left: 10, right: 10, background: 'white' })
    .png()
    .toBuffer();
  return createCanvas().composite([{ input, left, top }]).jpeg({ quality: 80 }).toBuffer();
}

beforeAll(async () => {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer },
  });
});

afterAll(() => reader.close());

describe('readBarcode', () => {
  it.each([UPC, `${UPC}+05`, `${UPC}+01213`])('reads %s', async (text) => {
    expect(await reader.readBarcode(await drawCover(text), signal)).toBe(text.replace('+', ''));
  });

  it.each([90, 180, 270])('reads a photo rotated by %d degrees', async (angle) => {
    const photo = await sharp(await drawCover(`${UPC}+01213`))
      .rotate(angle)
      .toBuffer();
    expect(await reader.readBarcode(photo, signal)).toBe(`${UPC}01213`);
  });

  it.each([
    ['along the spine', { barcodeAngle: 90, top: 1200 }],
    ['outside every corner', { left: 360, top: 740 }],
  ])('reads a barcode printed %s', async (_, placement) => {
    expect(await reader.readBarcode(await drawCover(`${UPC}+01213`, placement), signal)).toBe(
      `${UPC}01213`,
    );
  });

  it('reads bars that are less than two pixels wide', async () => {
    const photo = await sharp(await drawCover(`${UPC}+01213`))
      .resize(830)
      .toBuffer();
    expect(await reader.readBarcode(photo, signal)).toBe(`${UPC}01213`);
  });

  it.each([
    [1040, 1600],
    [1, 1],
    [1600, 1],
  ])('returns null for a blank photo of %d × %d pixels', async (width, height) => {
    expect(
      await reader.readBarcode(await createCanvas(width, height).jpeg().toBuffer(), signal),
    ).toBeNull();
  });

  it('rejects with the reason of an aborted signal', async () => {
    const controller = new AbortController();
    const pendingRead = reader.readBarcode(await drawCover(UPC), controller.signal);
    controller.abort(new Error('Client disconnected'));
    await expect(pendingRead).rejects.toThrow('Client disconnected');
  });

  it('skips a photo while it is at capacity, and recovers', async () => {
    const photo = await drawCover(UPC);
    const blankPhoto = await createCanvas(8, 8).jpeg().toBuffer();
    const pendingReads = Array.from({ length: MAX_PENDING_PHOTOS }, () =>
      reader.readBarcode(blankPhoto, signal),
    );
    expect(await reader.readBarcode(photo, signal)).toBeNull();

    await Promise.all(pendingReads);
    expect(await reader.readBarcode(photo, signal)).toBe(UPC);
  });
});
