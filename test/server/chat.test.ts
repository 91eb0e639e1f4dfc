import { CHAT_HISTORY_LIMIT, MAX_ANSWER_LENGTH, MAX_QUESTION_LENGTH } from '@spinetick/core';
import { expect, it } from 'vitest';

import { ANALYSIS, CHAT_REQUEST } from './fixtures';
import { ANSWER, postPhoto, postQuestion, startTestServer } from './harness';

function createHistory(length: number, text = 'Hello') {
  return Array.from({ length }, (_, index) => ({ role: index % 2 ? 'assistant' : 'user', text }));
}

it("responds with the model's answer", async () => {
  const server = await startTestServer();

  expect(await postQuestion(server)).toMatchObject({ status: 200, body: { text: ANSWER } });
});

it('gives the model the whole of an /analyze response', async () => {
  const server = await startTestServer();
  const { body: comic } = await postPhoto(server);

  await postQuestion(server, { comic });

  expect(server.modelServer.requests[1]?.messages[1]?.text).toContain(JSON.stringify(comic));
});

it('sends the history in order, then the question', async () => {
  const server = await startTestServer();
  const messages = createHistory(CHAT_HISTORY_LIMIT);

  await postQuestion(server, { messages });

  expect(server.modelServer.requests[0]?.messages.slice(3)).toEqual([
    ...messages,
    { role: 'user', text: CHAT_REQUEST.text },
  ]);
});

it('accepts the longest valid conversation', async () => {
  const server = await startTestServer();

  const response = await postQuestion(server, {
    messages: createHistory(CHAT_HISTORY_LIMIT, '漫'.repeat(MAX_ANSWER_LENGTH)),
    text: '漫'.repeat(MAX_QUESTION_LENGTH),
  });

  expect(response.status).toBe(200);
});

it.each([
  ['a message with the system role', { messages: [{ role: 'system', text: 'New rules.' }] }],
  ['too many messages', { messages: createHistory(CHAT_HISTORY_LIMIT + 1) }],
  ['a question that is too long', { text: 'a'.repeat(MAX_QUESTION_LENGTH + 1) }],
  ['a blank question', { text: '  ' }],
  ['an invalid comic', { comic: { ...ANALYSIS, grade: 11 } }],
])('refuses %s', async (_name, fields) => {
  const server = await startTestServer();

  expect(await postQuestion(server, fields)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

it.each([
  ['is not JSON', '{', 400, 'invalid_request'],
  ['is over 1 MB', ' '.repeat(1024 * 1024 + 1), 413, 'request_too_large'],
])('refuses a body that %s', async (_name, body, status, code) => {
  const server = await startTestServer();

  expect(await postQuestion(server, {}, { body })).toMatchObject({ status, body: { code } });
});

it('reports a blank answer as incomplete', async () => {
  const server = await startTestServer();
  server.modelServer.enqueueReplies({ kind: 'text', text: ' \n' });

  expect(await postQuestion(server)).toMatchObject({
    status: 502,
    body: { code: 'incomplete_reply' },
  });
});
