import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '../support/journey-fixtures';
import { BUILD_DIRECTORIES } from '../support/paths';

const DEV_ONLY_STRINGS = ['Dev controls', 'dev-customer', 'Sample record', 'Atomic Heron'];

function findDevOnlyStrings(buildName, platform) {
  const directory = join(BUILD_DIRECTORIES[buildName], '_expo/static/js', platform);
  const bundles = readdirSync(directory).map((name) => readFileSync(join(directory, name), 'utf8'));
  expect(bundles.some((bundle) => bundle.includes('Scan your first cover'))).toBe(true);
  return DEV_ONLY_STRINGS.filter((text) => bundles.some((bundle) => bundle.includes(text)));
}

for (const platform of ['web', 'ios', 'android']) {
  test(`the production ${platform} bundle holds no stand-in`, () => {
    expect(findDevOnlyStrings('production', platform)).toEqual([]);
  });
}

test.describe('the dev build', () => {
  test.use({ buildName: 'dev' });

  test('holds the stand-ins', () => {
    expect(findDevOnlyStrings('dev', 'web')).toEqual(DEV_ONLY_STRINGS);
  });

  test('loads a sample library', async ({ app }) => {
    await app.launch();
    await app.press('Dev controls');
    await app.press('Load the sample library');

    await expect(app.getStats()).toHaveAccessibleName(/12 comics/);
  });

  test('scans a sample cover with the chosen reply', async ({ app }) => {
    await app.launch();
    await app.chooseDevOption('Next reply', 'A fixed valid record');
    await app.press('Dev controls');
    await app.press('Scan a sample cover');
    await app.press('Rocket Ranch #7');

    await expect(app.getHeading('Sample record #1')).toBeVisible();
  });
});
