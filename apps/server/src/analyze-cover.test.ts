import { setTimeout as sleep } from 'node:timers/promises';

import { analysisSchema, MIN_MEDIUM_CONFIDENCE } from '@spinetick/core';
import { describe, expect, it, vi } from 'vitest';

import { FALSE_VARIANT_READING, PHOTO, READING } from '../../../test/server/fixtures';
import { analyzeCover } from './analyze-cover';
import { ApiError } from './api-error';
import type { BarcodeReader } from './barcode/barcode-reader';
import type { Model } from './model/model';

const BARCODE = '012345678905';

function createPipeline() {
  const readCover = vi.fn<Model['readCover']>().mockResolvedValue(READING);
  const readBarcode = vi.fn<BarcodeReader['readBarcode']>().mockResolvedValue(null);
  async function runAnalysis() {
    const services = { model: { readCover }, barcodeReader: { readBarcode } };
    const { signal } = new AbortController();
    return analysisSchema.parse(
      await analyzeCover({ photo: PHOTO, currency: 'USD' }, services, signal),
    );
  }
  return { readCover, readBarcode, runAnalysis };
}

describe('the barcode', () => {
  it('starts decoding before the model is called', async () => {
    const { readCover, readBarcode, runAnalysis } = createPipeline();

    await runAnalysis();

    expect(readBarcode).toHaveBeenCalledBefore(readCover);
  });

  it('is awaited when the model answers at once', async () => {
    const { readBarcode, runAnalysis } = createPipeline();
    readBarcode.mockImplementation(() => sleep(300, BARCODE));

    expect((await runAnalysis()).details?.barcode).toBe(BARCODE);
  });

  it('is null when decoding fails', async () => {
    const { readBarcode, runAnalysis } = createPipeline();
    readBarcode.mockRejectedValue(new Error('worker exited'));

    expect((await runAnalysis()).details?.barcode).toBeNull();
  });

  it('is null when decoding never finishes', async () => {
    const { readBarcode, runAnalysis } = createPipeline();
    readBarcode.mockReturnValue(new Promise(() => {}));

    expect((await runAnalysis()).details?.barcode).toBeNull();
  });

  it('stops decoding when the model fails', async () => {
    const { readCover, readBarcode, runAnalysis } = createPipeline();
    readCover.mockRejectedValue(new ApiError('model_error'));

    await expect(runAnalysis()).rejects.toThrow(ApiError);

    expect(readBarcode.mock.lastCall?.[1].aborted).toBe(true);
  });
});

describe('a second model call', () => {
  it('is not made without a finding', async () => {
    const { readCover, runAnalysis } = createPipeline();

    await runAnalysis();

    expect(readCover).toHaveBeenCalledOnce();
  });

  it('replaces a reading that has a finding', async () => {
    const { readCover, runAnalysis } = createPipeline();
    const expectedAnalysis = await runAnalysis();
    readCover.mockResolvedValueOnce(FALSE_VARIANT_READING);

    expect(await runAnalysis()).toEqual(expectedAnalysis);
  });

  it('is the last, even if the finding still stands', async () => {
    const { readCover, runAnalysis } = createPipeline();
    readCover.mockResolvedValue(FALSE_VARIANT_READING);

    await runAnalysis();

    expect(readCover).toHaveBeenCalledTimes(2);
  });

  it.each<[string, Model['readCover']]>([
    ['repeats the mistake', async () => FALSE_VARIANT_READING],
    ['fails', () => Promise.reject(new ApiError('model_error'))],
    ['finds no cover', async () => ({ subject: 'not_comic' })],
  ])('leaves the confidence low if it %s', async (_name, readAgain) => {
    const { readCover, runAnalysis } = createPipeline();
    readCover.mockResolvedValueOnce(FALSE_VARIANT_READING).mockImplementationOnce(readAgain);

    expect((await runAnalysis()).confidence).toBeLessThan(MIN_MEDIUM_CONFIDENCE);
  });
});
