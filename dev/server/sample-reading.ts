import {
  type Correction,
  getCoverYear,
  getReprintRange,
  getValueRange,
  repriceRange,
} from '@spinetick/core';
import type { CoverReading, Reading } from '@spinetick/server/appraisal/reading';
import type { CoverRequest } from '@spinetick/server/model/model';

import type { SampleMatch } from './sample-matcher';

/** The reading of every photo that is not a sample cover. */
export const UNKNOWN_PHOTO_READING: CoverReading = {
  subject: 'front_cover',
  holder: 'none',
  rotation: 0,
  printed: {
    issue: null,
    month: null,
    year: null,
    price: null,
    barcodeBox: 'hidden',
    editionWording: null,
  },
  slab: null,
  series: 'Sample result',
  seriesYear: null,
  issueNumber: '0',
  title: 'Not an appraisal of your photo',
  publisher: 'No model connected',
  coverDate: '2000',
  variant: null,
  isReprint: false,
  features: [],
  keyNote: null,
  characters: [],
  alternatives: [],
  confidence: 0,
  photoProblems: [],
  defects: [],
  grade: 5,
  gradeNotes:
    'This is a fixed sample: no model looked at your photo. For a real appraisal, set MODEL_BASE_URL and MODEL_NAME in .env and restart (see docs/server.md).',
  valueLow: 2,
  valueHigh: 6,
  currency: 'USD',
  valueNotes: 'A sample figure, the same for every photo.',
};

/** Scales by core's reprint prices, which are rough but cover every display currency. */
function convertCurrency(reading: CoverReading, currency: string): CoverReading {
  const [from, to] = [reading.currency, currency].map(getReprintRange);
  if (!from || !to) throw new Error(`Cannot convert ${reading.currency} to ${currency}`);
  const rate = to.high / from.high;
  return {
    ...reading,
    currency,
    valueLow: reading.valueLow * rate,
    valueHigh: reading.valueHigh * rate,
  };
}

function applyCorrection(reading: CoverReading, correction: Correction): CoverReading {
  const { originalityAnswer, ...fields } = correction;
  const corrected = { ...reading, ...fields };
  const { low, high } = repriceRange(
    getValueRange(reading),
    { fromGrade: reading.grade, toGrade: corrected.grade },
    {
      coverYear: getCoverYear(corrected.coverDate),
      isSlabbed: reading.holder === 'slab',
      currency: reading.currency,
    },
  );
  const isReprint = originalityAnswer ? originalityAnswer === 'reprint' : reading.isReprint;
  return { ...corrected, isReprint, valueLow: low, valueHigh: high };
}

export function buildSampleReading(match: SampleMatch | null, request: CoverRequest): Reading {
  const reading = match?.sample.reading ?? UNKNOWN_PHOTO_READING;
  if (reading.subject !== 'front_cover') return reading;
  const converted = convertCurrency(reading, request.currency);
  return applyCorrection(
    { ...converted, rotation: match?.rotation ?? 0 },
    request.correction ?? {},
  );
}
