import { setTimeout as sleep } from 'node:timers/promises';

import type { AnalyzeResponse } from '@spinetick/core';

import { ApiError } from './api-error';
import { appraiseReading } from './appraisal/appraise-reading';
import type { Reading } from './appraisal/reading';
import type { BarcodeReader } from './barcode/barcode-reader';
import type { CoverRequest, Model } from './model/model';
import { preparePhoto } from './photo/prepare-photo';

/** Decoding may always run this long from its start, even if the model answers sooner. */
export const MIN_BARCODE_DURATION_MS = 2000;

/** Past `MIN_BARCODE_DURATION_MS`, decoding delays the model's answer by at most this long. */
export const BARCODE_GRACE_MS = 100;

export interface CoverUpload extends Pick<CoverRequest, 'currency' | 'correction'> {
  /** The file as uploaded, not yet validated. */
  photo: Buffer;
}

export interface AnalysisServices {
  model: Pick<Model, 'readCover'>;
  barcodeReader: Pick<BarcodeReader, 'readBarcode'>;
}

/** Runs the model and the decoder in parallel. `barcode` is null if decoding fails or is late. */
async function readCoverAndBarcode(
  request: CoverRequest,
  { model, barcodeReader }: AnalysisServices,
  signal: AbortSignal,
): Promise<{ reading: Reading; barcode: string | null }> {
  const decoding = new AbortController();
  const startTime = performance.now();
  const pendingBarcode = barcodeReader.readBarcode(request.jpeg, decoding.signal).catch(() => null);
  try {
    const reading = await model.readCover(request, signal);
    if (reading.subject !== 'front_cover') return { reading, barcode: null };

    const elapsedMs = performance.now() - startTime;
    const timeoutMs = Math.max(MIN_BARCODE_DURATION_MS - elapsedMs, BARCODE_GRACE_MS);
    const timeout = sleep(timeoutMs, null, { signal: decoding.signal });
    return { reading, barcode: await Promise.race([pendingBarcode, timeout]) };
  } finally {
    decoding.abort();
  }
}

/** Resolves with null when the model fails or times out, so that the first reading stands. */
async function rereadCover(
  request: CoverRequest,
  model: AnalysisServices['model'],
  signal: AbortSignal,
): Promise<Reading | null> {
  try {
    return await model.readCover(request, signal);
  } catch (error) {
    if (error instanceof ApiError || signal.aborted) return null;
    throw error;
  }
}

/** The pipeline behind `POST /analyze`: photo validation, model and barcode, appraisal rules. */
export async function analyzeCover(
  { photo, currency, correction }: CoverUpload,
  services: AnalysisServices,
  signal: AbortSignal,
): Promise<AnalyzeResponse> {
  const request = { jpeg: await preparePhoto(photo), currency, correction };
  const { reading, barcode } = await readCoverAndBarcode(request, services, signal);
  const { response, finding } = appraiseReading({ reading, barcode, correction });
  if (finding === null) return response;

  const reviewRequest = { ...request, review: { reading, finding } };
  const secondReading = await rereadCover(reviewRequest, services.model, signal);
  if (secondReading?.subject !== 'front_cover') return response;
  return appraiseReading({ reading: secondReading, barcode, correction }).response;
}
