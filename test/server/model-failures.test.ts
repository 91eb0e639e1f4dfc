import { describe, expect, it } from 'vitest';

import { ENDPOINTS, startTestServer, waitUntil } from './harness';

const SHORT_TIMEOUTS = { analyzeTimeoutMs: 1500, chatTimeoutMs: 1500 };

describe.each(ENDPOINTS)('POST $path', ({ sendRequest }) => {
  it.each([
    [{ kind: 'cut_off' }, 502, 'incomplete_reply', null],
    [{ kind: 'status', status: 200 }, 502, 'model_error', null],
    [{ kind: 'status', status: 400 }, 502, 'model_error', null],
    [{ kind: 'status', status: 500 }, 502, 'model_error', null],
    [{ kind: 'status', status: 401 }, 503, 'model_unavailable', '5'],
    [{ kind: 'status', status: 429, retryAfterSeconds: 17 }, 503, 'model_unavailable', '17'],
    [{ kind: 'status', status: 503, retryAfterSeconds: 9999 }, 503, 'model_unavailable', '120'],
    [{ kind: 'drop' }, 503, 'model_unavailable', '5'],
  ] as const)('maps the model reply %j to %i %s', async (reply, status, code, retryAfter) => {
    const server = await startTestServer();
    server.modelServer.enqueueReplies(reply);

    const response = await sendRequest(server);

    expect(response).toEqual({ status, retryAfter, body: { code, message: expect.any(String) } });
  });

  it('responds with model_unavailable when the model server is down', async () => {
    const server = await startTestServer();
    await server.modelServer.close();

    expect(await sendRequest(server)).toMatchObject({
      status: 503,
      body: { code: 'model_unavailable' },
    });
  });

  it('responds with model_timeout when the model stalls', async () => {
    const server = await startTestServer({ config: SHORT_TIMEOUTS });
    server.modelServer.enqueueReplies({ kind: 'stall' });

    expect(await sendRequest(server)).toMatchObject({
      status: 504,
      body: { code: 'model_timeout' },
    });
  });

  it('cancels a model response whose body stalls', async () => {
    const server = await startTestServer({ config: SHORT_TIMEOUTS });
    server.modelServer.enqueueReplies({ kind: 'stall', isAfterHeaders: true });

    const { status } = await sendRequest(server);

    expect(status).toBe(504);
    await waitUntil(() => server.modelServer.requests[0]?.isAborted);
  });

  it('cancels the model call when the client disconnects', async () => {
    const server = await startTestServer({
      config: { analyzeTimeoutMs: 60_000, chatTimeoutMs: 60_000 },
    });
    const { modelServer } = server;
    const client = new AbortController();
    modelServer.enqueueReplies({ kind: 'stall' });
    const response = sendRequest(server, {}, { signal: client.signal });
    await waitUntil(() => modelServer.requests.length === 1);

    client.abort();

    await expect(response).rejects.toThrow('aborted');
    await waitUntil(() => modelServer.requests[0]?.isAborted);
  });
});
