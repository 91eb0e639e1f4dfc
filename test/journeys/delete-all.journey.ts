import { createJsonFile } from '../support/app-driver';
import { DEFAULT_ANSWER } from '../support/app-servers';
import { expect, test } from '../support/journey-fixtures';
import { buildSampleLibrary } from '../support/sample-library';

/** A series, a collection, a chat message, and the JPEG signature as bytes and as base64. */
const LIBRARY_TRACES = [
  /atomic ?heron/i,
  /secret stash/i,
  /private question/i,
  /\xff\xd8\xff/,
  /\/9j\//,
];

/** Reads the raw bytes of every store of the app's origin, from a page that does not run the app. */
async function findLibraryTraces(app) {
  await app.openPath('/health');
  const contents = await app.page.evaluate(async () => {
    const texts = [JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie])];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle);
        else
          texts.push(
            Array.from(await (await handle.getFile()).bytes(), (byte) =>
              String.fromCharCode(byte),
            ).join(''),
          );
      }
    }
    return { texts, otherStores: [...(await indexedDB.databases()), ...(await caches.keys())] };
  });
  expect(contents.otherStores).toEqual([]);
  return LIBRARY_TRACES.filter((pattern) => contents.texts.some((text) => pattern.test(text)));
}

test('after a scan, a chat, an export, an import and reports, no byte of the library is left', async ({
  app,
  page,
  model,
}) => {
  const library = buildSampleLibrary(['atomic-heron-4', 'night-ferry-9']);
  await app.launchWithLibrary({ ...library, collections: { 'Secret stash': library.comics } });
  await app.scanFromGallery();
  await app.press('Ask the expert');
  await app.askQuestion('A private question');
  await expect(app.getText(DEFAULT_ANSWER)).toBeVisible();
  await app.openPath('/settings');
  await app.downloadText('Export');
  expect(await findLibraryTraces(app)).toEqual(LIBRARY_TRACES);

  model.enqueueReplies({ kind: 'stall' }, { kind: 'stall' });
  await app.openPath('/');
  await app.scanFromGallery();
  await app.press('Go to Library');
  await app.press('Settings');
  await app.importFile(createJsonFile(await app.downloadText('Export')));
  await app.downloadText('Spreadsheet (CSV)');
  await app.press('Printable inventory');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.deleteAllData();

  expect(await findLibraryTraces(app)).toEqual([]);
});

test('Delete stays disabled until the word is typed', async ({ app }) => {
  await app.launch();
  await app.press('Settings');
  await app.press('Delete all data');
  await app.fill('Type DELETE to confirm', 'DELET');

  await expect(app.getButton('Delete')).toBeDisabled();
});

test('the free scans are back', async ({ app }) => {
  await app.launch();
  await app.scanFromGallery();
  await expect(app.getValueBlock()).toBeVisible();
  await app.expectFreeScansLeft(2);
  await app.deleteAllData();

  await app.expectFreeScansLeft(3);
});

test.describe(() => {
  test.use({ buildName: 'dev' });

  test('the cached entitlement is kept', async ({ app, page }) => {
    await app.launch();
    await app.chooseDevOption('Plan', 'Yearly');
    await app.chooseDevOption('Store', 'Unreachable');
    await app.press('Settings');
    await app.deleteAllData();
    await page.reload();

    await expect(app.getButton('Premium · Yearly')).toBeVisible();
  });
});
