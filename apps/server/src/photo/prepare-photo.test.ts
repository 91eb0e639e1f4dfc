import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createImage, PHOTO } from '../../../../test/server/fixtures';
import { preparePhoto } from './prepare-photo';

async function getPreparedMetadata(image: ReturnType<typeof sharp>) {
  return sharp(await preparePhoto(await image.toBuffer())).metadata();
}

it('does not re-encode a JPEG that needs no change', async () => {
  expect(await preparePhoto(PHOTO)).toBe(PHOTO);
});

it('recompresses a JPEG of several megabytes', async () => {
  expect((await preparePhoto(Buffer.concat([PHOTO], 5_000_000))).length).toBeLessThan(100_000);
});

it('shrinks the longest edge to 1,600 px', async () => {
  expect(await getPreparedMetadata(createImage(3000, 4000).jpeg())).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

it('applies the EXIF orientation', async () => {
  const image = createImage(300, 200).withMetadata({ orientation: 8 }).jpeg();

  expect(await getPreparedMetadata(image)).toMatchObject({ width: 200, height: 300 });
});

it('removes an EXIF location', async () => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg();

  expect((await getPreparedMetadata(image)).exif).toBeUndefined();
});

it('converts CMYK to sRGB', async () => {
  expect((await getPreparedMetadata(createImage().toColourspace('cmyk').jpeg())).space).toBe(
    'srgb',
  );
});

it.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
  expect((await getPreparedMetadata(createImage().toFormat(format))).format).toBe('jpeg');
});

it('refuses SVG', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  await expect(preparePhoto(svg)).rejects.toMatchObject({ code: 'unsupported_photo' });
});

it.each([
  ['jpeg', 0.01],
  ['jpeg', 0.5],
  ['jpeg', 0.98],
  ['png', 0.5],
  ['webp', 0.5],
] as const)('refuses a %s truncated to %d of its length', async (format, fraction) => {
  const file = await createImage(1000, 1500).toFormat(format).toBuffer();

  await expect(preparePhoto(file.subarray(0, file.length * fraction))).rejects.toMatchObject({
    code: 'damaged_photo',
  });
});
