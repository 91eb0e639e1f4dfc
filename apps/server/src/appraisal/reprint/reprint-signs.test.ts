import { describe, expect, it } from 'vitest';

import { appraiseTestReading, type ReadingOverrides } from '@test-support/reading-builder';

type SignCase = [description: string, overrides: ReadingOverrides, barcode: string | null];

const FACSIMILE_BARCODE = '75960612345600111';
const RECENT_KEY: ReadingOverrides = { coverDate: '1992-04', features: ['key_issue'] };

describe('reprint signs', () => {
  it.each<SignCase>([
    [
      'a visible barcode before 1976',
      { coverDate: '1975-12', printed: { barcodeBox: 'barcode' } },
      null,
    ],
    ['a decoded barcode before 1976', { printed: { barcodeBox: 'none' } }, '759606123456'],
    ['a five-digit add-on before 1990', { coverDate: '1989-12' }, '75960612345601211'],
    ['$3.99 in 1993', { coverDate: '1993-01', printed: { price: '$3.99 US' } }, null],
    ['$1.00 in 1964', { printed: { price: '$1.00' } }, null],
    ['an unlisted dollar price in 1964', { printed: { price: '$6.50' } }, null],
    [
      'a modern price on a giant',
      { series: 'Giant-Size Harbor', coverDate: '1975-05', printed: { price: '$4.99' } },
      null,
    ],
    ['the add-on 00111 on a key that is not #1', RECENT_KEY, FACSIMILE_BARCODE],
    ['a sign inside a slab', { holder: 'slab', printed: { price: '$3.99' } }, null],
  ])('takes %s for a reprint', (_, overrides, barcode) => {
    const { details, failedChecks } = appraiseTestReading(overrides, { barcode });
    expect(details.originality).toBe('reprint');
    expect(failedChecks).toHaveLength(1);
  });

  it.each([
    'FACSIMILE EDITION',
    'Famous First Edition',
    'Marvel Milestone Edition',
    'True Believers',
    'Dollar Comics',
    'Millennium Edition',
    'Reprint',
  ])('takes the wording "%s" for a reprint', (editionWording) => {
    expect(appraiseTestReading({ printed: { editionWording } }).details.originality).toBe(
      'reprint',
    );
  });

  it.each<SignCase>([
    ['a barcode in 1976', { coverDate: '1976-06', printed: { barcodeBox: 'barcode' } }, null],
    ['a two-digit add-on before 1990', { coverDate: '1984-05' }, '07148612345605'],
    ['a five-digit add-on in 1990', { coverDate: '1990-01' }, '75960612345601211'],
    [
      'a shop’s barcode on a bag',
      { holder: 'bag', printed: { barcodeBox: 'none' } },
      '412345678903',
    ],
    ['$3.99 in 1994', { coverDate: '1994-01', printed: { price: '$3.99 US' } }, null],
    [
      'the price of a treasury',
      { series: 'Harbor Treasury Edition', coverDate: '1974', printed: { price: '$2.50' } },
      null,
    ],
    ['the price of a magazine', { series: 'Harbor Magazine', printed: { price: '$1.00' } }, null],
    [
      'a Canadian price beside the US price',
      { coverDate: '1990-01', printed: { price: '$2.95 US $3.99 CAN' } },
      null,
    ],
    ['an Australian price', { coverDate: '1992-01', printed: { price: '$3.99 AUS' } }, null],
    ['the add-on 00111 on #1', { ...RECENT_KEY, issueNumber: '1' }, FACSIMILE_BARCODE],
    ['the add-on 00111 on #0', { ...RECENT_KEY, issueNumber: '0' }, FACSIMILE_BARCODE],
    ['the add-on 00111 on #1000', { ...RECENT_KEY, issueNumber: '1000' }, FACSIMILE_BARCODE],
    [
      'the add-on 00111 on a comic that is no key',
      { ...RECENT_KEY, features: [] },
      FACSIMILE_BARCODE,
    ],
    [
      'the add-on 00111 from another publisher',
      { ...RECENT_KEY, publisher: 'Boom' },
      '84428412345600111',
    ],
    ['the wording "No reprints"', { printed: { editionWording: 'All new! No reprints!' } }, null],
    ['the wording "Deluxe Edition"', { printed: { editionWording: 'Deluxe Edition' } }, null],
    [
      'DC’s original Dollar Comics',
      {
        publisher: 'DC',
        coverDate: '1978-05',
        printed: { editionWording: 'Dollar Comics', price: '$1.00' },
      },
      '07098912345605',
    ],
  ])('does not take %s for a reprint', (_, overrides, barcode) => {
    expect(appraiseTestReading(overrides, { barcode }).details.originality).toBe(
      'no_reprint_signs',
    );
  });
});
