import type { FastifyLoggerOptions } from 'fastify';

export type LogStream = NonNullable<FastifyLoggerOptions['stream']>;

/** Returns the type and stack frames of `error` without its message, which may quote user data. */
export function formatStackFrames(error: Error): string {
  const messageLineCount = error.message.split('\n').length;
  const frames = error.stack?.split('\n').slice(messageLineCount) ?? [];
  return [error.name, ...frames].join('\n');
}

/** The serializers keep client addresses, URLs and error messages out of the log. */
export function createLoggerOptions(level: string, stream?: LogStream): FastifyLoggerOptions {
  return {
    level,
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        message: '[redacted]',
        stack: formatStackFrames(error),
      }),
    },
  };
}
