import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ApiError } from '@spinetick/server/api-error';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { buildReading } from '../support/reading-builder';
import { type EvalOptions, evaluatePipeline } from './evaluate';

const IDENTITY = { series: 'The Harbor Patrol', issueNumber: '12', year: 1964 };
const RECORDING = {
  file: 'cover.jpg',
  reading: buildReading({ grade: 9, valueLow: 3000, valueHigh: 6000 }),
};
const RECORDS = {
  'labels.jsonl': {
    ...IDENTITY,
    file: 'cover.jpg',
    grade: 9.4,
    barcode: '75960612345600111',
    looksLikeDigitalOrReprint: true,
    width: 1040,
    height: 1600,
  },
  'readings.jsonl': RECORDING,
  'blind-grades.jsonl': RECORDING,
  'estimates.jsonl': {
    ...IDENTITY,
    grade: 4,
    slabbed: false,
    modelLow: 140,
    modelHigh: 220,
    sales: [90, 150, 270, 900],
  },
};

let directory: string;

async function measureMetric(namePrefix: string, overrides: Partial<EvalOptions> = {}) {
  const metrics = await evaluatePipeline({
    coversDirectory: directory,
    pricesDirectory: directory,
    liveModel: null,
    barcodeReader: { readBarcode: async () => null },
    printLine: () => {},
    ...overrides,
  });
  return metrics.find(({ name }) => name.startsWith(namePrefix));
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'spinetick-eval-'));
  await mkdir(join(directory, 'photos'));
  await sharp({ create: { width: 40, height: 60, channels: 3, background: 'red' } }).toFile(
    join(directory, 'photos/cover.jpg'),
  );
  for (const [fileName, record] of Object.entries(RECORDS)) {
    await writeFile(join(directory, fileName), `${JSON.stringify(record)}\n`);
  }
});

afterAll(() => rm(directory, { recursive: true }));

describe('evaluatePipeline', () => {
  it('compares the bare reading with the checked answer', async () => {
    expect(await measureMetric('Reprinted art')).toMatchObject({
      bare: '1 of 1',
      checked: '0 of 1',
      isMet: true,
    });
  });

  it('reports a missed target', async () => {
    expect(await measureMetric('Real sales')).toMatchObject({
      bare: '3 of 4 (75.0%)',
      checked: '1 of 4 (25.0%)',
      isMet: false,
    });
  });

  it.each([
    ['759606123456', true],
    ['75960612345600211', false],
  ])('judges the read %s as correct: %s', async (digits, isMet) => {
    const barcodeReader = { readBarcode: async () => digits };
    expect(await measureMetric('Barcodes read wrongly', { barcodeReader })).toMatchObject({
      isMet,
    });
  });

  it('prefers a live model to the recordings', async () => {
    const liveModel = { readCover: async () => buildReading({ issueNumber: '13' }) };
    expect(await measureMetric('Series and issue', { liveModel })).toMatchObject({
      bare: '0 of 1',
    });
  });

  it('counts the failures of a live model', async () => {
    const liveModel = { readCover: () => Promise.reject(new ApiError('invalid_reading')) };
    expect(await measureMetric('Analyses that failed', { liveModel })).toMatchObject({
      checked: '2 of 3',
      isMet: false,
    });
  });
});
