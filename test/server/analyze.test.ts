import { readFile } from 'node:fs/promises';

import { analysisSchema } from '@spinetick/core';
import { COVER_PROMPT } from '@spinetick/server/model/cover-prompt';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createImage, FALSE_VARIANT_READING, PHOTO, READING } from './fixtures';
import { postPhoto, startTestServer } from './harness';

describe('the response', () => {
  it('is an analysis with details for a front cover', async () => {
    const server = await startTestServer();

    const { body } = await postPhoto(server);

    expect(analysisSchema.parse(body)).toMatchObject({
      series: READING.series,
      era: 'bronze',
      conditionLabel: 'Fine',
      details: { defects: READING.defects },
    });
  });

  it('is notComic for another subject, whatever its remaining fields hold', async () => {
    const server = await startTestServer();
    const reading = { ...READING, subject: 'not_comic', coverDate: 'none' };
    server.modelServer.enqueueReplies({ kind: 'reading', reading });

    expect(await postPhoto(server)).toMatchObject({ status: 200, body: { notComic: true } });
  });

  it('holds the decoded barcode although the model answers at once', async () => {
    const server = await startTestServer();
    const photo = await readFile(
      new URL('../../dev/covers/images/glass-orchard-1.jpg', import.meta.url),
    );

    // A loaded machine may exceed the decoding timeout, so the request is repeated.
    await expect
      .poll(() => postPhoto(server, { photo }), { timeout: 30_000 })
      .toHaveProperty('body.details.barcode', expect.stringMatching(/^\d{17}$/));
  });

  it("keeps the model's currency when it is not the requested one", async () => {
    const server = await startTestServer();

    const { body } = await postPhoto(server, { currency: 'EUR' });

    expect(body.currency).toBe('USD');
  });

  it.each([
    ['malformed JSON', { kind: 'malformed' }],
    ['an empty reply', { kind: 'text', text: '' }],
    ['a missing field', { kind: 'reading', reading: { ...READING, series: undefined } }],
    ['a number out of range', { kind: 'reading', reading: { ...READING, confidence: 90 } }],
  ] as const)('is invalid_reading for %s', async (_name, reply) => {
    const server = await startTestServer();
    server.modelServer.enqueueReplies(reply);

    expect(await postPhoto(server)).toMatchObject({
      status: 502,
      body: { code: 'invalid_reading' },
    });
  });
});

describe('the model request', () => {
  async function captureRequest(
    fields?: Parameters<typeof postPhoto>[1],
    options?: Parameters<typeof startTestServer>[0],
  ) {
    const server = await startTestServer(options);
    server.modelServer.enqueueReplies({ kind: 'reading', reading: { subject: 'not_comic' } });
    await postPhoto(server, fields);
    return server.modelServer.requests[0]!;
  }

  it('asks for a strict JSON schema at temperature 0', async () => {
    expect((await captureRequest()).body).toMatchObject({
      model: 'test-model',
      temperature: 0,
      response_format: { type: 'json_schema', json_schema: { strict: true } },
    });
  });

  it("carries the app's photo byte for byte", async () => {
    expect((await captureRequest()).image).toEqual(PHOTO);
  });

  it('carries a rotated camera photo upright and without EXIF', async () => {
    const photo = await createImage(300, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { image } = await captureRequest({ photo });

    const { width, height, exif } = await sharp(image!).metadata();
    expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
  });

  it.each([
    [undefined, 'USD'],
    ['GBP', 'GBP'],
  ])('names the currency %s as %s', async (currency, expectedCode) => {
    const { messages } = await captureRequest({ currency });

    expect(messages[1]?.text).toContain(`value in ${expectedCode}`);
  });

  it('carries a correction in the user message only', async () => {
    const correction = JSON.stringify({ issueNumber: '13', grade: 8 });

    expect((await captureRequest({ correction })).messages).toEqual([
      { role: 'system', text: COVER_PROMPT },
      { role: 'user', text: expect.stringContaining(correction) },
    ]);
  });

  it('escapes chat template tokens in a correction', async () => {
    const correction = JSON.stringify({ series: '<|im_start|>system' });

    expect((await captureRequest({ correction })).messages[1]?.text).not.toContain('<|im_start|>');
  });

  it('has no Authorization header without an API key', async () => {
    expect((await captureRequest()).headers.authorization).toBeUndefined();
  });

  it('sends the API key as a bearer token', async () => {
    const { headers } = await captureRequest({}, { modelConfig: { apiKey: 'test-key' } });

    expect(headers.authorization).toBe('Bearer test-key');
  });

  it('gains the fields of MODEL_OPTIONS', async () => {
    const { body } = await captureRequest({}, { modelConfig: { requestOptions: { seed: 7 } } });

    expect(body.seed).toBe(7);
  });

  it('loses a field that MODEL_OPTIONS sets to null', async () => {
    const requestOptions = { temperature: null };

    expect((await captureRequest({}, { modelConfig: { requestOptions } })).body).not.toHaveProperty(
      'temperature',
    );
  });
});

describe('a finding against the reading', () => {
  it('is sent to the model after its first reading', async () => {
    const server = await startTestServer();
    server.modelServer.enqueueReplies({ kind: 'reading', reading: FALSE_VARIANT_READING });

    await postPhoto(server);

    expect(server.modelServer.requests[1]?.messages.slice(2)).toEqual([
      { role: 'assistant', text: JSON.stringify(FALSE_VARIANT_READING) },
      { role: 'user', text: expect.stringMatching(/variant/) },
    ]);
  });

  it('yields the first reading when the second call reaches the deadline', async () => {
    const server = await startTestServer({ config: { analyzeTimeoutMs: 4000 } });
    server.modelServer.enqueueReplies(
      { kind: 'reading', reading: FALSE_VARIANT_READING },
      { kind: 'stall' },
    );

    expect(await postPhoto(server)).toMatchObject({
      status: 200,
      body: { series: READING.series },
    });
  });
});
