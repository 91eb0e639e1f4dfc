import { expect, test } from '../support/journey-fixtures';
import { buildComic } from '../support/library-builder';

test.beforeEach(async ({ app }) => {
  const comics = [
    buildComic({ series: 'Alpha', grade: 9, valueLow: 10, valueHigh: 30 }),
    buildComic({ series: 'Beta', grade: 2, valueLow: 500, valueHigh: 700 }),
  ];
  await app.launchWithLibrary({ comics, collections: { Attic: comics } });
  await app.openTab('Collections');
});

test('a name that is taken gets an error beside the field', async ({ app, page }) => {
  await app.press('Create');
  await app.fill('Collection name', ' attic ');
  await app.press('Save');

  await expect(page.getByRole('alert')).toHaveText('You already have a collection called “Attic”.');
});

test('a long press renames a collection', async ({ app }) => {
  await app.getButton(/^Attic, 2 comics/).click({ delay: 800 });
  await app.press('Rename');
  await app.fill('Collection name', 'Loft');
  await app.press('Save');

  await expect(app.getButton('Loft, 2 comics · avg grade 5.5, $620')).toBeVisible();
});

test('the sort order is remembered', async ({ app, page }) => {
  await app.openCard('Attic');
  await app.getControl('radio', 'Grade').click();
  await expect(app.getControl('radio', 'Grade')).toBeChecked();
  await page.reload();

  await app.expectComicNames(['Alpha #12', 'Beta #12']);
});

test('Remove can be undone', async ({ app }) => {
  await app.openCard('Attic');
  await app.press('Remove Beta #12');
  await app.expectComicNames(['Alpha #12']);
  await app.press('Undo');

  await app.expectComicNames(['Beta #12', 'Alpha #12']);
});

test('the dealer’s offer appears once it is turned on', async ({ app }) => {
  await app.openCard('Attic');
  await expect(app.getStats()).toBeVisible();
  await expect(app.getText(/Offer at/)).toBeHidden();

  await app.press('Options');
  await app.getControl('switch', 'Dealer’s offer').click();
  await app.press('Raise the offer');

  await expect(app.getText('Offer at 45%$279')).toBeVisible();
});
