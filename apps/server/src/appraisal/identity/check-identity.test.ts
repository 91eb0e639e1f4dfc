import { getConfidenceLevel } from '@spinetick/core';
import { describe, expect, it } from 'vitest';

import { appraiseTestReading } from '@test-support/reading-builder';

const MARVEL_UPC = '759606123456';
const DC_UPC = '761941123456';
const DYNAMITE_UPC = '725130123456';

describe('printed facts', () => {
  it('lists what confirms the identity, and keeps the confidence', () => {
    const appraisal = appraiseTestReading({
      printed: { issue: '012', month: 1, price: '12¢', barcodeBox: 'none' },
    });
    expect(appraisal).toMatchObject({
      confidence: 0.96,
      passedChecks: [
        'Issue number read from the cover',
        'Month on the cover fits January 1964',
        '12¢ cover price fits 1964',
        'No barcode, as expected before 1976',
      ],
    });
  });

  it('explains a different printed issue without rewriting the issue number', () => {
    const appraisal = appraiseTestReading({ printed: { issue: '21' } });
    expect(appraisal).toMatchObject({
      issueNumber: '12',
      failedChecks: ['The cover shows #21, not #12'],
    });
    expect(getConfidenceLevel(appraisal.confidence)).toBe('low');
  });

  it.each([
    [{ printed: { month: 6 } }, 'The month on the cover points to June 1964, not January 1964'],
    [{ printed: { year: 1974 } }, 'The cover shows the year 1974, not 1964'],
    [{ printed: { price: '40¢' } }, '40¢ cover price is too high for 1964'],
    [{ printed: { price: '12¢' }, coverDate: '1991-10' }, '12¢ cover price is too low for 1991'],
  ])('lowers the confidence to medium for %j', (overrides, expected) => {
    const { failedChecks, confidence } = appraiseTestReading(overrides);
    expect(failedChecks).toEqual([expected]);
    expect(getConfidenceLevel(confidence)).toBe('medium');
  });

  it.each([
    ['a legacy number beside the issue', { printed: { issue: '12 LGY#700' } }],
    ['the other month of a bimonthly', { printed: { month: 12 } }],
    ['the copyright year', { printed: { year: 1963 } }],
    ['an abbreviated year', { printed: { year: 64 } }],
    ['the price of an annual', { printed: { price: '25¢' } }],
    ['the price of a magazine', { printed: { price: '35¢' }, series: 'Harbor Magazine' }],
    ['a pence price', { printed: { price: '9d' } }],
  ])('finds no conflict in %s', (_, overrides) => {
    expect(appraiseTestReading(overrides)).toMatchObject({ failedChecks: [], confidence: 0.96 });
  });
});

describe('barcode', () => {
  const coverDate = '2015-05';

  it('confirms publisher and issue', () => {
    const { passedChecks } = appraiseTestReading({ coverDate }, { barcode: `${MARVEL_UPC}01211` });
    expect(passedChecks).toContain('Barcode confirms Marvel as the publisher');
    expect(passedChecks).toContain('Barcode confirms issue #12');
  });

  it.each([
    [`${DC_UPC}01211`, 'The barcode belongs to DC, not Marvel Comics'],
    [`${MARVEL_UPC}01311`, 'The barcode says #13, not #12'],
  ])('doubts but keeps an identity that contradicts %s', (barcode, expected) => {
    const appraisal = appraiseTestReading({ coverDate }, { barcode });
    expect(appraisal).toMatchObject({
      publisher: 'Marvel Comics',
      issueNumber: '12',
      failedChecks: [expected],
    });
    expect(getConfidenceLevel(appraisal.confidence)).toBe('medium');
  });

  it.each([
    ['an imprint', { coverDate, publisher: 'Vertigo' }, `${DC_UPC}01211`],
    ['an unreliable add-on', { coverDate, publisher: 'Dynamite' }, `${DYNAMITE_UPC}12011`],
    ['a shared prefix', { coverDate: '1984-05', publisher: 'Archie' }, '07148612345605'],
    ['an add-on that is not the month', { coverDate: '1984-05' }, '07148612345641'],
  ])('finds no conflict in %s', (_, overrides, barcode) => {
    expect(appraiseTestReading(overrides, { barcode }).failedChecks).toEqual([]);
  });
});
