import sharp from 'sharp';

import { withBrowserSession } from './bench/browser-session';
import { exportBuild } from './support/app-builds';
import { createJsonFile } from './support/app-driver';
import { PHONE_VIEWPORT, writeCameraFeed } from './support/chromium';
import { buildExport } from './support/library-builder';
import { resolveProjectPath } from './support/paths';
import { buildSampleLibrary, SAMPLE_COMIC_IDS } from './support/sample-library';

// Draws the README's image from the production build and the sample covers.

const GAP = 16;
const IMAGE_LOAD_DELAY_MS = 3000;

exportBuild('production', 'web');
await writeCameraFeed();

const screenshots = await withBrowserSession(async ({ app }) => {
  async function captureScreen() {
    await app.page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
    return app.page.screenshot();
  }

  const library = buildSampleLibrary(
    SAMPLE_COMIC_IDS.filter((id) => id !== 'atomic-heron-1').toReversed(),
  );
  await app.press('Settings');
  await app.importFile(
    createJsonFile(buildExport({ ...library, collections: { 'Estate lot': library.comics } })),
  );
  await app.press('Back');
  await app.press('Later');
  await app.openCollection('Estate lot');
  await app.press('Scan into');
  await app.press('Take photo');
  const lotScreen = await captureScreen();

  await app.openPath('/');
  const libraryScreen = await captureScreen();
  await app.openCard('Atomic Heron #1');
  const resultScreen = await captureScreen();
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.getHeading('Condition').evaluate((heading) => heading.scrollIntoView());
  return [libraryScreen, lotScreen, resultScreen, await captureScreen()];
});

const columnWidth = PHONE_VIEWPORT.width + GAP;
await sharp({
  create: {
    width: screenshots.length * columnWidth + GAP,
    height: PHONE_VIEWPORT.height + 2 * GAP,
    channels: 3,
    background: '#E0E1E6',
  },
})
  .composite(
    screenshots.map((input, index) => ({ input, left: GAP + index * columnWidth, top: GAP })),
  )
  .toFile(resolveProjectPath('docs/images/screens.png'));
