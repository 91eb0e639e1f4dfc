import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  CROP_CORNERS,
  FULL_CROP,
  getFrameCrop,
  moveCropCorner,
  rotateCrop,
  toPixelRect,
  trimCrop,
} from './crop';

test('the frame maps to the photo with a margin on each side', () => {
  const crop = getFrameCrop(
    { x: 100, y: 100, width: 200, height: 300 },
    { width: 400, height: 500 },
    { width: 2000, height: 2500 },
  );
  expect(crop).toEqual({ left: 0.22, top: 0.164, right: 0.78, bottom: 0.836 });
});

test('the parts of the photo that the preview hides are cropped too', () => {
  const viewfinder = { width: 200, height: 400 };
  const crop = getFrameCrop({ x: 0, y: 0, ...viewfinder }, viewfinder, {
    width: 4000,
    height: 4000,
  });
  expect(crop).toEqual({ left: 0.22, top: 0, right: 0.78, bottom: 1 });
});

test('a crop at the top left turns to the top right', () => {
  expect(rotateCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 })).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('any drags leave a non-empty crop inside the image', () => {
  const deltaArbitrary = fc.double({ min: -2, max: 2, noNaN: true });
  const dragArbitrary = fc.tuple(fc.constantFrom(...CROP_CORNERS), deltaArbitrary, deltaArbitrary);
  fc.assert(
    fc.property(fc.array(dragArbitrary), (drags) => {
      const crop = drags.reduce(
        (current, drag) => rotateCrop(moveCropCorner(current, ...drag)),
        FULL_CROP,
      );
      const { x, y, width, height } = toPixelRect(crop, { width: 3023, height: 4031 });
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(3023);
      expect(y + height).toBeLessThanOrEqual(4031);
    }),
  );
});

test('trimming moves all four edges inward', () => {
  expect(trimCrop(FULL_CROP)).toEqual({ left: 0.025, top: 0.025, right: 0.975, bottom: 0.975 });
});
