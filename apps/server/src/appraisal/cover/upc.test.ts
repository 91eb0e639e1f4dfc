import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseUpc } from './upc';

describe('parseUpc', () => {
  it('splits a five-digit add-on into issue, cover and printing', () => {
    expect(parseUpc('75960612345601223')).toMatchObject({
      prefix: '759606',
      monthAddOn: null,
      issueAddOn: { issue: 12, cover: 2, printing: 3 },
    });
  });

  it('reads a two-digit add-on as a month', () => {
    expect(parseUpc('07148612345605')).toMatchObject({ monthAddOn: 5, issueAddOn: null });
  });

  it('accepts only 12, 14 or 17 digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{10,19}$/), (digits) => {
        expect(parseUpc(digits) !== null).toBe([12, 14, 17].includes(digits.length));
      }),
    );
  });
});
