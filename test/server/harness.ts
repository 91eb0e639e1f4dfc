import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';

import { type ModelConfig, parseServerConfig, type ServerConfig } from '@spinetick/server/config';
import { createOpenAiModel } from '@spinetick/server/model/openai-model';
import {
  type RunningServer,
  type ServerServices,
  startServer,
} from '@spinetick/server/start-server';
import { onTestFinished, vi } from 'vitest';

import {
  type ModelReply,
  type ModelRequest,
  type ModelServer,
  startModelServer,
} from '../support/model-server';
import { CHAT_REQUEST, PHOTO, READING } from './fixtures';

export const ANSWER = 'The crease limits the grade.';

const WAIT_TIMEOUT_MS = 30_000;

type FormFields = Record<string, string | Buffer | undefined>;

export interface ApiResponse {
  status: number;
  retryAfter: string | null;
  body: Record<string, unknown>;
}

interface TestServerOptions extends Partial<Pick<ServerServices, 'model' | 'webRootDirectory'>> {
  config?: Partial<ServerConfig>;
  modelConfig?: Partial<ModelConfig>;
}

export interface TestServer extends RunningServer {
  modelServer: ModelServer;
  getLog(): string;
}

function getValidReply(request: ModelRequest): ModelReply {
  return request.image ? { kind: 'reading', reading: READING } : { kind: 'text', text: ANSWER };
}

/** Starts the real server in front of a scripted model server. Both close when the test ends. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { config, modelConfig, ...services } = options;
  const logLines: string[] = [];
  const modelServer = await startModelServer({ defaultReply: getValidReply });
  const server = await startServer({
    config: { ...parseServerConfig({ PORT: '0' }), ...config },
    model: createOpenAiModel({
      baseUrl: modelServer.baseUrl,
      name: 'test-model',
      requestOptions: {},
      ...modelConfig,
    }),
    logStream: { write: (line) => logLines.push(line) },
    ...services,
  });
  onTestFinished(async () => {
    await modelServer.close();
    await server.close();
  });
  return { ...server, modelServer, getLog: () => logLines.join('') };
}

/** Holds back the default replies of `modelServer` until the returned function is called. */
export function blockReplies(modelServer: ModelServer): () => void {
  let releaseReplies = (): void => {};
  const released = new Promise<void>((resolve) => (releaseReplies = resolve));
  modelServer.setOptions({
    defaultReply: (request) => released.then(() => getValidReply(request)),
  });
  return releaseReplies;
}

export async function waitUntil(predicate: () => unknown): Promise<void> {
  await vi.waitUntil(predicate, { timeout: WAIT_TIMEOUT_MS, interval: 10 });
}

/** The form holds `PHOTO` unless `fields.photo` replaces it. An undefined field is left out. */
export function createForm(fields: FormFields = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries<FormFields[string]>({ photo: PHOTO, ...fields })) {
    if (typeof value === 'string') form.append(name, value);
    else if (value) form.append(name, new Blob([value], { type: 'image/jpeg' }), 'cover.jpg');
  }
  return form;
}

export async function fetchJson(url: string, init?: RequestInit): Promise<ApiResponse> {
  const response = await fetch(url, init);
  return {
    status: response.status,
    retryAfter: response.headers.get('retry-after'),
    body: (await response.json()) as ApiResponse['body'],
  };
}

export function postPhoto(
  server: { url: string },
  fields?: FormFields,
  init?: RequestInit,
): Promise<ApiResponse> {
  return fetchJson(`${server.url}/analyze`, { method: 'POST', body: createForm(fields), ...init });
}

/** Sends `CHAT_REQUEST` with `fields` replaced. */
export function postQuestion(
  server: { url: string },
  fields?: Record<string, unknown>,
  init?: RequestInit,
): Promise<ApiResponse> {
  return fetchJson(`${server.url}/chat`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...CHAT_REQUEST, ...fields }),
    ...init,
  });
}

/** Declares an upload of `contentLength` bytes, sends only its start, and awaits the response. */
export async function postPartialUpload(
  server: { url: string },
  contentLength: number,
  signal?: AbortSignal,
): Promise<Omit<ApiResponse, 'retryAfter'>> {
  const request = createRequest(`${server.url}/analyze`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=x', 'content-length': contentLength },
    signal,
  });
  request.write('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc');
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const body = JSON.parse(await text(response));
  request.destroy();
  return { status: Number(response.statusCode), body };
}

export const ENDPOINTS = [
  { path: '/analyze', sendRequest: postPhoto },
  { path: '/chat', sendRequest: postQuestion },
];
