import { buildAnalysis, buildComic, buildMessage } from '@test-support/library-builder';
import { countPhotos, flushPromises, JPEG_BASE64, launchApp } from '@test-support/test-device';
import { expect, test } from 'vitest';

async function launchWithComic() {
  const app = await launchApp();
  const comic = buildComic();
  await app.seedLibrary({
    comics: [comic],
    collections: { Keys: [comic] },
    chatMessages: [buildMessage(comic)],
    photos: { [comic.id]: JPEG_BASE64 },
  });
  const [photoPath] = app.storage.files.keys();
  app.storage.files.set(photoPath.replace('photos', 'thumbnails'), JPEG_BASE64);
  return { app, comic };
}

test('deleting a comic removes its memberships, messages, photo and thumbnail', async () => {
  const { app, comic } = await launchWithComic();
  await app.deleteComics([comic.id]);
  expect(await app.exportFile()).toMatchObject({
    collections: [{ name: 'Keys' }],
    memberships: [],
    chatMessages: [],
  });
  expect(app.storage.files.size).toBe(0);
});

test('a result that arrives after Delete all leaves nothing', async () => {
  const app = await launchApp();
  await app.captureScans(2);
  await app.deleteAllData();
  await app.settleRequest(0, buildAnalysis({ details: { rotation: 90 } }));
  expect(app.selectColumn('SELECT id FROM comics')).toEqual([]);
  expect(countPhotos(app.storage)).toBe(0);
});

test('photos that were still being stored go too', async () => {
  const app = await launchApp();
  const draft = app.createPhotoDraft({ uri: 'file:///gallery.jpg', width: 30, height: 40 });
  const captures = [app.enqueueScan(draft), app.enqueueScan(draft), app.enqueueScan(draft)];
  await Promise.all([app.deleteAllData(), ...captures]);
  expect(app.selectColumn('SELECT id FROM comics')).toEqual([]);
  expect(app.storage.files.size).toBe(0);
});

test('the next launch finishes a Delete all that was killed halfway', async () => {
  const { app } = await launchWithComic();
  app.addCommitListener(() => {
    app.storage.interceptWrite = () => new Promise(() => undefined);
  });
  void app.deleteAllData();
  await flushPromises();
  expect([...app.storage.files.values()]).toContain(JPEG_BASE64);

  await launchApp({ storage: app.storage });
  expect(app.storage.files.size).toBe(0);
});
