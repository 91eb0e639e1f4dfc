import { DISPLAY_CURRENCIES, getReprintRange, getValueRange } from '@spinetick/core';
import { describe, expect, it } from 'vitest';

import { appraiseTestReading, type ReadingOverrides } from '@test-support/reading-builder';

const CLEAN_KEY: ReadingOverrides = {
  features: ['first_appearance', 'key_issue'],
  keyNote: 'First appearance of the Harbormaster.',
  grade: 9,
  valueLow: 3000,
  valueHigh: 6000,
};
const FACSIMILE: ReadingOverrides = { ...CLEAN_KEY, printed: { price: '$3.99' } };
const SLIGHT_WEAR: ReadingOverrides['defects'] = [
  { kind: 'edge_wear', severity: 'slight', zone: 'top' },
];

describe('a reprint', () => {
  it.each([
    ['a printed sign', FACSIMILE],
    ['the model', { ...CLEAN_KEY, isReprint: true }],
  ])('detected by %s has a reprint’s value and is no key', (_, overrides) => {
    expect(appraiseTestReading(overrides)).toMatchObject({
      valueLow: 3,
      valueHigh: 15,
      features: [],
      finding: null,
      details: { originality: 'reprint', ifOriginal: null, keyNote: null },
    });
  });

  it('keeps the model’s own plausible value for it', () => {
    const appraisal = appraiseTestReading({ isReprint: true, valueLow: 5, valueHigh: 30 });
    expect(getValueRange(appraisal)).toEqual({ low: 5, high: 30 });
  });

  it('is never worth more than its original', () => {
    const appraisal = appraiseTestReading({ ...FACSIMILE, valueLow: 2, valueHigh: 7 });
    expect(getValueRange(appraisal)).toEqual({ low: 2, high: 7 });
  });

  it('belongs to the year printed on it', () => {
    expect(appraiseTestReading({ isReprint: true, printed: { year: 2019 } })).toMatchObject({
      coverDate: '2019',
      era: 'modern',
    });
  });

  it('gets a finding in a currency that has no reprint range', () => {
    expect(appraiseTestReading({ ...FACSIMILE, currency: 'INR' }).finding).toContain(
      'value the reprint',
    );
  });
});

describe('a later printing that the model calls a reprint', () => {
  const secondPrinting = {
    ...CLEAN_KEY,
    isReprint: true,
    coverDate: '2024',
    variant: 'Second printing',
  };

  it('is a print variant of a recent comic', () => {
    const { details, features } = appraiseTestReading(secondPrinting);
    expect(details.originality).toBe('no_reprint_signs');
    expect(features).toContain('print_variant');
  });

  it.each<[string, ReadingOverrides]>([
    ['an old comic', { coverDate: '1966' }],
    ['a facsimile', { variant: 'Facsimile edition, second printing' }],
    [
      'a recent edition of an old series',
      { variant: null, features: ['print_variant'], seriesYear: 1963 },
    ],
  ])('stays a reprint for %s', (_, overrides) => {
    expect(appraiseTestReading({ ...secondPrinting, ...overrides }).details.originality).toBe(
      'reprint',
    );
  });
});

describe('a valuable old comic that looks too good', () => {
  it('holds both values and keeps its key flags', () => {
    expect(appraiseTestReading(CLEAN_KEY)).toMatchObject({
      valueLow: 3,
      valueHigh: 15,
      confidence: 0.96,
      features: CLEAN_KEY.features,
      details: {
        originality: 'unconfirmed',
        ifOriginal: { low: 2000, high: 7000 },
        keyNote: CLEAN_KEY.keyNote,
      },
    });
  });

  it.each<[string, ReadingOverrides]>([
    ['8.0 with wear', { grade: 8, defects: SLIGHT_WEAR }],
    ['7.5 without any wear', { grade: 7.5 }],
    ['a bagged copy', { holder: 'bag' }],
    ['a comic of 1984', { coverDate: '1984-12' }],
  ])('includes %s', (_, overrides) => {
    expect(appraiseTestReading({ ...CLEAN_KEY, ...overrides }).details.originality).toBe(
      'unconfirmed',
    );
  });

  it.each<[string, ReadingOverrides]>([
    ['7.5 with wear', { grade: 7.5, defects: SLIGHT_WEAR }],
    ['a slab', { holder: 'slab' }],
    ['a comic of 1985', { coverDate: '1985-01' }],
    ['a cheap comic', { valueLow: 50, valueHigh: 100 }],
  ])('excludes %s', (_, overrides) => {
    expect(appraiseTestReading({ ...CLEAN_KEY, ...overrides }).details).toMatchObject({
      originality: 'no_reprint_signs',
      ifOriginal: null,
    });
  });

  it.each(DISPLAY_CURRENCIES)('gets the reprint range of %s', (currency) => {
    const appraisal = appraiseTestReading({
      ...CLEAN_KEY,
      currency,
      valueLow: 80_000,
      valueHigh: 120_000,
    });
    expect(getValueRange(appraisal)).toEqual(getReprintRange(currency));
  });

  it('is measured against the threshold of its own currency', () => {
    expect(appraiseTestReading({ ...CLEAN_KEY, currency: 'JPY' }).details.originality).toBe(
      'no_reprint_signs',
    );
  });
});

describe('the user’s answer', () => {
  const asOriginal = { correction: { originalityAnswer: 'original' } } as const;

  it.each([
    ['unconfirmed', CLEAN_KEY],
    ['reprint', FACSIMILE],
  ])('"original" overrules %s and still reports why', (_, overrides) => {
    const appraisal = appraiseTestReading(overrides, asOriginal);
    expect(appraisal).toMatchObject({
      valueLow: 2000,
      valueHigh: 7000,
      features: CLEAN_KEY.features,
      finding: null,
    });
    expect(appraisal.failedChecks).toHaveLength(1);
  });

  it('"original" sets a finding when the model still valued a reprint', () => {
    expect(appraiseTestReading({ isReprint: true }, asOriginal).finding).toContain(
      'value the original',
    );
  });

  it('"reprint" overrules a cover without signs', () => {
    const correction = { originalityAnswer: 'reprint' } as const;
    expect(appraiseTestReading({ ...CLEAN_KEY, grade: 3 }, { correction })).toMatchObject({
      valueHigh: 15,
      features: [],
    });
  });
});
