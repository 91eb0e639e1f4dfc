import { describe, expect, it } from 'vitest';

import { buildReading, type ReadingOverrides } from '@test-support/reading-builder';
import { readingSchema } from './reading';

describe('readingSchema', () => {
  it('accepts a complete cover reading', () => {
    expect(readingSchema.parse(buildReading())).toEqual(buildReading());
  });

  it('ignores the other fields when the subject is no front cover', () => {
    expect(readingSchema.parse({ subject: 'not_comic', series: '', grade: -1 })).toEqual({
      subject: 'not_comic',
    });
  });

  it.each<ReadingOverrides>([
    { series: ' ' },
    { coverDate: 'January 1964' },
    { confidence: 96 },
    { grade: 94 },
    { currency: '$' },
    { printed: { month: 13 } },
  ])('rejects a cover reading with %j', (overrides) => {
    expect(readingSchema.safeParse(buildReading(overrides)).success).toBe(false);
  });
});
