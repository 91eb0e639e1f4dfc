import { describe, expect, it } from 'vitest';

import { appraiseTestReading, type ReadingOverrides } from '@test-support/reading-builder';

const MONTH_BARCODE = '75960612345605';
const ISSUE_BARCODE = '75960612345601211';

describe('newsstand and direct', () => {
  it.each<[string, ReadingOverrides['printed'], string | null, string]>([
    ['1979-08', { barcodeBox: 'barcode' }, null, 'newsstand'],
    ['1979-08', { barcodeBox: 'struck_barcode' }, MONTH_BARCODE, 'direct'],
    ['1985-05', { barcodeBox: 'barcode' }, null, 'newsstand'],
    ['1985-05', { barcodeBox: 'art_or_slogan' }, null, 'direct'],
    ['1998-05', {}, MONTH_BARCODE, 'newsstand'],
    ['1998-05', {}, ISSUE_BARCODE, 'direct'],
    ['1998-05', { editionWording: 'Direct Edition' }, MONTH_BARCODE, 'direct'],
    ['2005-05', { editionWording: 'NEWSSTAND' }, ISSUE_BARCODE, 'newsstand'],
  ])('reads %s, %j and the barcode %s as %s', (coverDate, printed, barcode, expected) => {
    expect(appraiseTestReading({ coverDate, printed }, { barcode }).features).toEqual([expected]);
  });

  it('removes an edition from a comic that predates the distinction', () => {
    expect(appraiseTestReading({ features: ['newsstand'] })).toMatchObject({
      features: [],
      finding: null,
      failedChecks: ['Newsstand and direct copies didn’t differ in 1964'],
    });
  });

  it('keeps the claim when the cover cannot tell', () => {
    const { features } = appraiseTestReading({
      coverDate: '1978-02',
      features: ['direct'],
      printed: { barcodeBox: 'barcode' },
    });
    expect(features).toEqual(['direct']);
  });

  it('removes both flags when the model claims both', () => {
    const { features } = appraiseTestReading({
      coverDate: '1985-05',
      features: ['newsstand', 'direct'],
    });
    expect(features).toEqual([]);
  });

  it('sets a finding when the value rested on the wrong edition', () => {
    const { features, finding } = appraiseTestReading({
      coverDate: '1988-05',
      features: ['newsstand'],
      printed: { barcodeBox: 'art_or_slogan' },
      valueNotes: 'Newsstand copies carry a premium.',
    });
    expect(features).toEqual(['direct']);
    expect(finding).toContain('not a newsstand copy');
  });

  it.each<[string, ReadingOverrides]>([
    [
      'a DC barcode box',
      { publisher: 'DC', coverDate: '1985-05', printed: { barcodeBox: 'art_or_slogan' } },
    ],
    ['the end of newsstand sales', { coverDate: '2020-05' }],
  ])('only warns on the strength of %s', (_, overrides) => {
    const { features, failedChecks } = appraiseTestReading({
      ...overrides,
      features: ['newsstand'],
    });
    expect(features).toEqual(['newsstand']);
    expect(failedChecks).toHaveLength(1);
  });
});
