import { AppDriver, createJsonFile } from '../support/app-driver';
import { expect, test } from '../support/journey-fixtures';
import { buildComic, buildExport } from '../support/library-builder';
import { buildSampleLibrary } from '../support/sample-library';

async function openSettingsWithOneComic(app) {
  await app.launchWithLibrary({ comics: [buildComic()] });
  await app.press('Settings');
}

async function expectOldLibrary(app) {
  await app.openPath('/');
  await app.expectComicNames(['Harbor Patrol #12']);
}

test('a library moves to a fresh profile with its photos byte for byte', async ({
  app,
  browser,
}) => {
  const library = buildSampleLibrary();
  await app.launchWithLibrary(library);
  await app.press('Settings');
  const exportedText = await app.downloadText('Export');
  await expect(app.getText(/Last export: \d/)).toBeVisible();

  const otherDevice = new AppDriver(await browser.newPage(), app.baseUrl);
  await otherDevice.launch();
  await otherDevice.press('Settings');
  await otherDevice.importFile(createJsonFile(exportedText));

  expect(JSON.parse(await otherDevice.downloadText('Export')).photos).toEqual(library.photos);
  await otherDevice.page.close();
});

test('Merge shows what the file holds, then what it added and skipped', async ({ app }) => {
  const comics = [buildComic(), buildComic()];
  await app.launchWithLibrary({ comics: [comics[0]] });
  await app.press('Settings');
  await app.chooseFiles('Import', createJsonFile(buildExport({ comics })));
  await expect(app.getText('It holds 2 comics')).toBeVisible();
  await app.press('Merge');

  await expect(app.getText(/Added 1 comic.*Skipped 1 comic/)).toBeVisible();
});

test('a truncated file is refused and changes nothing', async ({ app }) => {
  await openSettingsWithOneComic(app);
  await app.chooseFiles(
    'Import',
    createJsonFile(JSON.stringify(buildExport(buildSampleLibrary())).slice(0, -9)),
  );

  await expect(app.getHeading("This file isn't a library export")).toBeVisible();
  await expectOldLibrary(app);
});

test('a cancelled import changes nothing', async ({ app, page }) => {
  await openSettingsWithOneComic(app);
  await app.chooseFiles('Import', createJsonFile(buildExport(buildSampleLibrary())));
  await app.getButton('Replace').waitFor();
  await app.press('Cancel');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectOldLibrary(app);
});

test('an import that runs out of space changes nothing', async ({ app, page, context }) => {
  await openSettingsWithOneComic(app);
  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: app.baseUrl,
    quotaSize: usage + 400_000,
  });
  await app.chooseFiles('Import', createJsonFile(buildExport(buildSampleLibrary())));

  await expect(app.getHeading('The import didn’t finish')).toBeVisible();
  await expectOldLibrary(app);
});

test('a collection’s CSV lists only its comics', async ({ app }) => {
  const comics = [buildComic({ series: '=Señorita' }), buildComic({ series: 'Other' })];
  await app.launchWithLibrary({ comics, collections: { 'Lot 1/2': [comics[0]] } });
  await app.openTab('Collections');
  await app.press('Options for Lot 1/2');

  const lines = (await app.downloadText('Spreadsheet (CSV)')).trimEnd().split('\r\n');

  expect(lines).toEqual([
    expect.stringMatching(/^\uFEFFSeries,/),
    expect.stringMatching(/^"'=Señorita",12,/),
  ]);
});

test('the printable inventory has thumbnails, totals, the date and the disclaimer', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.print = () => {
      const imageWidths = [...document.images].map((image) => image.naturalWidth);
      window.top.printedPage = { text: document.body.textContent, imageWidths };
    };
  });
  await app.launchWithLibrary(buildSampleLibrary(['atomic-heron-1', 'tales-from-the-trench-15']));
  await app.press('Settings');
  await app.press('Printable inventory');

  await expect
    .poll(() => page.evaluate(() => window.printedPage))
    .toEqual({
      text: expect.stringMatching(
        /\d+ \w+ 20\d\d.*Estimated value \$909.*not professional appraisals.*Originality unconfirmed/s,
      ),
      imageWidths: [360, 360],
    });
});
