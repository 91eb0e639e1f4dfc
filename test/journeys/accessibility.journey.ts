import { AxeBuilder } from '@axe-core/playwright';

import { PHONE_VIEWPORT } from '../support/chromium';
import { expect, test } from '../support/journey-fixtures';
import { buildComic } from '../support/library-builder';
import { visitAllScreens } from '../support/visit-screens';

const CONTROL_SELECTOR = 'button, input, [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => `target under 44 px: ${control.ariaLabel}`),
    );
}

for (const [colorScheme, viewport] of [
  ['light', PHONE_VIEWPORT],
  ['dark', { width: 1280, height: 800 }],
] as const) {
  test.describe(() => {
    test.use({ buildName: 'dev', colorScheme, viewport });

    test(`every screen is accessible in the ${colorScheme} theme`, async ({ app, page, model }) => {
      test.slow();
      const problems = [];
      await visitAllScreens(app, model, async (screenName) => {
        const findings = [
          ...(await findSeriousViolations(page)),
          ...(await findSmallTargets(page)),
        ];
        problems.push(...findings.map((finding) => `${screenName}: ${finding}`));
      });
      expect(problems).toEqual([]);
    });
  });
}

test.describe('with only a keyboard', () => {
  async function tabToControl(page, control) {
    await control.waitFor();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 1 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  }

  test.beforeEach(({ app }) => app.launchWithLibrary({ comics: [buildComic()] }));

  test('the focused control has an outline', async ({ app, page }) => {
    await tabToControl(page, app.getComicCards());
    await expect(app.getComicCards()).toHaveCSS('outline-width', '3px');
  });

  test('Space toggles a checkbox', async ({ app, page }) => {
    await tabToControl(page, app.getControl('checkbox', 'Golden'));
    await page.keyboard.press('Space');
    await expect(app.getControl('checkbox', 'Golden')).toBeChecked();
  });

  test('Escape closes a sheet and returns the focus', async ({ app, page }) => {
    await tabToControl(page, app.getButton('Sort'));
    await page.keyboard.press('Enter');
    await tabToControl(page, app.getControl('radio', 'Grade'));
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.getButton('Sort')).toBeFocused();
  });
});
