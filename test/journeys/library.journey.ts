import { expect, test } from '../support/journey-fixtures';
import { buildComic } from '../support/library-builder';

const COMICS = [
  buildComic({ series: 'Alpha', coverDate: '1950', grade: 9, valueLow: 10, valueHigh: 30 }),
  buildComic({ series: 'Beta', coverDate: '1964', grade: 2, valueLow: 500, valueHigh: 700 }),
  buildComic({ series: 'Gamma', coverDate: '1965', grade: 4, valueLow: 50, valueHigh: 70 }),
];

function buildRun(issueCount) {
  return Array.from({ length: issueCount }, (_, index) =>
    buildComic({ issueNumber: String(issueCount - index) }),
  );
}

test('the header totals what an era chip lists', async ({ app }) => {
  await app.launchWithLibrary({ comics: COMICS });
  await app.getControl('checkbox', 'Silver').click();

  await app.expectComicNames(['Gamma #12', 'Beta #12']);
  await expect(app.getStats()).toContainText('$660');
});

test('the library sorts by value', async ({ app }) => {
  await app.launchWithLibrary({ comics: COMICS });
  await app.press('Sort');
  await app.getControl('radio', 'Value').click();

  await app.expectComicNames(['Beta #12', 'Gamma #12', 'Alpha #12']);
});

test('Select all deletes only the listed comics', async ({ app }) => {
  await app.launchWithLibrary({ comics: COMICS });
  await app.getControl('checkbox', 'Silver').click();
  await app.press('Select');
  await app.press('Select all');
  await app.press('Delete');
  await app.pressInDialog('Delete');
  await app.press('Show all comics');

  await app.expectComicNames(['Alpha #12']);
});

test('selected comics join a collection that is created in the sheet', async ({ app }) => {
  await app.launchWithLibrary({ comics: COMICS });
  await app.getButton(/^Alpha/).click({ delay: 800 });
  await app.getControl('checkbox', /^Beta/).click();
  await app.press('Add to collections');
  await app.press('New collection');
  await app.fill('Collection name', 'Attic');
  await app.press('Create');
  await expect(app.getControl('checkbox', 'Attic')).toBeChecked();
  await app.press('Done');

  await app.openCollection('Attic');
  await app.expectComicNames(['Beta #12', 'Alpha #12']);
});

test('the breakdown lists the gaps in a run', async ({ app }) => {
  await app.launchWithLibrary({
    comics: ['3', '5', '6', '10'].map((issueNumber) => buildComic({ issueNumber })),
  });
  await app.getStats().click();

  await expect(app.getText('missing #4, #7–9')).toBeVisible();
});

test('changing the currency first says how many comics it excludes', async ({ app }) => {
  await app.launchWithLibrary({ comics: COMICS });
  await app.press('Settings');
  await app.press('Display currency');
  await app.getControl('radio', /EUR/).click();
  await expect(app.getText(/3 comics valued in another currency/)).toBeVisible();
  await app.press('Switch');
  await app.press('Back');

  await expect(app.getStats()).toContainText('excluded (3): $560 – $800');
});

test('the last of 400 comics is reached by scrolling, with few cards mounted', async ({
  app,
  page,
}) => {
  await app.launchWithLibrary({ comics: buildRun(400) });
  await app.getComicCards().first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getButton(/#400,/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await app.getComicCards().count()).toBeLessThan(60);
});

test('an edit does not make the hidden library mount every card', async ({ app, page }) => {
  await app.launchWithLibrary({ comics: buildRun(400) });
  await app.openCard('Harbor Patrol #1');
  await app.press('Edit fields');
  await app.fill('Series', 'Edited');
  await app.press('Save');
  await expect(app.getHeading('Edited #1')).toBeVisible();

  expect(await page.locator('[aria-label*=", grade "]').count()).toBeLessThan(60);
});

test.describe('the scroll position', () => {
  async function scrollAndGetVisibleCard(app) {
    await app.launchWithLibrary({ comics: buildRun(200) });
    await app.getComicCards().first().hover();
    await app.page.mouse.wheel(0, 6000);
    const card = app.getButton(/#79,/);
    await card.scrollIntoViewIfNeeded();
    await expect(card).toBeInViewport();
    return card;
  }

  test('returns to the top for a new sort order', async ({ app }) => {
    await scrollAndGetVisibleCard(app);
    await app.press('Sort');
    await app.getControl('radio', 'Issue').click();
    await expect(app.getButton(/#1,/)).toBeInViewport();
  });

  test('survives opening a comic', async ({ app }) => {
    const card = await scrollAndGetVisibleCard(app);
    await card.click();
    await app.press('Back');
    await expect(card).toBeInViewport();
  });

  test('survives unfolding the device', async ({ app, page }) => {
    const card = await scrollAndGetVisibleCard(app);
    await page.setViewportSize({ width: 834, height: 1112 });
    await expect.poll(async () => (await card.boundingBox()).width).toBeGreaterThan(150);
    await expect(card).toBeInViewport();
  });
});
