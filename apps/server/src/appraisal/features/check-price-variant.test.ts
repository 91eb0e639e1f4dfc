import { getConfidenceLevel } from '@spinetick/core';
import { describe, expect, it } from 'vitest';

import { appraiseTestReading, type ReadingOverrides } from '@test-support/reading-builder';

function buildClaim(publisher: string, coverDate: string, price: string | null): ReadingOverrides {
  return {
    publisher,
    coverDate,
    printed: { price },
    features: ['price_variant'],
    variant: 'Price variant',
  };
}

describe('price variants', () => {
  it.each([
    ['Marvel', '1976-04', '30¢'],
    ['Marvel', '1976-08', '30¢'],
    ['Marvel', '1977-06', '35¢'],
    ['Marvel', '1977-10', '35¢'],
    ['Marvel', '1983-05', '75¢'],
    ['Marvel', '1986-05', '95¢'],
    ['DC', '1988-03', '$1.00'],
    ['Marvel', '1964-01', '9d'],
    ['Marvel', '1992-05', '$1.80 AUS'],
  ])('accepts %s, %s, %s', (publisher, coverDate, price) => {
    expect(appraiseTestReading(buildClaim(publisher, coverDate, price))).toMatchObject({
      features: ['price_variant'],
      failedChecks: [],
      finding: null,
    });
  });

  it.each([
    ['Marvel', '1976-09', '30¢'],
    ['Marvel', '1978-04', '35¢'],
    ['Marvel', '1977-08', '30¢'],
    ['DC', '1977-08', '35¢'],
    ['Marvel', '1983-05', '60¢'],
    ['Marvel', '1986-05', '75¢'],
    ['Marvel', '1987-05', '95¢'],
    ['Marvel', '1985-09', '65¢ U.K. 30p CAN. 75¢'],
    ['Marvel', '1995-05', '$2.25 AUS'],
  ])('rejects %s, %s, %s', (publisher, coverDate, price) => {
    expect(appraiseTestReading(buildClaim(publisher, coverDate, price))).toMatchObject({
      features: [],
      variant: null,
      finding: expect.stringContaining('not a price variant'),
    });
  });

  it('gives a rejected claim low confidence and a reason', () => {
    const { confidence, failedChecks } = appraiseTestReading(
      buildClaim('Marvel', '1978-04', '35¢'),
    );
    expect(getConfidenceLevel(confidence)).toBe('low');
    expect(failedChecks).toEqual([
      'Not a price variant: the cover matches none from April 1978. The value may be too high',
    ]);
  });

  it('rejects a 35¢ copy without a barcode', () => {
    const { features } = appraiseTestReading({
      ...buildClaim('Marvel', '1977-07', null),
      printed: { price: '35¢', barcodeBox: 'none' },
    });
    expect(features).toEqual([]);
  });

  it('keeps a possible claim at medium confidence when the price is illegible', () => {
    const { features, confidence } = appraiseTestReading(buildClaim('Marvel', '1977-07', null));
    expect(features).toEqual(['price_variant']);
    expect(getConfidenceLevel(confidence)).toBe('medium');
  });

  it('points out a variant that the model overlooked', () => {
    const { failedChecks } = appraiseTestReading({
      coverDate: '1977-07',
      printed: { price: '35¢' },
    });
    expect(failedChecks).toEqual([
      'This may be the scarce 35¢ price variant, which sells for more',
    ]);
  });
});
