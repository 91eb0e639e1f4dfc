import { readFile } from 'node:fs/promises';

import { type Analysis, analysisSchema, ANALYZE_TIMEOUT_MS } from '@spinetick/core';
import { type AnalysisServices, analyzeCover } from '@spinetick/server/analyze-cover';
import { ApiError } from '@spinetick/server/api-error';
import type { CoverReading, Reading } from '@spinetick/server/appraisal/reading';
import sharp from 'sharp';

import { buildReading } from '../support/reading-builder';
import type { CoverCase, Estimate, Label } from './datasets';

type CoverModel = AnalysisServices['model'];

export interface EvalServices {
  /** Null replays the recorded readings. */
  liveModel: CoverModel | null;
  barcodeReader: AnalysisServices['barcodeReader'];
}

/** `reading` and `analysis` are null when the model saw no front cover or failed. */
export interface Outcome {
  /** The model's first reading, before any rule. */
  reading: CoverReading | null;
  analysis: Required<Analysis> | null;
  error?: string;
}

export type CoverOutcome = Outcome & { label: Label };
export type PriceOutcome = Outcome & { estimate: Estimate };

function createReplayModel(reading: Reading): CoverModel {
  return { readCover: async () => reading };
}

async function runPipeline(photo: Buffer, services: AnalysisServices): Promise<Outcome> {
  const readings: Reading[] = [];
  const model: CoverModel = {
    async readCover(request, signal) {
      const reading = await services.model.readCover(request, signal);
      readings.push(reading);
      return reading;
    },
  };
  const signal = AbortSignal.timeout(ANALYZE_TIMEOUT_MS);
  try {
    const response = await analyzeCover({ photo, currency: 'USD' }, { ...services, model }, signal);
    return {
      reading: readings[0]?.subject === 'front_cover' ? readings[0] : null,
      analysis: 'notComic' in response ? null : analysisSchema.required().parse(response),
    };
  } catch (error) {
    if (!(error instanceof ApiError) && !signal.aborted) throw error;
    return { reading: null, analysis: null, error: String(error) };
  }
}

export async function runCoverCase(
  { label, photoPath, recordedReading }: CoverCase,
  { liveModel, barcodeReader }: EvalServices,
): Promise<CoverOutcome> {
  const model = liveModel ?? (recordedReading && createReplayModel(recordedReading));
  if (!model) throw new Error(`${label.file} has no recorded reading and MODEL_BASE_URL is unset.`);
  return { label, ...(await runPipeline(await readFile(photoPath), { model, barcodeReader })) };
}

/** A priced book has no photo to show a live model, so its recorded estimate is always replayed. */
export async function runPriceCase(
  estimate: Estimate,
  { barcodeReader }: EvalServices,
): Promise<PriceOutcome> {
  const { series, issueNumber, year, grade, slabbed, modelLow, modelHigh } = estimate;
  const model = createReplayModel(
    buildReading({
      series,
      issueNumber,
      coverDate: String(year),
      grade,
      holder: slabbed ? 'slab' : 'none',
      slab: slabbed ? { company: null, grade, certificate: null } : null,
      valueLow: modelLow,
      valueHigh: modelHigh,
    }),
  );
  const blankPhoto = await sharp({
    create: { width: 40, height: 60, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
  return { estimate, ...(await runPipeline(blankPhoto, { model, barcodeReader })) };
}
