import {
  buildComic,
  buildPendingComic,
  buildUnconfirmedComic,
} from '@test-support/library-builder';
import { launchApp } from '@test-support/test-device';
import { describe, expect, test } from 'vitest';

async function loadList(comics, request) {
  const app = await launchApp({ isOnline: false });
  await app.seedLibrary({ comics });
  return app.runQuery(
    app.queryComicList({ filter: {}, sortKey: 'issue', displayCurrency: 'USD', ...request }),
  );
}

async function listIssueNumbers(comics, request) {
  return (await loadList(comics, request)).firstPage.map((comic) => comic.issueNumber);
}

describe('search', () => {
  const comics = [
    buildComic({
      issueNumber: '1',
      series: 'Amazing Spider-Man',
      publisher: 'Marvel',
      characters: ['Mysterio'],
    }),
    buildComic({
      issueNumber: '14',
      series: 'Amazing Spider-Man',
      publisher: 'Marvel Comics',
      title: 'The Grotesque Adventure',
    }),
    buildComic({ issueNumber: '20', series: 'Astérix', publisher: 'Dargaud', coverDate: '1975' }),
    buildComic({ issueNumber: '30', series: 'Captain Marvel', publisher: 'Fawcett' }),
    buildComic({ issueNumber: '40', series: 'Detective Comics', publisher: 'DC Comics' }),
    buildComic({ issueNumber: '50', series: 'Wildcats', publisher: 'Image' }),
  ];

  test.each([
    ['spiderman', ['1', '14']],
    ['Spider Man', ['1', '14']],
    ['the amazing spider-man', ['1', '14']],
    ['spider 1', ['1']],
    ['spider-man#14', ['14']],
    ['ASTERIX', ['20']],
    ['grotesque', ['14']],
    ['mysterio', ['1']],
    ['bronze age', ['20']],
    ['dc', ['40']],
    ['marvel comics', ['1', '14']],
    ['captain marvel', ['30']],
    ['spider fawcett', []],
    ["'; DROP TABLE comics; --", []],
  ])('"%s" lists issues %j', async (query, expectedIssueNumbers) => {
    expect(await listIssueNumbers(comics, { query })).toEqual(expectedIssueNumbers);
  });

  test('a publisher search counts its other matches', async () => {
    const { outcome } = await loadList(comics, { query: 'marvel' });
    expect(outcome).toMatchObject({ kind: 'publisher', otherMatchCount: 1 });
  });

  test('a misspelling lists close matches', async () => {
    const list = await loadList(comics, { query: 'spidreman 14' });
    expect(list).toMatchObject({ outcome: { kind: 'close' }, firstPage: [{ issueNumber: '14' }] });
  });

  test('the stats cover the listed comics only', async () => {
    const { stats } = await loadList(comics, { query: 'spider' });
    expect(stats).toMatchObject({ comicCount: 2, total: { low: 200, high: 600 } });
  });
});

describe('order', () => {
  test('issue numbers sort as collectors file them', async () => {
    const issueNumbers = ['-1', '0', '½', '1', '1.MU', '2', '10', 'nn'];
    const comics = issueNumbers.toReversed().map((issueNumber) => buildComic({ issueNumber }));
    expect(await listIssueNumbers(comics, { sortKey: 'issue' })).toEqual(issueNumbers);
  });

  test('an earlier volume sorts before a later one', async () => {
    const comics = [
      buildComic({ issueNumber: '1', details: { seriesYear: 1991 } }),
      buildComic({ issueNumber: '9', series: 'The Harbor Patrol', details: { seriesYear: 1963 } }),
    ];
    expect(await listIssueNumbers(comics, { sortKey: 'issue' })).toEqual(['9', '1']);
  });

  test('by value, other currencies and pending scans come last', async () => {
    const comics = [
      buildPendingComic(),
      buildComic({ issueNumber: '1', currency: 'JPY', valueLow: 90_000, valueHigh: 99_000 }),
      buildComic({ issueNumber: '2', valueHigh: 200 }),
      buildComic({ issueNumber: '3', valueHigh: 400 }),
    ];
    expect(await listIssueNumbers(comics, { sortKey: 'value' })).toEqual(['3', '2', '1', null]);
  });
});

describe('filters', () => {
  const comics = [
    buildComic({ issueNumber: '1', features: ['first_appearance'] }),
    buildComic({ issueNumber: '2', confidence: 0.4, coverDate: '1999' }),
    buildUnconfirmedComic({ issueNumber: '3', features: [] }),
    { ...buildPendingComic(), status: 'failed' },
  ];

  test.each([
    [{ isKey: true }, ['1']],
    [{ era: 'modern' }, ['2']],
    [{ needsReview: true }, ['2', '3', null]],
  ])('%j lists issues %j', async (filter, expectedIssueNumbers) => {
    expect(await listIssueNumbers(comics, { filter })).toEqual(expectedIssueNumbers);
  });
});
