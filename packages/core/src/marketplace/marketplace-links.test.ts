import { buildComic, buildUnconfirmedComic } from '@test-support/library-builder';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyOriginalityAnswer } from '../editing/comic-edits';
import { buildListingsUrl, buildSoldUrl } from './marketplace-links';

function getQuery(url) {
  return new URL(url).searchParams.get('_nkw');
}

test.each([
  ['Batman & Robin', '1', 'Batman & Robin #1 1964'],
  ['What If...?', '10', 'What If...? #10 1964'],
  ["Archie's Pals 'n' Gals", '23', "Archie's Pals n Gals #23 1964"],
  ['Nick Fury, Agent of S.H.I.E.L.D.', '1', 'Nick Fury Agent of S.H.I.E.L.D. #1 1964'],
  ['X-Men', '-1', 'X-Men #-1 1964'],
  ['Gen 13', '½', 'Gen 13 #1/2 1964'],
  ['Zorro (Four Color) - "Lost"', '5', 'Zorro Four Color Lost #5 1964'],
])('%s #%s has a literal query', (series, issueNumber, expectedQuery) => {
  expect(getQuery(buildListingsUrl(buildComic({ series, issueNumber }), 'USD'))).toBe(
    expectedQuery,
  );
});

test('no title adds a search operator or a URL parameter', () => {
  fc.assert(
    fc.property(fc.string(), (series) => {
      const url = buildListingsUrl(buildComic({ series }), 'USD');
      expect(getQuery(url)).not.toMatch(/[",()*]|(^| )-/);
      expect([...new URL(url).searchParams.keys()]).toEqual(['_nkw', '_sacat']);
    }),
  );
});

test.each([
  ['GBP', 'www.ebay.co.uk', '259104'],
  ['CAD', 'www.ebay.ca', null],
  ['EUR', 'www.ebay.de', null],
])('%s opens %s', (currency, expectedHost, expectedCategory) => {
  const url = new URL(buildListingsUrl(buildComic(), currency));
  expect([url.host, url.searchParams.get('_sacat')]).toEqual([expectedHost, expectedCategory]);
});

test('Sold lists completed sales', () => {
  expect(buildSoldUrl(buildComic(), 'USD')).toContain('&LH_Sold=1&LH_Complete=1&_sop=13');
});

test.each([
  ['a raw original', buildComic(), '-CGC -CBCS -PGX -facsimile -reprint'],
  [
    'a slab',
    buildComic({
      grade: 9.8,
      details: { slab: { company: 'CGC', grade: 9.8, certificate: null } },
    }),
    'CGC 9.8 -facsimile -reprint',
  ],
  [
    'a reprint',
    applyOriginalityAnswer(buildComic(), 'reprint'),
    '-CGC -CBCS -PGX (facsimile,reprint)',
  ],
  ['an unconfirmed comic', buildUnconfirmedComic(), '-CGC -CBCS -PGX'],
])('Sold narrows to copies like %s', (_description, comic, expectedKeywords) => {
  expect(getQuery(buildSoldUrl(comic, 'USD'))).toBe(`Harbor Patrol #12 1964 ${expectedKeywords}`);
});
