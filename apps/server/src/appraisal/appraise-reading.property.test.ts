import {
  analysisSchema,
  analyzeResponseSchema,
  DEFECT_KINDS,
  DEFECT_SEVERITIES,
  DEFECT_ZONES,
  DISPLAY_CURRENCIES,
  FEATURES,
  getConfidenceLevel,
  GRADE_STEPS,
  isValuable,
  getValueRange,
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@spinetick/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildReading } from '@test-support/reading-builder';
import { appraiseReading } from './appraise-reading';
import { coverReadingSchema } from './reading';

const PARAMETERS = { numRuns: 1000 };

function generateNames(...examples: string[]): fc.Arbitrary<string> {
  return fc.oneof(
    fc.constantFrom(...examples, 'x'.repeat(MAX_NAME_LENGTH)),
    fc.string({ unit: 'grapheme' }).map((text) => `x${text}x`),
  );
}

const coverDates = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1800, max: 2099 }), fc.integer({ min: 1960, max: 1995 })),
    fc.constantFrom('', '-01', '-07', '-12'),
  )
  .map((parts) => parts.join(''));
const issueNumbers = fc.constantFrom('1', '12', '0', '-1', '½', '1.MU', 'nn', '1000');
const features = fc.array(fc.constantFrom(...FEATURES), { maxLength: 4 });
const amounts = fc.oneof(
  fc.nat(5000),
  fc.nat(MAX_AMOUNT),
  fc.double({ min: -100, max: MAX_AMOUNT, noNaN: true }),
);

const readings = fc
  .record({
    holder: fc.constantFrom('none', 'bag', 'slab'),
    printed: fc.record({
      issue: fc.option(generateNames('1', '012', 'Book One')),
      month: fc.option(fc.integer({ min: 1, max: 12 })),
      year: fc.option(fc.oneof(fc.integer(), fc.integer({ min: 1930, max: 2030 }))),
      price: fc.option(generateNames('12¢', '35¢', '9d', '$3.99 US $4.99 CAN')),
      barcodeBox: fc.constantFrom('none', 'barcode', 'struck_barcode', 'art_or_slogan', 'hidden'),
      editionWording: fc.option(generateNames('Direct Edition', 'Facsimile', '2nd printing')),
    }),
    slab: fc.option(
      fc.record({
        company: fc.constant('CGC'),
        grade: fc.option(fc.integer({ min: -10, max: 120 }).map((tenths) => tenths / 10)),
        certificate: fc.constant(null),
      }),
    ),
    series: generateNames('Harbor Patrol'),
    seriesYear: fc.option(fc.integer()),
    issueNumber: issueNumbers,
    publisher: generateNames('Marvel', 'DC Comics', 'constructor'),
    coverDate: coverDates,
    variant: fc.option(generateNames('Second printing', '35¢ price variant')),
    isReprint: fc.boolean(),
    features,
    confidence: fc.nat(100).map((percent) => percent / 100),
    photoProblems: fc.array(fc.constantFrom('blur', 'glare')),
    defects: fc.array(
      fc.record({
        kind: fc.constantFrom(...DEFECT_KINDS),
        severity: fc.constantFrom(...DEFECT_SEVERITIES),
        zone: fc.constantFrom(...DEFECT_ZONES),
      }),
      { maxLength: 2 },
    ),
    grade: fc.nat(100).map((tenths) => tenths / 10),
    valueLow: amounts,
    valueHigh: amounts,
    currency: fc.constantFrom(...DISPLAY_CURRENCIES, 'INR'),
    valueNotes: fc.constantFrom('', 'Newsstand premium.', 'x'.repeat(MAX_NOTE_LENGTH)),
  })
  .map((overrides) => coverReadingSchema.parse(buildReading(overrides)));

const barcodes = fc.option(
  fc.stringMatching(/^(759606|761941|\d{6})\d{6}(\d{2}|00111|012[12][13]|\d{5})?$/),
  { freq: 2 },
);

const corrections = fc.record(
  {
    issueNumber: issueNumbers,
    coverDate: coverDates,
    features,
    grade: fc.constantFrom(...GRADE_STEPS),
    originalityAnswer: fc.constantFrom('original', 'reprint'),
  },
  { requiredKeys: [] },
);

const appraisals = fc.record({ reading: readings, barcode: barcodes }).map((input) => {
  const { response, finding } = appraiseReading(input);
  return { reading: input.reading, analysis: analysisSchema.required().parse(response), finding };
});

describe('the appraisal of any valid reading', () => {
  it('passes the response schema, with any barcode and correction', () => {
    const inputs = fc.record({ reading: readings, barcode: barcodes, correction: corrections });
    fc.assert(
      fc.property(inputs, (input) => {
        expect(
          analyzeResponseSchema.safeParse(appraiseReading(input).response).error,
        ).toBeUndefined();
      }),
      PARAMETERS,
    );
  });

  it('keeps the series, issue number and currency', () => {
    fc.assert(
      fc.property(appraisals, ({ reading: { series, issueNumber, currency }, analysis }) => {
        expect(analysis).toMatchObject({ series, issueNumber, currency });
      }),
      PARAMETERS,
    );
  });

  it('never raises the confidence', () => {
    fc.assert(
      fc.property(appraisals, ({ reading, analysis }) => {
        expect(analysis.confidence).toBeLessThanOrEqual(reading.confidence);
      }),
      PARAMETERS,
    );
  });

  it('is never both newsstand and direct', () => {
    fc.assert(
      fc.property(appraisals, ({ analysis }) => {
        expect(analysis.features).not.toEqual(expect.arrayContaining(['newsstand', 'direct']));
      }),
      PARAMETERS,
    );
  });

  it('has low confidence whenever it has a finding', () => {
    fc.assert(
      fc.property(appraisals, ({ analysis, finding }) => {
        fc.pre(finding !== null);
        expect(getConfidenceLevel(analysis.confidence)).toBe('low');
      }),
    );
  });

  it('is never valuable while its originality is in doubt', () => {
    fc.assert(
      fc.property(appraisals, ({ analysis }) => {
        fc.pre(analysis.details.originality !== 'no_reprint_signs');
        expect(isValuable(getValueRange(analysis), analysis.currency)).toBe(false);
      }),
      PARAMETERS,
    );
  });
});
