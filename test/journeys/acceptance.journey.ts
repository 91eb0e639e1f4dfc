import { createJsonFile } from '../support/app-driver';
import { createReadingReply, DEFAULT_ANSWER } from '../support/app-servers';
import { expect, test } from '../support/journey-fixtures';
import { buildComic, buildMessage } from '../support/library-builder';
import { getCoverPath } from '../support/paths';
import { buildSampleLibrary, SAMPLE_COMIC_IDS } from '../support/sample-library';

test('check 1: a fresh install shows the empty library and Scan', async ({ app, page }) => {
  await app.openPath('/');
  await expect(app.getText(/not professional appraisals/)).toBeVisible();
  await app.press('I understand');

  await expect(app.getHeading('Scan your first cover')).toBeVisible();
  await expect(app.getButton('Scan').first()).toBeVisible();

  await page.reload();
  await expect(app.getHeading('Scan your first cover')).toBeVisible();
});

test('check 2: a free scan shows the result and counts as one', async ({ app }) => {
  await app.launch();
  await app.scanWithCamera();

  await expect(app.getHeading('Atomic Heron #1')).toBeVisible();
  await expect(app.getText(/^[A-Z].* · [A-Z][a-z]+ 1963$/)).toBeVisible();
  await expect(app.getText(/^Silver Age$/)).toBeVisible();
  await expect(app.getText(/High confidence · \d+%/)).toBeVisible();
  await expect(app.getValueBlock()).toContainText(/4\.5.*Very Good.*USD.*\$400 – \$1,400/);
  await app.expectFreeScansLeft(2);
});

test('check 3: a mug is not a comic and is not counted', async ({ app, model }) => {
  await app.launch();
  await app.scanWithCamera();
  await expect(app.getValueBlock()).toBeVisible();
  await app.press('Back');

  model.enqueueReplies(createReadingReply('mug'));
  await app.scanWithCamera();

  await expect(app.getHeading('No comic cover found')).toBeVisible();
  await app.press('Back');
  await expect(app.getStats()).toHaveAccessibleName(/: 1 comic,/);
  await app.expectFreeScansLeft(2);
});

test('check 4: after three scans, Scan opens Paywall', async ({ app }) => {
  await app.launch();
  await app.openScanner();
  await app.chooseFiles('Pick from gallery', SAMPLE_COMIC_IDS.slice(0, 3).map(getCoverPath));
  await expect(app.getComicCards()).toHaveCount(3);

  await app.openScanner();

  await expect(app.getHeading('Price the whole box')).toBeVisible();
  await expect(app.getButton('Take photo')).toBeHidden();
});

test('check 5: an offline scan is pending, and Retry completes it online', async ({
  app,
  context,
  model,
}) => {
  await app.launch();
  await context.setOffline(true);
  await app.scanWithCamera();
  await expect(app.getHeading('No connection')).toBeVisible();
  await app.press('Go to Library');
  await expect(app.getButton('Photo: Pending')).toBeVisible();

  // The scan starts by itself once online. Failing that attempt leaves the work to Retry.
  model.enqueueReplies({ kind: 'drop' });
  await context.setOffline(false);
  await expect(app.getButton('Photo: Failed')).toBeVisible();
  await app.press('Retry');

  await app.expectComicNames(['Atomic Heron #1']);
});

test('check 6: a comic outlives one of its two collections', async ({ app }) => {
  await app.launchWithLibrary({ comics: [buildComic()], collections: { Keys: [], Attic: [] } });
  await app.openCard('Harbor Patrol #12');
  await app.press('Add to collections');
  await app.getControl('checkbox', 'Keys').click();
  await app.getControl('checkbox', 'Attic').click();
  await app.press('Done');
  await app.press('Back');

  await app.openCollection('Keys');
  await app.expectComicNames(['Harbor Patrol #12']);
  await app.press('Options');
  await app.pressInDialog('Delete');
  await expect(app.getHeading('Delete “Keys”?')).toBeVisible();
  await app.pressInDialog('Delete');
  await expect(app.getButton(/^Attic, 1 comic/)).toBeVisible();
  await expect(app.getButton(/^Keys,/)).toBeHidden();

  await app.openCard('Attic');
  await app.expectComicNames(['Harbor Patrol #12']);
  await app.press('Back');
  await app.openTab('Comics');
  await app.expectComicNames(['Harbor Patrol #12']);
});

test('check 7: a collection totals 40–70 with a midpoint of 55', async ({ app }) => {
  await app.launchWithLibrary({
    comics: [
      buildComic({ issueNumber: '1', valueLow: 10, valueHigh: 20, grade: 4 }),
      buildComic({ issueNumber: '2', valueLow: 30, valueHigh: 50, grade: 7 }),
      buildComic({ issueNumber: '3' }),
    ],
    collections: { Lot: [] },
  });
  await app.openCollection('Lot');
  await app.press('Add comics');
  await app.getControl('checkbox', /#1,/).click();
  await app.getControl('checkbox', /#2,/).click();
  await app.press('Add 2 comics');

  await expect(app.getStats()).toHaveText('Estimated value$55$40 – $70Comics2Avg grade5.5');
});

test('check 8: a lowercase publisher name lists only that publisher', async ({ app }) => {
  await app.launchWithLibrary({
    comics: [
      buildComic({ series: 'Iron Man', publisher: 'Marvel Comics' }),
      buildComic({ series: 'Captain Marvel', publisher: 'Fawcett' }),
      buildComic({ series: 'Batman', publisher: 'DC' }),
      buildComic({ series: 'Daredevil', publisher: 'Marvel' }),
    ],
  });

  await app.fill('Search', 'marvel');
  await app.expectComicNames(['Daredevil #12', 'Iron Man #12']);

  await app.press('Show 1 other match');
  await app.expectComicNames(['Daredevil #12', 'Captain Marvel #12', 'Iron Man #12']);
});

test('check 9: Check marketplace searches for "series #issue year"', async ({ app, context }) => {
  await context.route('https://www.ebay.com/**', (route) => route.fulfill({ body: 'Listings' }));
  await app.launchWithLibrary({ comics: [buildComic({ series: 'Moth & Lantern' })] });
  await app.openCard('Moth & Lantern #12');

  const [marketplacePage] = await Promise.all([
    context.waitForEvent('page'),
    app.press('Check marketplace'),
  ]);

  await expect(marketplacePage).toHaveURL(
    (url) => url.searchParams.get('_nkw') === 'Moth & Lantern #12 1964',
  );
});

test('check 10: the fourth question opens Paywall', async ({ app, model }) => {
  await app.launchWithLibrary({ comics: [buildComic()] });
  await app.openCard('Harbor Patrol #12');
  await app.press('Ask the expert');
  for (const questionNumber of [1, 2, 3]) {
    await app.askQuestion(`Question ${questionNumber}`);
    await expect(app.getText(DEFAULT_ANSWER)).toHaveCount(questionNumber);
  }

  await app.askQuestion('Question 4');

  await expect(app.getHeading('Price the whole box')).toBeVisible();
  expect(model.requests).toHaveLength(3);
});

test('check 11: an export restores comics, collections, chats and photos', async ({ app }) => {
  const { comics, photos } = buildSampleLibrary(SAMPLE_COMIC_IDS.slice(0, 5));
  await app.launchWithLibrary({
    comics,
    photos,
    collections: { Golden: comics.slice(0, 2), Everything: comics },
    chatMessages: [
      buildMessage(comics[0]),
      buildMessage(comics[0], { role: 'assistant', text: 'Tape.' }),
    ],
  });
  await app.press('Settings');
  const exportBefore = JSON.parse(await app.downloadText('Export'));

  await app.deleteAllData();
  await app.importFile(createJsonFile(exportBefore), 'Replace');

  const exportAfter = JSON.parse(await app.downloadText('Export'));
  expect(exportAfter.photos).toEqual(photos);
  expect(exportAfter.comics).toEqual(
    comics.map((comic) => ({ ...comic, photoPath: expect.any(String) })),
  );
  expect(exportAfter.collections).toEqual(exportBefore.collections);
  expect(exportAfter.memberships).toHaveLength(7);
  expect(exportAfter.chatMessages.map(({ text }) => text)).toEqual(['Why this grade?', 'Tape.']);
  await app.press('Back');
  await expect(app.getComicCards()).toHaveCount(5);
});

test.describe(() => {
  test.use({ permissions: [] });

  test('check 12: a denied camera offers settings and the gallery', async ({ app }) => {
    await app.launch();
    await app.openScanner();

    await expect(app.getText(/needs the camera to photograph a cover/)).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
    await expect(app.getButton('Pick from gallery')).toBeVisible();
  });
});
