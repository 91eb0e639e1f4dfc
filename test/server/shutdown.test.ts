import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, it } from 'vitest';

import {
  ANSWER,
  blockReplies,
  fetchJson,
  postQuestion,
  startTestServer,
  waitUntil,
} from './harness';

async function startDrainingServer() {
  const server = await startTestServer();
  const releaseReplies = blockReplies(server.modelServer);
  const pendingResponse = postQuestion(server);
  await waitUntil(() => server.modelServer.requests.length === 1);
  const closed = server.close();

  async function finishShutdown() {
    releaseReplies();
    await closed;
    return pendingResponse;
  }
  return { server, finishShutdown };
}

it('finishes a request that is in progress', async () => {
  const { finishShutdown } = await startDrainingServer();

  expect(await finishShutdown()).toMatchObject({ status: 200, body: { text: ANSWER } });
});

it('refuses a new request while draining', async () => {
  const { server, finishShutdown } = await startDrainingServer();

  const response = await postQuestion(server);
  await finishShutdown();

  expect(response).toMatchObject({ status: 503, retryAfter: '5', body: { code: 'shutting_down' } });
});

it('fails /health while draining', async () => {
  const { server, finishShutdown } = await startDrainingServer();

  const { status } = await fetchJson(`${server.url}/health`);
  await finishShutdown();

  expect(status).toBe(503);
});

it('closes a connection that never sent a request', async () => {
  const server = await startTestServer();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await fetchJson(`${server.url}/health`);

  await Promise.all([server.close(), once(socket, 'close')]);

  expect(socket.destroyed).toBe(true);
});
