import { REQUESTS_PER_MODEL_SLOT } from '@spinetick/server/start-server';
import { describe, expect, it } from 'vitest';

import { PHOTO } from './fixtures';
import {
  type ApiResponse,
  blockReplies,
  createForm,
  fetchJson,
  postPartialUpload,
  postPhoto,
  postQuestion,
  startTestServer,
  type TestServer,
  waitUntil,
} from './harness';

function countLoggedRequests(server: TestServer) {
  return server.getLog().split('incoming request').length - 1;
}

describe('the rate limit', () => {
  function postFromAddress(server: TestServer, address: string) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
    return postQuestion(server, {}, { headers });
  }

  it('counts scans and questions together', async () => {
    const server = await startTestServer({ config: { rateLimitPerMinute: 1 } });
    await postQuestion(server);

    expect((await postPhoto(server)).status).toBe(429);
  });

  it('refuses with Retry-After', async () => {
    const server = await startTestServer({ config: { rateLimitPerMinute: 1 } });
    await postPhoto(server);

    expect(await postPhoto(server)).toMatchObject({
      status: 429,
      retryAfter: expect.stringMatching(/^[1-9]\d?$/),
      body: { code: 'rate_limited' },
    });
  });

  it('does not apply to /health', async () => {
    const server = await startTestServer({ config: { rateLimitPerMinute: 1 } });
    await postQuestion(server);

    expect((await fetchJson(`${server.url}/health`)).status).toBe(200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const server = await startTestServer({ config: { rateLimitPerMinute: 1 } });
    await postFromAddress(server, '192.0.2.1');

    expect((await postFromAddress(server, '192.0.2.2')).status).toBe(429);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const server = await startTestServer({
      config: { rateLimitPerMinute: 1, trustedProxies: ['127.0.0.1'] },
    });
    await postFromAddress(server, '192.0.2.1');

    expect((await postFromAddress(server, '192.0.2.2')).status).toBe(200);
  });
});

describe('a server at capacity', () => {
  async function startSaturatedServer() {
    const server = await startTestServer({ config: { modelConcurrency: 1 } });
    const clients = new AbortController();
    const uploads = Promise.allSettled(
      Array.from({ length: REQUESTS_PER_MODEL_SLOT }, () =>
        postPartialUpload(server, 100_000, clients.signal),
      ),
    );
    await waitUntil(() => countLoggedRequests(server) === REQUESTS_PER_MODEL_SLOT);
    async function abortUploads() {
      clients.abort();
      await uploads;
    }
    return { server, abortUploads };
  }

  it('refuses an upload before its body arrives', async () => {
    const { server, abortUploads } = await startSaturatedServer();

    const response = await postPartialUpload(server, 100_000);
    await abortUploads();

    expect(response).toMatchObject({ status: 503, body: { code: 'server_busy' } });
  });

  it('admits requests again after clients disconnect during their uploads', async () => {
    const { server, abortUploads } = await startSaturatedServer();

    await abortUploads();

    await expect
      .poll(() => postQuestion(server), { timeout: 10_000 })
      .toMatchObject({ status: 200 });
  });
});

describe('200 concurrent uploads', () => {
  const UPLOAD_COUNT = 200;
  const MODEL_CONCURRENCY = 4;
  const ADMITTED_COUNT = MODEL_CONCURRENCY * REQUESTS_PER_MODEL_SLOT;
  const REFUSED_COUNT = UPLOAD_COUNT - ADMITTED_COUNT;

  /** Resolves when every refusal has arrived, while the model has not yet answered anything. */
  async function startUploads() {
    const server = await startTestServer({
      config: {
        modelConcurrency: MODEL_CONCURRENCY,
        modelQueueTimeoutMs: 60_000,
        analyzeTimeoutMs: 60_000,
      },
    });
    const releaseReplies = blockReplies(server.modelServer);
    const body = createForm({ photo: Buffer.concat([PHOTO], 500_000) });
    const responses: ApiResponse[] = [];
    const uploads = Array.from({ length: UPLOAD_COUNT }, async () => {
      responses.push(await postPhoto(server, {}, { body }));
    });
    await waitUntil(() => responses.length >= REFUSED_COUNT);
    await waitUntil(() => server.modelServer.requests.length >= MODEL_CONCURRENCY);

    async function finishUploads() {
      releaseReplies();
      await Promise.all(uploads);
      return responses;
    }
    return { server, finishUploads };
  }

  it('get every refusal first, then a result for each admitted upload', async () => {
    const { finishUploads } = await startUploads();

    expect(await finishUploads()).toMatchObject([
      ...Array(REFUSED_COUNT).fill({ status: 503, retryAfter: '5', body: { code: 'server_busy' } }),
      ...Array(ADMITTED_COUNT).fill({ status: 200 }),
    ]);
  });

  it('never exceed the model concurrency', async () => {
    const { server, finishUploads } = await startUploads();

    await finishUploads();

    expect(server.modelServer.peakConcurrency).toBe(MODEL_CONCURRENCY);
  });

  it('leave /health answering', async () => {
    const { server, finishUploads } = await startUploads();

    const health = await fetchJson(`${server.url}/health`);
    await finishUploads();

    expect(health).toMatchObject({ status: 200, body: { status: 'ok' } });
  });
});
