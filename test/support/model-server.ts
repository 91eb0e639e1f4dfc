import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const JSON_HEADERS = { 'content-type': 'application/json' };

export type ModelReply =
  | { kind: 'reading'; reading: unknown }
  | { kind: 'text'; text: string }
  /** A completion whose content is not JSON. */
  | { kind: 'malformed' }
  /** A completion with `finish_reason: "length"`. */
  | { kind: 'cut_off' }
  | { kind: 'status'; status: number; retryAfterSeconds?: number; message?: string }
  /** No response, or only its headers, until the caller aborts. */
  | { kind: 'stall'; isAfterHeaders?: boolean }
  /** The connection is closed without a response. */
  | { kind: 'drop' };

type ContentPart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

interface CompletionBody extends Record<string, unknown> {
  messages: { role: string; content: string | ContentPart[] }[];
}

export interface ModelRequest {
  headers: IncomingHttpHeaders;
  body: CompletionBody;
  /** The text of each message, without its image. */
  messages: { role: string; text: string }[];
  /** The decoded image, or null for a chat request. */
  image: Buffer | null;
  /** Becomes true when the caller disconnects before the reply. */
  isAborted: boolean;
}

/** May return a promise, which holds the reply back until the test resolves it. */
export type ReplyFunction = (request: ModelRequest) => ModelReply | Promise<ModelReply>;

export interface ModelServerOptions {
  /** Used while no reply is queued. Without it, such a request gets HTTP 500. */
  defaultReply?: ReplyFunction;
  delayMs?: number;
  /** Answers one request at a time, in order of arrival. */
  isSerial?: boolean;
}

export interface ModelServer {
  /** The value for `MODEL_BASE_URL`. */
  readonly baseUrl: string;
  /** In order of arrival. */
  readonly requests: readonly ModelRequest[];
  /** The largest number of requests that were open at once. */
  readonly peakConcurrency: number;
  enqueueReplies(...replies: ModelReply[]): void;
  /** Changes the given options for later requests. */
  setOptions(options: ModelServerOptions): void;
  /** Clears the queued replies and the records, and restores the initial options. */
  reset(): void;
  close(): Promise<void>;
}

function getContentParts(content: string | ContentPart[]): ContentPart[] {
  return typeof content === 'string' ? [{ type: 'text', text: content }] : content;
}

async function parseRequest(incoming: IncomingMessage): Promise<ModelRequest> {
  const body = (await json(incoming)) as CompletionBody;
  const parts = body.messages.flatMap(({ content }) => getContentParts(content));
  const base64 = parts.find((part) => part.type === 'image_url')?.image_url.url.split(',')[1];
  return {
    headers: incoming.headers,
    body,
    messages: body.messages.map(({ role, content }) => ({
      role,
      text: getContentParts(content)
        .flatMap((part) => (part.type === 'text' ? [part.text] : []))
        .join('\n'),
    })),
    image: base64 ? Buffer.from(base64, 'base64') : null,
    isAborted: false,
  };
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, JSON_HEADERS).end(JSON.stringify(body));
}

function sendCompletion(response: ServerResponse, content: string, finishReason = 'stop'): void {
  sendJson(response, 200, {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  });
}

function sendReply(response: ServerResponse, reply: ModelReply): void {
  switch (reply.kind) {
    case 'reading':
      return sendCompletion(response, JSON.stringify(reply.reading));
    case 'text':
      return sendCompletion(response, reply.text);
    case 'malformed':
      return sendCompletion(response, '{"subject": front_cover');
    case 'cut_off':
      return sendCompletion(response, '{"subject":"front_cover","ser', 'length');
    case 'status':
      if (reply.retryAfterSeconds) response.setHeader('retry-after', reply.retryAfterSeconds);
      return sendJson(response, reply.status, {
        error: { message: reply.message ?? 'Scripted error' },
      });
    case 'drop':
      response.destroy();
      return;
    case 'stall':
      if (reply.isAfterHeaders) response.writeHead(200, JSON_HEADERS).flushHeaders();
      return;
  }
}

/** Starts a scripted OpenAI-compatible chat completions server on a free loopback port. */
export async function startModelServer(
  initialOptions: ModelServerOptions = {},
): Promise<ModelServer> {
  const defaultOptions: Required<ModelServerOptions> = {
    defaultReply: () => ({ kind: 'status', status: 500, message: 'No reply is queued' }),
    delayMs: 0,
    isSerial: false,
    ...initialOptions,
  };
  let options = defaultOptions;
  let queuedReplies: ModelReply[] = [];
  let requests: ModelRequest[] = [];
  let peakConcurrency = 0;
  /** One promise per open request, resolved when its response closes. */
  const openRequests = new Set<Promise<void>>();

  async function handleRequest(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const closed = new Promise<void>((resolve) => response.once('close', resolve));
    const request = await parseRequest(incoming);
    const { defaultReply, delayMs, isSerial } = options;
    const queuedReply = queuedReplies.shift();
    const earlierRequests = [...openRequests];
    let hasReplied = false;

    requests.push(request);
    openRequests.add(closed);
    peakConcurrency = Math.max(peakConcurrency, openRequests.size);
    void closed.then(() => {
      openRequests.delete(closed);
      request.isAborted = !hasReplied;
    });

    if (isSerial) await Promise.all(earlierRequests);
    const [reply] = await Promise.all([
      queuedReply ?? defaultReply(request),
      sleep(delayMs, undefined, { ref: false }),
    ]);
    if (request.isAborted) return;
    hasReplied = reply.kind !== 'stall';
    sendReply(response, reply);
  }

  const server = createServer((incoming, response) => {
    if (incoming.method !== 'POST' || incoming.url !== '/v1/chat/completions') {
      return sendReply(response, { kind: 'status', status: 404 });
    }
    handleRequest(incoming, response).catch((error: unknown) => {
      sendReply(response, { kind: 'status', status: 500, message: String(error) });
    });
  });
  // An idle timeout could close a connection just as the client reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    get requests() {
      return requests;
    },
    get peakConcurrency() {
      return peakConcurrency;
    },
    enqueueReplies(...replies) {
      queuedReplies.push(...replies);
    },
    setOptions(changedOptions) {
      options = { ...options, ...changedOptions };
    },
    reset() {
      options = defaultOptions;
      queuedReplies = [];
      requests = [];
      peakConcurrency = 0;
    },
    async close() {
      const serverClosed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await serverClosed;
    },
  };
}
