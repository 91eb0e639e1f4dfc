import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { extractIssueNumbers } from './issue-numbers';

describe('extractIssueNumbers', () => {
  it.each([
    ['Book One', [1]],
    ['Vol. 2 No.5', [2, 5]],
    ['7 LGY#700', [7, 700]],
    ['½', [0.5]],
    ['1/2', [0.5]],
    ['1.MU', [1]],
    ['1,000,000', [1_000_000]],
    ['Fall', []],
  ])('reads "%s" as %j', (text, expected) => {
    expect(extractIssueNumbers(text)).toEqual(expected);
  });

  it('ignores prefixes and leading zeros', () => {
    fc.assert(
      fc.property(fc.constantFrom('', '#', 'No. ', '00'), fc.nat(2000), (prefix, issue) => {
        expect(extractIssueNumbers(`${prefix}${issue}`)).toEqual([issue]);
      }),
    );
  });
});
