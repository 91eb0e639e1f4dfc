import { describe, expect, it } from 'vitest';

import { type DecodedSymbol, selectBarcode } from './select-barcode';

const MARVEL_UPC = '759606123456';
const DC_UPC = '761941123456';
const UNKNOWN_UPC = '749606123456';

function buildPass(lineCounts: Record<string, number>): DecodedSymbol[] {
  return Object.entries(lineCounts).map(([digits, lineCount]) => ({
    text: `0${digits}`,
    lineCount,
  }));
}

function selectFromTwoPasses(lineCounts: Record<string, number>): string | null {
  return selectBarcode([buildPass(lineCounts), buildPass(lineCounts)]);
}

describe('selectBarcode', () => {
  it('returns the digits that two passes agree on', () => {
    expect(selectFromTwoPasses({ [MARVEL_UPC]: 9, [`${MARVEL_UPC}05`]: 5 })).toBe(
      `${MARVEL_UPC}05`,
    );
  });

  it('drops digits from a single pass', () => {
    expect(selectBarcode([buildPass({ [MARVEL_UPC]: 40 }), []])).toBeNull();
  });

  it('drops digits from few scan lines', () => {
    expect(selectFromTwoPasses({ [MARVEL_UPC]: 2 })).toBeNull();
  });

  it('outvotes a rare misread', () => {
    expect(selectFromTwoPasses({ [MARVEL_UPC]: 30, [DC_UPC]: 3 })).toBe(MARVEL_UPC);
  });

  it('prefers a known prefix', () => {
    expect(selectFromTwoPasses({ [MARVEL_UPC]: 12, [UNKNOWN_UPC]: 12 })).toBe(MARVEL_UPC);
  });

  it('accepts a well-supported unknown prefix', () => {
    expect(selectFromTwoPasses({ [UNKNOWN_UPC]: 20 })).toBe(UNKNOWN_UPC);
  });

  it('drops two barcodes of similar support', () => {
    expect(selectFromTwoPasses({ [MARVEL_UPC]: 30, [DC_UPC]: 20 })).toBeNull();
  });

  it('drops only the add-on when it alone is disputed', () => {
    const lineCounts = { [MARVEL_UPC]: 30, [`${MARVEL_UPC}05`]: 9, [`${MARVEL_UPC}01`]: 6 };
    expect(selectFromTwoPasses(lineCounts)).toBe(MARVEL_UPC);
  });

  it('ignores an EAN that is no UPC', () => {
    const pass = [{ text: '9781234567897', lineCount: 50 }];
    expect(selectBarcode([pass, pass])).toBeNull();
  });
});
