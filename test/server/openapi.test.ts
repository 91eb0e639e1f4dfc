import { expect, it } from 'vitest';

import { fetchJson, startTestServer } from './harness';

async function getDocumentedPaths() {
  const server = await startTestServer();
  return (await fetchJson(`${server.url}/openapi.json`)).body.paths as Record<string, unknown>;
}

it('lists the three endpoints', async () => {
  expect(Object.keys(await getDocumentedPaths()).sort()).toEqual(['/analyze', '/chat', '/health']);
});

it('describes the upload as a form that requires only a binary photo', async () => {
  expect(await getDocumentedPaths()).toHaveProperty(
    ['/analyze', 'post', 'requestBody', 'content', 'multipart/form-data', 'schema'],
    expect.objectContaining({
      required: ['photo'],
      properties: {
        photo: expect.objectContaining({ type: 'string', format: 'binary' }),
        currency: expect.objectContaining({ default: 'USD' }),
        correction: expect.objectContaining({ type: 'string' }),
      },
    }),
  );
});

it('describes the error body', async () => {
  expect(await getDocumentedPaths()).toHaveProperty(
    ['/chat', 'post', 'responses', '5XX', 'content', 'application/json', 'schema', 'required'],
    ['code', 'message'],
  );
});
