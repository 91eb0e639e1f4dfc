import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import {
  analyzeResponseSchema,
  chatRequestSchema,
  chatResponseSchema,
  correctionSchema,
  DEFAULT_CURRENCY,
  DISPLAY_CURRENCIES,
  errorResponseSchema,
} from '@spinetick/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { type AnalysisServices, analyzeCover } from '../analyze-cover';
import { ApiError } from '../api-error';
import type { ServerConfig } from '../config';
import { jsonTextSchema } from '../json-text-schema';
import type { Model } from '../model/model';
import type { AdmissionControl } from './admission-control';
import { parseUpload } from './parse-upload';
import { createDeadlineHook } from './request-deadline';

export interface ModelRouteOptions extends AnalysisServices {
  config: ServerConfig;
  model: Model;
  admissionControl: AdmissionControl;
}

const uploadSchema = z.object({
  photo: z.instanceof(Buffer).meta({
    type: 'string',
    format: 'binary',
    description: 'A JPEG, PNG or WebP photo of the front cover.',
  }),
  currency: z.enum(DISPLAY_CURRENCIES).default(DEFAULT_CURRENCY),
  correction: jsonTextSchema
    .pipe(correctionSchema)
    .optional()
    .describe(
      `JSON of the fields that the user fixed: ${Object.keys(correctionSchema.shape).join(', ')}.`,
    ),
});

const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

/** `POST /analyze` and `POST /chat`. They share one rate limit and one admission limit. */
export const modelRoutes: FastifyPluginAsyncZod<ModelRouteOptions> = async (app, options) => {
  const { config, model, barcodeReader, admissionControl } = options;

  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new ApiError('rate_limited'),
  });
  app.decorateRequest('deadlineSignal');

  // A cached response would outlive "Delete all data" in the phone's HTTP cache.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  // `onRequest` hooks run before the body is read, so a refused upload is never buffered.
  app.addHook('onRequest', app.rateLimit());
  app.addHook('onRequest', async (_request, reply) => admissionControl.admitRequest(reply.raw));

  app.post(
    '/analyze',
    {
      onRequest: createDeadlineHook(config.analyzeTimeoutMs),
      preValidation: parseUpload,
      schema: {
        summary: 'Identify, grade and value the comic in a photo',
        consumes: ['multipart/form-data'],
        body: uploadSchema,
        response: { 200: analyzeResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => analyzeCover(request.body, { model, barcodeReader }, request.deadlineSignal),
  );

  app.post(
    '/chat',
    {
      onRequest: createDeadlineHook(config.chatTimeoutMs),
      schema: {
        summary: 'Ask the expert about an analyzed comic',
        body: chatRequestSchema,
        response: { 200: chatResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => ({ text: await model.answerQuestion(request.body, request.deadlineSignal) }),
  );
};
