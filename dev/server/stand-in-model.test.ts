import { readFile } from 'node:fs/promises';

import { coverReadingSchema } from '@spinetick/server/appraisal/reading';
import type { CoverRequest } from '@spinetick/server/model/model';
import { describe, expect, it } from 'vitest';

import { ANALYSIS, PHOTO } from '../../test/server/fixtures';
import { SAMPLE_COVERS } from '../covers/sample-covers';
import { SAMPLE_ANSWER_NOTICE } from './sample-answer';
import { createStandInModel } from './stand-in-model';

const model = await createStandInModel({ delayMs: 0 });
const { signal } = new AbortController();
const sample = SAMPLE_COVERS[0]!;
const sampleReading = coverReadingSchema.parse(sample.reading);

function loadImage(id: string) {
  return readFile(new URL(`../covers/images/${id}.jpg`, import.meta.url));
}

async function readCover(overrides: Partial<CoverRequest> = {}) {
  const request: CoverRequest = { jpeg: await loadImage(sample.id), currency: 'USD', ...overrides };
  return coverReadingSchema.parse(await model.readCover(request, signal));
}

function askQuestion(text: string) {
  return model.answerQuestion({ comic: ANALYSIS, messages: [], text }, signal);
}

describe('readCover', () => {
  it("returns a sample cover's reading", async () => {
    expect(await readCover()).toEqual(sampleReading);
  });

  it('reports the mug as not a comic', async () => {
    const reading = await model.readCover(
      { jpeg: await loadImage('mug'), currency: 'USD' },
      signal,
    );

    expect(reading).toEqual({ subject: 'not_comic' });
  });

  it('marks any other photo as a sample and says how to connect a model', async () => {
    expect(await readCover({ jpeg: PHOTO })).toMatchObject({
      series: 'Sample result',
      gradeNotes: expect.stringContaining('MODEL_BASE_URL'),
    });
  });

  it('scales the value to the requested currency', async () => {
    const reading = await readCover({ currency: 'JPY' });

    expect(reading.currency).toBe('JPY');
    expect(reading.valueLow).toBeGreaterThan(sampleReading.valueLow * 100);
  });

  it('adopts a corrected identity', async () => {
    const correction = { series: 'Another Series', issueNumber: '8' };

    expect(await readCover({ correction })).toMatchObject(correction);
  });

  it('reprices for a corrected grade', async () => {
    const reading = await readCover({ correction: { grade: 9.8 } });

    expect(reading.valueHigh).toBeGreaterThan(sampleReading.valueHigh);
  });
});

describe('answerQuestion', () => {
  it.each([
    ['Why this grade?', ANALYSIS.gradeNotes],
    ['What drives its value?', '$20 – $40'],
    ['Worth having it graded?', 'Probably not'],
    ['How should I store it?', 'acid-free'],
    ['Will it rain tomorrow?', 'only cover comics'],
  ])('answers "%s" from the comic', async (question, expectedText) => {
    expect(await askQuestion(question)).toContain(expectedText);
  });

  it('marks the answer as a sample', async () => {
    expect(await askQuestion('Why this grade?')).toContain(SAMPLE_ANSWER_NOTICE);
  });

  it('rejects with the abort reason', async () => {
    const reason = new Error('client disconnected');
    const request = { comic: ANALYSIS, messages: [], text: 'Why?' };

    await expect(model.answerQuestion(request, AbortSignal.abort(reason))).rejects.toBe(reason);
  });
});
