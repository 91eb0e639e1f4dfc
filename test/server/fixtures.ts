import {
  type Analysis,
  appraisalSchema,
  type ChatRequest,
  normalizeAppraisal,
} from '@spinetick/core';
import type { CoverReading } from '@spinetick/server/appraisal/reading';
import sharp, { type Sharp } from 'sharp';

/** A consistent reading of an invented comic: the rules find nothing against it. */
export const READING: CoverReading = {
  subject: 'front_cover',
  holder: 'none',
  rotation: 0,
  printed: {
    issue: '12',
    month: 3,
    year: null,
    price: '20¢',
    barcodeBox: 'none',
    editionWording: null,
  },
  slab: null,
  series: 'Harbor Patrol',
  seriesYear: 1972,
  issueNumber: '12',
  title: 'Fog Over Pier Nine',
  publisher: 'Lantern Press',
  coverDate: '1973-03',
  variant: null,
  isReprint: false,
  features: [],
  keyNote: null,
  characters: ['Captain Reyes'],
  alternatives: [],
  confidence: 0.9,
  photoProblems: [],
  defects: [{ kind: 'crease', severity: 'moderate', zone: 'top_right' }],
  grade: 6,
  gradeNotes: 'A crease crosses the top corner.',
  valueLow: 20,
  valueHigh: 40,
  currency: 'USD',
  valueNotes: 'A common issue in mid grade.',
};

/** No price variant existed in 1973, so the rules return a finding for this reading. */
export const FALSE_VARIANT_READING: CoverReading = {
  ...READING,
  variant: '35¢ price variant',
  features: ['price_variant'],
  valueLow: 200,
  valueHigh: 300,
};

export const ANALYSIS: Analysis = appraisalSchema.parse(normalizeAppraisal(READING));

export const CHAT_REQUEST: ChatRequest = { comic: ANALYSIS, messages: [], text: 'Why this grade?' };

export function createImage(width = 200, height = 300): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A JPEG as the app sends it: within the size limit and without metadata. */
export const PHOTO = await createImage().jpeg().toBuffer();
