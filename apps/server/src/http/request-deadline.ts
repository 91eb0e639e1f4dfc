import type { onRequestAsyncHookHandler } from 'fastify';

import { ApiError } from '../api-error';

declare module 'fastify' {
  interface FastifyRequest {
    /**
     * Aborts at the route's deadline or when the client disconnects. Fastify's own
     * `request.signal` is unsuitable: it also aborts once a POST body has been read.
     */
    deadlineSignal: AbortSignal;
  }
}

/** Returns an `onRequest` hook that sets `request.deadlineSignal`. Upload time counts. */
export function createDeadlineHook(timeoutMs: number): onRequestAsyncHookHandler {
  return async (request, reply) => {
    const controller = new AbortController();
    request.deadlineSignal = controller.signal;

    const timer = setTimeout(() => {
      controller.abort(new ApiError('model_timeout', { diagnostic: `exceeded ${timeoutMs} ms` }));
      // Body parsers take no signal, so a stalled upload is ended by closing its connection.
      if (!request.raw.complete) {
        reply.header('connection', 'close').send(new ApiError('upload_timeout'));
      }
    }, timeoutMs);

    reply.raw.once('close', () => {
      clearTimeout(timer);
      if (!reply.raw.writableEnded) controller.abort();
    });
  };
}
