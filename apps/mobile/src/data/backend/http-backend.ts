import {
  ANALYZE_TIMEOUT_MS,
  type Backend,
  BackendError,
  CHAT_TIMEOUT_MS,
  errorResponseSchema,
} from '@spinetick/core';
import axios, { type AxiosError, isAxiosError } from 'axios';

import { appendJpeg } from './append-jpeg';

function toBackendError({ code, response }: AxiosError): BackendError {
  // Timeouts use an abort signal, because Android reports axios's `timeout` as a network error.
  if (code === 'ERR_CANCELED') {
    return new BackendError({ code: 'timeout', message: 'The server took too long to answer.' });
  }
  if (!response) {
    return new BackendError({ code: 'network', message: 'The server couldn’t be reached.' });
  }

  // A proxy in front of the server answers in a format of its own.
  const body = errorResponseSchema.safeParse(response.data).data ?? {
    code: 'http_error',
    message: `The server had a problem (error ${response.status}).`,
  };
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new BackendError({ ...body, httpStatus: response.status, retryAfterSeconds });
}

/** An empty `baseUrl` addresses the page's own origin on the web. */
export function createHttpBackend(baseUrl: string): Backend {
  const client = axios.create({ baseURL: baseUrl });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? toBackendError(error) : error;
  });

  return {
    async analyze({ uri, currency, correction }) {
      const form = new FormData();
      form.append('currency', currency);
      if (correction) form.append('correction', JSON.stringify(correction));
      await appendJpeg(form, 'photo', uri);

      const response = await client.postForm('/analyze', form, {
        signal: AbortSignal.timeout(ANALYZE_TIMEOUT_MS),
      });
      return response.data;
    },

    async chat(payload) {
      const response = await client.post('/chat', payload, {
        signal: AbortSignal.timeout(CHAT_TIMEOUT_MS),
      });
      return response.data;
    },
  };
}
