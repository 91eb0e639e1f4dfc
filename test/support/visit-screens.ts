import { expect } from '@playwright/test';

import { type AppDriver, createJsonFile } from './app-driver';
import { createReadingReply } from './app-servers';
import { buildComic, buildExport, buildMessage } from './library-builder';
import type { ModelServer } from './model-server';
import { buildSampleLibrary } from './sample-library';

type InspectScreen = (screenName: string) => Promise<void>;

const LONG_SERIES = 'The Astonishingly Protracted Adventures of Professor Pettigrew and Friends';

function buildVariedExport() {
  const { comics: samples, photos } = buildSampleLibrary([
    'rocket-ranch-7',
    'crypt-of-clocks-12',
    'atomic-heron-4',
    'night-ferry-9',
    'voltaic-50',
    'senorita-centella-5',
    'tales-from-the-trench-15',
    'atomic-heron-1',
  ]);
  const longComic = {
    ...buildComic({
      series: LONG_SERIES,
      issueNumber: '1000',
      grade: 9,
      valueLow: 1_250_000,
      valueHigh: 3_750_000,
    }),
    details: null,
  };
  const heron = samples.at(-1);
  return buildExport({
    comics: [...samples, longComic],
    photos,
    collections: {
      'Silver Age': [...samples.filter(({ era }) => era === 'silver'), longComic],
      'To sell': [],
    },
    chatMessages: [
      buildMessage(heron),
      buildMessage(heron, {
        role: 'assistant',
        text: 'Mostly the spine: it shows **many** ticks.\n\nI only know the front cover.',
      }),
      buildMessage(heron, { text: 'Should I press it?', state: 'failed' }),
    ],
  });
}

async function visitFirstRunScreens(
  app: AppDriver,
  model: ModelServer,
  inspectScreen: InspectScreen,
) {
  await app.openPath('/');
  await app.getButton('I understand').waitFor();
  await inspectScreen('onboarding');
  await app.press('I understand');
  await app.getHeading('Scan your first cover').waitFor();
  await inspectScreen('library-empty');
  await app.openTab('Collections');
  await app.getHeading('No collections yet').waitFor();
  await inspectScreen('collections-empty');

  model.enqueueReplies(createReadingReply('mug'), { kind: 'drop' }, { kind: 'stall' });
  await app.openScanner();
  await expect(app.getButton('Take photo')).toBeEnabled();
  await inspectScreen('camera');
  await app.press('Take photo');
  await app.getButton('Use photo').waitFor();
  await inspectScreen('crop');
  await app.press('Use photo');
  await app.getHeading('No comic cover found').waitFor();
  await inspectScreen('no-cover');

  await app.press('Retake');
  await app.press('Take photo');
  await app.press('Use photo');
  await app.getHeading('The scan failed').waitFor();
  await inspectScreen('scan-failed');
  await app.press('Go to Library');
  await app.getButton('Photo: Failed').waitFor();
  await inspectScreen('library-failed');
  await app.press('Retry');
  await app.press('Photo: Analyzing…');
  await app.getHeading('Analyzing…').waitFor();
  await inspectScreen('analyzing');
  await app.press('Back');
}

async function visitSettingsScreens(app: AppDriver, inspectScreen: InspectScreen) {
  await app.press('Settings');
  await app.getText('free scans left').waitFor();
  await inspectScreen('settings');
  await app.press('Get Premium');
  await expect(app.getButton('Subscribe')).toBeEnabled();
  await inspectScreen('paywall');
  await app.press('Close');
  await app.press('Delete all data');
  await inspectScreen('delete-all');
  await app.press('Cancel');
  await app.chooseFiles('Import', createJsonFile(buildVariedExport()));
  await app.getButton('Replace').waitFor();
  await inspectScreen('import');
  await app.press('Replace');
  await app.press('Done');
  await app.press('Back');
}

async function visitResultScreens(app: AppDriver, inspectScreen: InspectScreen) {
  const screenNamesByComic = {
    'Tales from the Trench #15': 'result-unconfirmed',
    'Señorita Centella #5': 'result-uncertain',
    'Voltaic #50': 'result-slab',
    [`${LONG_SERIES} #1000`]: 'result-long',
    'Atomic Heron #1': 'result',
  };
  for (const [comicName, screenName] of Object.entries(screenNamesByComic)) {
    await app.fill('Search', comicName);
    await app.expectComicNames([comicName]);
    await app.openCard(comicName);
    await app.getValueBlock().waitFor();
    await inspectScreen(screenName);
    await app.press('Back');
  }

  await app.openCard('Atomic Heron #1');
  const subscreens = [
    { opener: 'Edit fields', closer: 'Cancel', readyName: 'Save', screenName: 'edit' },
    { opener: 'Ask the expert', closer: 'Back', readyName: 'Send', screenName: 'chat' },
    { opener: 'Add to collections', closer: 'Done', readyName: 'Done', screenName: 'memberships' },
    {
      opener: 'View photo and its defects',
      closer: 'Close',
      readyName: 'Zoom',
      screenName: 'photo',
    },
  ];
  for (const { opener, closer, readyName, screenName } of subscreens) {
    await app.press(opener);
    await app.getButton(readyName).waitFor();
    await inspectScreen(screenName);
    await app.press(closer);
  }
  await app.press('Back');
}

async function visitLibraryScreens(app: AppDriver, inspectScreen: InspectScreen) {
  await app.fill('Search', 'qqqqqq');
  await app.getHeading('No comics match').waitFor();
  await inspectScreen('library-no-match');
  await app.press('Show all comics');
  await app.press('Later');
  await expect(app.getStats()).toHaveAccessibleName(/9 comics/);
  await inspectScreen('library');
  await app.press('Select');
  await app.getControl('checkbox', /^Atomic Heron #1,/).click();
  await inspectScreen('library-selection');
  await app.press('Close');
  await app.getStats().click();
  await app.getHeading('Value by era').waitFor();
  await inspectScreen('breakdown');
  await app.press('Back');
}

async function visitCollectionScreens(app: AppDriver, inspectScreen: InspectScreen) {
  await app.openTab('Collections');
  await app.getButton(/^Silver Age, 4 comics/).waitFor();
  await inspectScreen('collections');
  await app.openCard('Silver Age');
  await app.press('Options');
  await inspectScreen('collection-menu');
  await app.getControl('switch', 'Dealer’s offer').click();
  await app.getText('Offer at 40%').waitFor();
  await inspectScreen('collection');
  await app.press('Add comics');
  await app.getControl('checkbox', /^Voltaic/).click();
  await inspectScreen('add-comics');
  await app.press('Cancel');
  await app.press('Scan into');
  await app.press('Take photo');
  await app.getText('5 priced').waitFor();
  await inspectScreen('lot');
}

/** Navigates a fresh install of the dev build through every screen, and calls `inspectScreen` on each. */
export async function visitAllScreens(
  app: AppDriver,
  model: ModelServer,
  inspectScreen: InspectScreen,
) {
  await visitFirstRunScreens(app, model, inspectScreen);
  await visitSettingsScreens(app, inspectScreen);
  await visitResultScreens(app, inspectScreen);
  await visitLibraryScreens(app, inspectScreen);
  await visitCollectionScreens(app, inspectScreen);
  await app.openPath('/no-such-page');
  await app.getHeading('Page not found').waitFor();
  await inspectScreen('not-found');
}
