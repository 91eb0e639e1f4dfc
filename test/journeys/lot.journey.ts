import sharp from 'sharp';

import { createReadingReply, getDefaultReply } from '../support/app-servers';
import { expect, test } from '../support/journey-fixtures';

test.use({ buildName: 'dev', serverConfig: { rateLimitPerMinute: 100_000 } });

/** Each photo has its own height, which identifies it in the model's requests. */
function createPhotoFiles(photoCount, firstHeight = 64) {
  return Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp({
        create: { width: 200, height: firstHeight + index, channels: 3, background: 'teal' },
      })
        .jpeg()
        .toBuffer(),
    })),
  );
}

async function startPremiumLot(app) {
  await app.launch();
  await app.chooseDevOption('Plan', 'Yearly');
  await app.startLot('Estate lot');
}

test('a lot takes one tap a book and keeps a running total', async ({ app }) => {
  await startPremiumLot(app);
  for (let shotCount = 0; shotCount < 5; shotCount += 1) await app.press('Take photo');

  await expect(app.getText('5 priced · $4,500')).toBeVisible();
});

test('the last shot can be undone', async ({ app }) => {
  await startPremiumLot(app);
  await app.press('Take photo');
  await app.press('Take photo');
  await app.press('Undo shot 2');

  await expect(app.getText('Shot 2 undone')).toBeVisible();
  await expect(app.getText('1 priced · $900')).toBeVisible();
});

test('a shot without a cover is named in a notice', async ({ app, model }) => {
  model.enqueueReplies(createReadingReply('night-ferry-9'), createReadingReply('mug'));
  await startPremiumLot(app);
  await app.chooseFiles('Pick from gallery', await createPhotoFiles(2));

  await expect(app.getText('shot 2, after Night Ferry #9')).toBeVisible();
});

test('a free user’s fourth photo waits for Premium', async ({ app, model }) => {
  await app.launch();
  await app.openScanner();
  await app.chooseFiles('Pick from gallery', await createPhotoFiles(4));

  await expect(app.getButton('Photo: Needs Premium')).toBeVisible();
  expect(model.requests).toHaveLength(3);

  await app.press('Unlock');
  await app.press('Subscribe');
  await expect(app.getComicCards()).toHaveCount(4);
});

test.describe(() => {
  test.use({ serverConfig: { analyzeTimeoutMs: 4000 } });

  const faults = {
    stalls: { kind: 'stall' },
    'returns 429': { kind: 'status', status: 429, retryAfterSeconds: 30 },
    dies: { kind: 'drop' },
  };
  for (const [description, faultyReply] of Object.entries(faults)) {
    test(`when the model ${description} in a lot, the rest waits and Retry all finishes it`, async ({
      app,
      model,
    }) => {
      model.enqueueReplies(createReadingReply('night-ferry-9'));
      model.setOptions({ defaultReply: () => faultyReply });
      await startPremiumLot(app);
      await app.chooseFiles('Pick from gallery', await createPhotoFiles(12));
      await app.press('Close');
      await app.openCollection('Estate lot');
      await expect(app.getText('1 of 12 priced')).toBeVisible();
      await expect(app.getStats()).toContainText(/\d+ pending, \d+ failed/);

      model.setOptions({ defaultReply: getDefaultReply });
      await expect(app.getButton('Photo: Analyzing…')).toHaveCount(0);
      await app.press('Retry all');

      await expect(app.getStats()).not.toContainText('Not in the total');
    });
  }
});

test('300 offline captures survive three kills: none lost, none doubled', async ({
  app,
  page,
  context,
  model,
}) => {
  test.slow();
  model.setOptions({
    defaultReply: async ({ image }) =>
      createReadingReply('mecha-marmots-2', {
        title: String((await sharp(image).metadata()).height),
      }),
  });
  await startPremiumLot(app);
  await context.setOffline(true);
  await app.chooseFiles('Pick from gallery', await createPhotoFiles(300));
  await app.getText('300 pending').waitFor({ timeout: 0 });
  await context.setOffline(false);

  for (const requestCount of [30, 120, 210]) {
    await expect
      .poll(() => model.requests.length, { timeout: 0, intervals: [20] })
      .toBeGreaterThan(requestCount);
    await page.reload();
  }
  await app.getText('300 priced').waitFor({ timeout: 0 });

  await app.openPath('/settings');
  const { comics, photos } = JSON.parse(await app.downloadText('Export'));
  expect(comics.map(({ title }) => Number(title))).toEqual(
    Array.from({ length: 300 }, (_, index) => 64 + index),
  );
  expect(Object.keys(photos)).toHaveLength(300);
});
