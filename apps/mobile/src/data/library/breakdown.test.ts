import { buildComic } from '@test-support/library-builder';
import { launchApp } from '@test-support/test-device';
import { expect, test } from 'vitest';

async function loadBreakdown(comics) {
  const app = await launchApp();
  await app.seedLibrary({ comics });
  return app.runQuery(app.queryBreakdown({}, 'USD'));
}

test('spellings of one publisher form one group in the display currency', async () => {
  const { byPublisher } = await loadBreakdown([
    buildComic({ publisher: 'Marvel' }),
    buildComic({ publisher: 'Marvel Comics' }),
    buildComic({ publisher: 'Marvel', currency: 'EUR' }),
  ]);
  expect(byPublisher).toEqual([{ name: 'Marvel', comicCount: 2, totalMidpoint: 400 }]);
});

test('gaps are found within one volume of a series', async () => {
  const { incompleteRuns } = await loadBreakdown([
    buildComic({ issueNumber: '1', details: { seriesYear: 1963 } }),
    buildComic({ issueNumber: '4', details: { seriesYear: 1963 } }),
    buildComic({ issueNumber: '2', details: { seriesYear: 1991 } }),
  ]);
  expect(incompleteRuns).toMatchObject([{ volumeYear: 1963, gaps: [{ first: 2, last: 3 }] }]);
});

test('an issue without a series year fills the gap in its volume', async () => {
  const { incompleteRuns } = await loadBreakdown([
    buildComic({ issueNumber: '1', details: { seriesYear: 1963 } }),
    buildComic({ issueNumber: '2' }),
    buildComic({ issueNumber: '3', details: { seriesYear: 1963 } }),
  ]);
  expect(incompleteRuns).toEqual([]);
});
