import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';

/** Expo's export puts an MD5 content hash in the name of every bundle and asset. */
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

function getCacheControl(filePath: string): string {
  const isHashed = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  return isHashed ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** An app route, such as `/comic/<id>`, has no file extension; a missing asset has one. */
function isAppRoute(request: FastifyRequest): boolean {
  const [pathname = ''] = request.url.split('?');
  return ['GET', 'HEAD'].includes(request.method) && path.posix.extname(pathname) === '';
}

/**
 * Serves the web build in `webRootDirectory`, if one is given, with `index.html` for the app's
 * routes. Every other unmatched request gets `not_found`.
 */
export async function registerWebApp(
  app: FastifyInstance,
  webRootDirectory?: string,
): Promise<void> {
  if (webRootDirectory) {
    await app.register(fastifyStatic, {
      root: path.resolve(webRootDirectory),
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders: (reply, filePath) => reply.header('cache-control', getCacheControl(filePath)),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!webRootDirectory || !isAppRoute(request)) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
