import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Reading, readingSchema } from '@spinetick/server/appraisal/reading';
import Papa from 'papaparse';
import { z } from 'zod';

const labelSchema = z.object({
  file: z.string(),
  /** Null for a photo that shows no front cover. */
  series: z.string().nullable(),
  issueNumber: z.string().nullable(),
  year: z.number().nullable(),
  grade: z.number().nullable(),
  barcode: z.string().nullable(),
  looksLikeDigitalOrReprint: z.boolean(),
  width: z.number(),
  height: z.number(),
});

const recordingSchema = z.object({ file: z.string(), reading: readingSchema });

const estimateSchema = z.object({
  series: z.string(),
  issueNumber: z.string(),
  year: z.number(),
  grade: z.number(),
  slabbed: z.boolean(),
  modelLow: z.number(),
  modelHigh: z.number(),
  sales: z.array(z.number()),
});

const saleSchema = z.object({
  series: z.string(),
  issueNumber: z.string(),
  grade: z.coerce.number(),
  slabbed: z.stringbool(),
  priceUsd: z.coerce.number().positive(),
});

export type Label = z.infer<typeof labelSchema>;
export type Estimate = z.infer<typeof estimateSchema>;
export type Sale = z.infer<typeof saleSchema>;

export interface CoverCase {
  label: Label;
  photoPath: string;
  recordedReading?: Reading;
}

function readJsonLines<T>(path: string, schema: z.ZodType<T>): T[] {
  const lines = readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim()).map((line) => schema.parse(JSON.parse(line)));
}

/** A directory that is only evaluated with a live model needs no recordings. */
function readRecordings(path: string): Map<string, Reading> {
  const recordings = existsSync(path) ? readJsonLines(path, recordingSchema) : [];
  return new Map(recordings.map(({ file, reading }) => [file, reading]));
}

export function loadCoverCases(directory: string): CoverCase[] {
  const recordings = readRecordings(join(directory, 'readings.jsonl'));
  return readJsonLines(join(directory, 'labels.jsonl'), labelSchema).map((label) => ({
    label,
    photoPath: join(directory, 'photos', label.file),
    recordedReading: recordings.get(label.file),
  }));
}

/** Returns the covers of known grade, each with a photo that does not show that grade. */
export function loadBlindGradeCases(directory: string): CoverCase[] {
  const recordings = readRecordings(join(directory, 'blind-grades.jsonl'));
  return loadCoverCases(directory)
    .filter(({ label }) => label.grade !== null)
    .map(({ label, photoPath }) => {
      const croppedPath = join(directory, 'unlabelled-slabs', label.file);
      return {
        label,
        photoPath: existsSync(croppedPath) ? croppedPath : photoPath,
        recordedReading: recordings.get(label.file),
      };
    });
}

export function loadEstimates(directory: string): Estimate[] {
  return readJsonLines(join(directory, 'estimates.jsonl'), estimateSchema);
}

export function loadSales(directory: string): Sale[] {
  const csv = readFileSync(join(directory, 'silver-age-sales.csv'), 'utf8');
  return z.array(saleSchema).parse(Papa.parse(csv, { header: true, skipEmptyLines: true }).data);
}
