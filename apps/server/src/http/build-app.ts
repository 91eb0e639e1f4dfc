import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@spinetick/core';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import packageJson from '../../package.json' with { type: 'json' };
import { handleError } from './error-handler';
import { createLoggerOptions, type LogStream } from './logging';
import { type ModelRouteOptions, modelRoutes } from './model-routes';
import { CORS_OPTIONS, HELMET_OPTIONS } from './security-headers';
import { registerWebApp } from './web-app';

interface AppOptions extends ModelRouteOptions {
  webRootDirectory?: string;
  logStream?: LogStream;
}

const HEALTH_SCHEMA = {
  summary: 'Check that the server accepts requests, without calling the model',
  response: { 200: z.object({ status: z.literal('ok') }), 503: errorResponseSchema },
};

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { webRootDirectory, logStream, ...routeOptions } = options;
  const { config, admissionControl } = routeOptions;

  const app = Fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies,
    frameworkErrors: handleError,
    // `admissionControl` drains requests before `app.close()`; only unused connections remain.
    forceCloseConnections: true,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  await app.register(helmet, HELMET_OPTIONS);
  await app.register(cors, CORS_OPTIONS);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Spinetick API', version: packageJson.version } },
    transform: jsonSchemaTransform,
  });

  app.get('/health', { schema: HEALTH_SCHEMA, logLevel: 'warn' }, () => {
    admissionControl.throwIfDraining();
    return { status: 'ok' };
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await app.register(modelRoutes, routeOptions);
  await registerWebApp(app, webRootDirectory);
  return app;
}
