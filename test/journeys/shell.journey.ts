import { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/journey-fixtures';
import { buildComic } from '../support/library-builder';

/** Overwrites bytes of the SQLite header in the stored database, and resolves with the old ones. */
async function patchDatabaseHeader(app, headerOffset, newBytes) {
  await app.openPath('/health');
  let oldBytes;
  // The closed app's worker keeps the file locked for a moment.
  await expect(async () => {
    oldBytes = await app.page.evaluate(
      async ([offset, bytes]) => {
        const directory = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('expo-sqlite');
        for await (const handle of directory.values()) {
          const content = await (await handle.getFile()).bytes();
          const headerIndex = new TextDecoder('latin1').decode(content).indexOf('SQLite format 3');
          if (headerIndex < 0) continue;
          const position = headerIndex + offset;
          const writable = await handle.createWritable({ keepExistingData: true });
          await writable.write({ type: 'write', position, data: new Uint8Array(bytes) });
          await writable.close();
          return [...content.slice(position, position + bytes.length)];
        }
      },
      [headerOffset, newBytes],
    );
  }).toPass();
  await app.openPath('/');
  return oldBytes;
}

test('an unknown route leads back to the library', async ({ app }) => {
  await app.launch();
  await app.openPath('/no-such-page');
  await app.press('Go to Library');

  await expect(app.getHeading('Scan your first cover')).toBeVisible();
});

test('a link cannot skip the disclaimer', async ({ app }) => {
  await app.openPath('/scan');
  await expect(app.getButton('I understand')).toBeVisible();
});

test('each screen sets the page title', async ({ app, page }) => {
  await app.launch();
  await app.press('Settings');
  await expect(page).toHaveTitle('Settings · Spinetick');
  await app.press('Back');
  await expect(page).toHaveTitle('Library · Spinetick');
});

test('a tap outside a sheet closes it', async ({ app, page }) => {
  await app.launch();
  await app.press('Settings');
  await app.press('Theme');
  await app.getControl('radio', 'Dark').hover();
  await page.mouse.click(200, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the chosen theme is kept', async ({ app, page }) => {
  await app.launch();
  await app.press('Settings');
  await app.press('Theme');
  await app.getControl('radio', 'Dark').click();
  await page.reload();

  await expect(app.getHeading('Settings')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('the sidebar switches tabs from a pushed screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.launchWithLibrary({ comics: [buildComic()] });
  await app.getComicCards().click();
  await app.openTab('Collections');

  await expect(app.getHeading('No collections yet')).toBeVisible();
});

test('a second tab waits until the first is closed', async ({ app, page, context }) => {
  await app.launchWithLibrary({ comics: [buildComic()] });
  const secondTab = new AppDriver(await context.newPage(), app.baseUrl);
  await secondTab.openPath('/');
  await expect(secondTab.getHeading('Spinetick is open in another tab')).toBeVisible();

  await page.close();
  await secondTab.press('Retry');

  await secondTab.expectComicNames(['Harbor Patrol #12']);
});

test.describe(() => {
  test.use({ expectedErrorPattern: /Error|Schema version/ });

  const headerFaults = [
    {
      description: 'from a newer version',
      offset: 60,
      bytes: [0, 0, 0, 99],
      heading: 'Update Spinetick',
    },
    {
      description: 'with an invalid page size',
      offset: 16,
      bytes: [0, 3],
      heading: 'Your library won’t open',
    },
  ];
  for (const { description, offset, bytes, heading } of headerFaults) {
    test(`a database ${description} gets a clear screen and is not overwritten`, async ({
      app,
    }) => {
      await app.launchWithLibrary({ comics: [buildComic()] });
      const originalBytes = await patchDatabaseHeader(app, offset, bytes);
      await expect(app.getHeading(heading)).toBeVisible();

      await patchDatabaseHeader(app, offset, originalBytes);
      await app.expectComicNames(['Harbor Patrol #12']);
    });
  }

  test('a render error gets a screen with a working Retry', async ({ app, page }) => {
    await app.launchWithLibrary({ comics: [buildComic()] });
    await expect(app.getStats()).toBeVisible();
    // The stats header formats its count with this method.
    const originalMethod = await page.evaluateHandle(() => Number.prototype.toLocaleString);
    await page.evaluate(() => Reflect.set(Number.prototype, 'toLocaleString', undefined));
    await app.getControl('checkbox', 'Golden').click();
    await expect(app.getHeading('Something went wrong')).toBeVisible();

    await originalMethod.evaluate((method) =>
      Reflect.set(Number.prototype, 'toLocaleString', method),
    );
    await app.press('Retry');

    await app.expectComicNames(['Harbor Patrol #12']);
  });
});
