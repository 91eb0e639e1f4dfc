import { createReadingReply } from '../support/app-servers';
import { expect, test } from '../support/journey-fixtures';
import { buildComic } from '../support/library-builder';
import { buildSampleLibrary } from '../support/sample-library';

async function openSample(app, coverId) {
  await app.launchWithLibrary(buildSampleLibrary([coverId]));
  await app.getComicCards().click();
}

async function openEditForm(app) {
  await openSample(app, 'atomic-heron-1');
  await app.press('Edit fields');
}

test('a result shows the evidence for its appraisal', async ({ app }) => {
  await openSample(app, 'atomic-heron-1');

  await expect(app.getText('along the spine')).toBeVisible();
  await expect(app.getText(/^Likely \d/)).toBeVisible();
  await expect(app.getControl('img', /\$900 in grade 4\.5/)).toBeVisible();
  await expect(app.getText('12¢ cover price fits 1963')).toBeVisible();
  await expect(app.getButton('Check in three steps')).toBeVisible();
});

test('a defect that caps the grade says so', async ({ app }) => {
  const defects = [{ kind: 'tape', severity: 'heavy', zone: 'top' }];
  await app.launchWithLibrary({ comics: [buildComic({ grade: 4, details: { defects } })] });
  await app.getComicCards().click();

  await expect(app.getText('Caps the grade at 4.0')).toBeVisible();
});

test('a second copy is a second record with a notice', async ({ app }) => {
  await app.launchWithLibrary(buildSampleLibrary(['atomic-heron-1']));
  await app.scanFromGallery();

  await expect(app.getText('You have another copy of this issue')).toBeVisible();
});

test('the originality answer sets the value, and can be changed', async ({ app }) => {
  await openSample(app, 'tales-from-the-trench-15');
  await expect(app.getValueBlock()).toContainText(/If a reprint.*\$3 – \$15.*If original.*\$2,600/);

  await app.press('It’s an original');
  await expect(app.getValueBlock()).toContainText(/Estimated value.*\$2,600/);

  await app.press('Change answer');
  await app.press('It’s a reprint');
  await expect(app.getValueBlock()).toContainText(/Estimated value.*\$3 – \$15/);
});

test('a runner-up gets a free re-estimate', async ({ app, model }) => {
  model.enqueueReplies(
    createReadingReply('senorita-centella-5', { issueNumber: '3', valueLow: 200, valueHigh: 700 }),
  );
  await openSample(app, 'senorita-centella-5');
  await expect(app.getText(/check the fields against your copy/)).toBeVisible();

  await app.press('Señorita Centella #3');
  await app.press('Re-estimate');

  await expect(app.getValueBlock()).toContainText('$200 – $700');
  await expect(app.getHeading('Señorita Centella #3')).toBeVisible();
  await expect(app.getText('Value out of date')).toBeHidden();
  await app.expectFreeScansLeft(3);
});

test('fields are saved as people type them', async ({ app }) => {
  await openEditForm(app);
  await app.fill('Cover date', '1/1974');
  await app.getControl('checkbox', 'Newsstand').click();
  await app.fill('Grade', '9,4');
  await app.fill('Low value (USD)', '12,50');
  await app.fill('High value (USD)', '$1,200.50');
  await app.press('Save');

  await expect(app.getValueBlock()).toContainText(/9\.4.*Near Mint.*\$12\.50 – \$1,200\.50/);
  await expect(app.getText('Bronze Age')).toBeVisible();
  await expect(app.getText('Newsstand')).toBeVisible();
  await expect(app.getText('Corrected by you')).toBeVisible();
});

test('an invalid field shows its error and is not saved', async ({ app, page }) => {
  await openEditForm(app);
  await app.fill('Grade', '11');
  await app.press('Save');

  await expect(page.getByRole('alert')).toHaveText('Enter a grade from 0.5 to 10.');
  await expect(app.getControl('textbox', 'Grade')).toBeFocused();
});

test('leaving the form asks before discarding typed text', async ({ app }) => {
  await openEditForm(app);
  await app.fill('Series', 'Another series');
  await app.press('Cancel');
  await app.pressInDialog('Discard');

  await expect(app.getHeading('Atomic Heron #1')).toBeVisible();
});

test('a link to a deleted comic gets a proper screen', async ({ app, page }) => {
  await openSample(app, 'atomic-heron-1');
  await app.press('Delete');
  const comicUrl = page.url();
  await app.pressInDialog('Delete');
  await expect(app.getHeading('Scan your first cover')).toBeVisible();

  await page.goto(comicUrl);

  await expect(app.getHeading('Comic not found')).toBeVisible();
});

test('a new grade re-prices the comic', async ({ app }) => {
  await openEditForm(app);
  await app.fill('Grade', '2.5');
  await app.press('Save');

  await expect(app.getValueBlock()).toContainText(/2\.5.*Estimated value/);
  await expect(app.getValueBlock()).not.toContainText('$1,400');
});
