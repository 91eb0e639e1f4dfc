import { buildComic } from '@test-support/library-builder';
import { JPEG_BASE64, launchApp } from '@test-support/test-device';
import { expect, test } from 'vitest';

async function launchWithComic() {
  const app = await launchApp();
  const comic = buildComic();
  await app.seedLibrary({ comics: [comic], photos: { [comic.id]: JPEG_BASE64 } });
  return { app, comic };
}

test('a cancelled export shares no file', async () => {
  const { app } = await launchWithComic();
  const exportPromise = app.exportLibrary(() => {
    throw new Error('cancelled');
  });
  await expect(exportPromise).rejects.toThrow('cancelled');
  expect(app.sharedFiles).toEqual([]);
});

test('a comic that is deleted during an export keeps its photo in the file', async () => {
  const { app, comic } = await launchWithComic();
  await app.exportLibrary(() => void app.deleteComics([comic.id]));
  expect(JSON.parse(app.sharedFiles[0]).photos).toEqual({ [comic.id]: JPEG_BASE64 });
});
