import { addDays } from 'date-fns/addDays';

import { DEFAULT_ANSWER } from '../support/app-servers';
import { expect, test } from '../support/journey-fixtures';
import { buildComic } from '../support/library-builder';
import { getCoverPath } from '../support/paths';
import { SAMPLE_COMIC_IDS } from '../support/sample-library';

async function launchAndSpendFreeScans(app) {
  await app.launch();
  await app.openScanner();
  await app.chooseFiles('Pick from gallery', SAMPLE_COMIC_IDS.slice(0, 3).map(getCoverPath));
  await expect(app.getComicCards()).toHaveCount(3);
}

async function openPaywall(app) {
  await app.press('Settings');
  await app.press('Get Premium');
}

test('a build without a store says that plans can’t be bought', async ({ app }) => {
  await app.launch();
  await openPaywall(app);

  await expect(app.getText('Plans can’t be bought in this build')).toBeVisible();
});

test.describe('with a store', () => {
  test.use({ buildName: 'dev' });

  test('a purchase carries on to the camera', async ({ app }) => {
    await launchAndSpendFreeScans(app);
    await app.openScanner();
    await app.getControl('radio', 'Weekly, $3.99').click();
    await app.press('Subscribe');

    await expect(app.getButton('Take photo')).toBeEnabled();
    await app.openPath('/settings');
    await expect(app.getButton('Premium · Weekly')).toBeVisible();
  });

  test('a purchase sends the question that was waiting', async ({ app }) => {
    await app.launchWithLibrary({ comics: [buildComic()] });
    await app.getComicCards().click();
    await app.press('Ask the expert');
    for (const answerCount of [1, 2, 3]) {
      await app.askQuestion(`Question ${answerCount}`);
      await expect(app.getText(DEFAULT_ANSWER)).toHaveCount(answerCount);
    }
    await app.askQuestion('Question 4');
    await app.press('Subscribe');

    await expect(app.getText(DEFAULT_ANSWER)).toHaveCount(4);
  });

  test('Restore brings back a plan', async ({ app }) => {
    await app.launch();
    await app.chooseDevOption('Store', 'Has a plan to restore');
    await openPaywall(app);
    await app.press('Restore');

    await expect(app.getButton('Premium · Yearly')).toBeVisible();
  });

  for (const [storeBehavior, buttonName, expectedMessage] of [
    ['Works', 'Restore', 'Nothing to restore'],
    ['Purchase is cancelled', 'Subscribe', 'Purchase cancelled'],
    ['Purchase fails', 'Subscribe', 'The purchase didn’t go through'],
    ['Unreachable', 'Retry', 'The store can’t be reached'],
  ]) {
    test(`Paywall can say "${expectedMessage}"`, async ({ app }) => {
      await app.launch();
      await app.chooseDevOption('Store', storeBehavior);
      await openPaywall(app);
      await app.press(buttonName);

      await expect(app.getText(expectedMessage)).toBeVisible();
    });
  }

  for (const [dayCount, expectedButtonName] of [
    [2, 'Take photo'],
    [4, 'Subscribe'],
  ] as const) {
    test(`after ${dayCount} days without the store, Scan leads to "${expectedButtonName}"`, async ({
      app,
      page,
    }) => {
      await launchAndSpendFreeScans(app);
      await app.chooseDevOption('Plan', 'Yearly');
      await app.chooseDevOption('Store', 'Unreachable');
      await page.clock.setSystemTime(addDays(new Date(), dayCount));
      await page.reload();
      await app.openScanner();

      await expect(app.getButton(expectedButtonName)).toBeVisible();
    });
  }

  test('a store that never answers does not hold up the camera', async ({ app }) => {
    await launchAndSpendFreeScans(app);
    await app.chooseDevOption('Plan', 'Yearly');
    await app.chooseDevOption('Store', 'Never answers');
    await app.openScanner();

    await expect(app.getButton('Take photo')).toBeEnabled();
  });
});
