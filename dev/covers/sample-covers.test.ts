import { readFile } from 'node:fs/promises';

import type { Analysis } from '@spinetick/core';
import { appraiseReading } from '@spinetick/server/appraisal/appraise-reading';
import { createBarcodeReader } from '@spinetick/server/barcode/barcode-reader';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { SAMPLE_COVERS } from './sample-covers';

const UNCONFIRMED_ID = 'tales-from-the-trench-15';
const COVER_IDS = SAMPLE_COVERS.map(({ id }) => id);
const COMIC_IDS = COVER_IDS.filter((id) => id !== 'mug');

function readImage(id: string): Promise<Buffer> {
  return readFile(new URL(`images/${id}.jpg`, import.meta.url));
}

function appraiseSample(id: string, barcode: string | null = null): Analysis {
  const cover = SAMPLE_COVERS.find((candidate) => candidate.id === id);
  if (!cover) throw new Error(`SAMPLE_COVERS has no entry with id "${id}".`);
  const { response } = appraiseReading({ reading: cover.reading, barcode });
  if ('notComic' in response) throw new Error(`Sample "${id}" was appraised as notComic.`);
  return response;
}

function getFailedChecks(analysis: Analysis) {
  return analysis.details?.checks.filter((check) => !check.passed);
}

describe('sample readings', () => {
  it.each(COMIC_IDS.filter((id) => id !== UNCONFIRMED_ID))('%s passes every check', (id) => {
    expect(getFailedChecks(appraiseSample(id))).toEqual([]);
  });

  it('leaves the high-grade Silver Age key unconfirmed', () => {
    expect(appraiseSample(UNCONFIRMED_ID).details?.originality).toBe('unconfirmed');
  });

  it('spans the five eras', () => {
    expect(new Set(COMIC_IDS.map((id) => appraiseSample(id).era)).size).toBe(5);
  });
});

describe('sample images', () => {
  const barcodeReader = createBarcodeReader();
  afterAll(() => barcodeReader.close());

  it.each(COVER_IDS)('%s is 800 × 1200 pixels', async (id) => {
    const metadata = await sharp(await readImage(id)).metadata();

    expect(metadata).toMatchObject({ width: 800, height: 1200 });
  });

  it.each(['night-ferry-9', 'glass-orchard-1', 'moth-and-lantern-3'])(
    '%s has a barcode that agrees with its reading',
    async (id) => {
      const { signal } = new AbortController();
      const barcode = await barcodeReader.readBarcode(await readImage(id), signal);

      expect(barcode).not.toBeNull();
      expect(getFailedChecks(appraiseSample(id, barcode))).toEqual([]);
    },
  );
});
