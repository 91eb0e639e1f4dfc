import sharp from 'sharp';

import { createReadingReply } from '../support/app-servers';
import { expect, test } from '../support/journey-fixtures';
import { getCoverPath } from '../support/paths';

function createJpegFile(buffer) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns a landscape image whose left half is red and whose right half is blue. */
function createTwoColorImage(width, height) {
  const create = { width: width / 2, height, channels: 3, background: 'red' } as const;
  return sharp({ create }).extend({ right: width / 2, background: 'blue' });
}

async function isRedAtTopRight(jpeg) {
  const { width } = await sharp(jpeg).metadata();
  const [red] = await sharp(jpeg)
    .extract({ left: width - 5, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 200;
}

/** The luminance quantization table follows from the JPEG quality setting alone. */
function getQuantizationTable(jpeg) {
  const tableOffset = jpeg.indexOf(Buffer.from([0xff, 0xdb])) + 5;
  return jpeg.subarray(tableOffset, tableOffset + 64);
}

/** Records the photo as the app uploads it, before the server can alter it. */
async function recordUploads(page) {
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) window.uploadedPhoto = body.get('photo');
      send.call(this, body);
    };
  });
  return async () =>
    Buffer.from(
      await page.evaluate(async () => (await window.uploadedPhoto.bytes()).toBase64()),
      'base64',
    );
}

test('a result is still there after a restart', async ({ app }) => {
  await app.launch();
  await app.scanFromGallery();
  await expect(app.getValueBlock()).toBeVisible();

  await app.openPath('/');

  await app.expectComicNames(['Atomic Heron #1']);
  await expect(app.getComicCards().locator('img')).toHaveJSProperty('naturalWidth', 360);
});

test('a result is announced to screen readers', async ({ app, page }) => {
  await app.launch();
  await app.scanFromGallery();
  await expect(page.locator('#announcer')).toHaveText('Atomic Heron #1, grade 4.5, $400 – $1,400');
});

test('a 12-megapixel photo is sent upright, without EXIF, at 1,600 px and quality 0.8', async ({
  app,
  page,
}) => {
  const readUpload = await recordUploads(page);
  const photo = await createTwoColorImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  await app.launch();
  await app.scanFromGallery(createJpegFile(photo));
  await expect(app.getValueBlock()).toBeVisible();

  const upload = await readUpload();
  const { width, height, exif } = await sharp(upload).metadata();
  const referenceJpeg = await sharp(upload).jpeg({ quality: 80 }).toBuffer();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  expect(await isRedAtTopRight(upload)).toBe(true);
  expect(getQuantizationTable(upload)).toEqual(getQuantizationTable(referenceJpeg));
});

test('Rotate turns the photo clockwise', async ({ app, model }) => {
  await app.launch();
  await app.openScanner();
  await app.chooseFiles(
    'Pick from gallery',
    createJpegFile(await createTwoColorImage(900, 600).jpeg().toBuffer()),
  );
  await app.press('Rotate');
  await app.press('Use photo');
  await expect(app.getValueBlock()).toBeVisible();

  expect(await isRedAtTopRight(model.requests[0].image)).toBe(true);
});

test('dragging a corner crops the photo', async ({ app, page, model }) => {
  await app.launch();
  await app.openScanner();
  await app.chooseFiles('Pick from gallery', getCoverPath('atomic-heron-1'));
  const { x, y, width, height } = await page.getByTestId('crop-handle-top-left').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width / 2, y + height / 2, { steps: 30 });
  await page.mouse.up();
  await app.press('Use photo');
  await expect(app.getValueBlock()).toBeVisible();

  const metadata = await sharp(model.requests[0].image).metadata();
  expect(metadata).toMatchObject({ width: expect.closeTo(400, -2), height: 1200 });
});

test('a sideways photo ends up upright', async ({ app, model }) => {
  model.enqueueReplies(createReadingReply('atomic-heron-1', { rotation: 90 }));
  const sidewaysPhoto = await sharp(getCoverPath('atomic-heron-1')).rotate(270).toBuffer();
  await app.launch();
  await app.scanFromGallery(createJpegFile(sidewaysPhoto));

  await expect(app.getButton('View photo').locator('img')).toHaveJSProperty('naturalHeight', 1200);
});

test('the scan is valued in the display currency', async ({ app, model }) => {
  model.enqueueReplies(createReadingReply('atomic-heron-1', { currency: 'GBP' }));
  await app.launch();
  await app.press('Settings');
  await app.press('Display currency');
  await app.getControl('radio', /GBP/).click();
  await app.press('Back');
  await app.scanFromGallery();

  await expect(app.getValueBlock()).toContainText('£400');
  expect(model.requests[0].messages.at(-1).text).toContain('GBP');
});

test('a back cover gets a hint on what to photograph', async ({ app, model }) => {
  model.enqueueReplies({ kind: 'reading', reading: { subject: 'other_comic_page' } });
  await app.launch();
  await app.scanFromGallery();

  await expect(app.getText(/back cover/)).toBeVisible();
});

for (const mimeType of ['image/jpeg', 'application/pdf']) {
  test(`an unreadable ${mimeType} file gets a clear message`, async ({ app }) => {
    await app.launch();
    await app.openScanner();
    await app.chooseFiles('Pick from gallery', {
      name: 'file',
      mimeType,
      buffer: Buffer.from('text'),
    });

    await expect(app.getText(/isn’t a photo Spinetick can open/)).toBeVisible();
  });
}
