import { MAX_UPLOAD_BYTES } from '@spinetick/server/photo/photo-limits';
import { expect, it } from 'vitest';

import { createImage, PHOTO } from './fixtures';
import { postPartialUpload, postPhoto, startTestServer } from './harness';

const HUGE_PHOTO = await createImage(8000, 6300).jpeg({ optimiseCoding: false }).toBuffer();

it.each([
  ['a missing photo', { photo: undefined, currency: 'USD' }, 400, 'missing_photo'],
  ['a photo sent as text', { photo: 'file:///cover.jpg' }, 400, 'missing_photo'],
  ['an empty file', { photo: Buffer.alloc(0) }, 400, 'empty_photo'],
  ['a non-image', { photo: Buffer.from('%PDF-1.7') }, 415, 'unsupported_photo'],
  ['a truncated JPEG', { photo: PHOTO.subarray(0, -100) }, 400, 'damaged_photo'],
  ['a file over 10 MB', { photo: Buffer.alloc(MAX_UPLOAD_BYTES + 1) }, 413, 'photo_too_large'],
  ['a photo over 50 megapixels', { photo: HUGE_PHOTO }, 413, 'too_many_pixels'],
  ['a second file', { back: PHOTO }, 400, 'invalid_request'],
  ['an unknown currency', { currency: 'dollars' }, 400, 'invalid_request'],
  ['a correction that is not JSON', { correction: '{' }, 400, 'invalid_request'],
  ['a correction with an invalid grade', { correction: '{"grade":11}' }, 400, 'invalid_request'],
])('refuses %s without calling the model', async (_name, fields, status, code) => {
  const server = await startTestServer();

  const response = await postPhoto(server, fields);

  expect(response).toEqual({
    status,
    retryAfter: null,
    body: { code, message: expect.any(String) },
  });
  expect(server.modelServer.requests).toHaveLength(0);
});

it.each([
  ['JSON', 'application/json', '{}', 400, 'missing_photo'],
  ['a bare image', 'image/jpeg', PHOTO, 415, 'unsupported_media_type'],
  ['a form without a boundary', 'multipart/form-data', 'abc', 400, 'invalid_request'],
  [
    'a form that ends inside its file',
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
    400,
    'invalid_request',
  ],
])('refuses %s as the body', async (_name, contentType, body, status, code) => {
  const server = await startTestServer();

  const response = await postPhoto(server, {}, { headers: { 'content-type': contentType }, body });

  expect(response).toMatchObject({ status, body: { code } });
});

it('accepts a file of exactly 10 MB', async () => {
  const server = await startTestServer();

  const response = await postPhoto(server, { photo: Buffer.concat([PHOTO], MAX_UPLOAD_BYTES) });

  expect(response.status).toBe(200);
});

it('names the invalid field', async () => {
  const server = await startTestServer();

  const { body } = await postPhoto(server, { currency: 'dollars' });

  expect(body.message).toContain('currency');
});

it('refuses an oversized Content-Length before the body arrives', async () => {
  const server = await startTestServer();

  const response = await postPartialUpload(server, MAX_UPLOAD_BYTES * 2);

  expect(response).toMatchObject({ status: 413, body: { code: 'photo_too_large' } });
});

it('ends a stalled upload at the deadline', async () => {
  const server = await startTestServer({ config: { analyzeTimeoutMs: 100 } });

  const response = await postPartialUpload(server, 100_000);

  expect(response).toMatchObject({ status: 408, body: { code: 'upload_timeout' } });
});
