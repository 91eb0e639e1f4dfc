import { describe, expect, it } from 'vitest';

import { PHOTO, READING } from './fixtures';
import {
  ANSWER,
  createForm,
  ENDPOINTS,
  fetchJson,
  postPhoto,
  postQuestion,
  startTestServer,
} from './harness';

const PRIVATE_TEXT = 'private-text';

describe('the log', () => {
  it('records requests without their photo, text or result', async () => {
    const server = await startTestServer();

    await postPhoto(server, { correction: JSON.stringify({ title: PRIVATE_TEXT }) });
    await postQuestion(server, { text: PRIVATE_TEXT });

    expect(server.getLog()).toMatch(/"route":"\/analyze".*"route":"\/chat"/s);
    for (const content of [PRIVATE_TEXT, ANSWER, READING.series, PHOTO.toString('base64', 0, 30)]) {
      expect(server.getLog()).not.toContain(content);
    }
  });

  it('omits an invalid request body', async () => {
    const server = await startTestServer();

    await postQuestion(server, {}, { body: PRIVATE_TEXT });

    expect(server.getLog()).not.toContain(PRIVATE_TEXT);
  });

  it('omits the URL', async () => {
    const server = await startTestServer();

    await fetchJson(`${server.url}/comic/${PRIVATE_TEXT}?query=${PRIVATE_TEXT}`);

    expect(server.getLog()).not.toContain(PRIVATE_TEXT);
  });

  it('names an invalid field of a reading without its value', async () => {
    const server = await startTestServer();
    server.modelServer.enqueueReplies({
      kind: 'reading',
      reading: { ...READING, coverDate: PRIVATE_TEXT },
    });

    await postPhoto(server);

    expect(server.getLog()).toContain('invalid model output at coverDate');
    expect(server.getLog()).not.toContain(PRIVATE_TEXT);
  });
});

describe.each(ENDPOINTS)('a failure of $path', ({ sendRequest }) => {
  it("reveals neither the model server's address nor its key", async () => {
    const server = await startTestServer({ modelConfig: { apiKey: PRIVATE_TEXT } });
    const { host } = new URL(server.modelServer.baseUrl);
    server.modelServer.enqueueReplies({
      kind: 'status',
      status: 401,
      message: `${host} rejected ${PRIVATE_TEXT}`,
    });

    const output = JSON.stringify(await sendRequest(server)) + server.getLog();

    expect(output).not.toContain(PRIVATE_TEXT);
    expect(output).not.toContain(host);
  });

  it("hides an unexpected error's message", async () => {
    const throwError = () => Promise.reject(new TypeError(`first line\n${PRIVATE_TEXT}`));
    const server = await startTestServer({
      model: { readCover: throwError, answerQuestion: throwError },
    });

    const response = await sendRequest(server);

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(JSON.stringify(response) + server.getLog()).not.toContain(PRIVATE_TEXT);
  });
});

it('forbids caching an analysis', async () => {
  const server = await startTestServer();

  const response = await fetch(`${server.url}/analyze`, { method: 'POST', body: createForm() });

  expect(response.headers.get('cache-control')).toBe('no-store');
});
