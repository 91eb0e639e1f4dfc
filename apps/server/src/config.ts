import { existsSync } from 'node:fs';

import { ANALYZE_TIMEOUT_MS, CHAT_TIMEOUT_MS } from '@spinetick/core';
import { z } from 'zod';

import { jsonTextSchema } from './json-text-schema';

/** The server responds this long before the app's timeout, so that the response still arrives. */
const NETWORK_MARGIN_MS = 2000;

/** Leaves a queued scan at least half of its time for the model call. */
const MODEL_QUEUE_TIMEOUT_MS = (ANALYZE_TIMEOUT_MS - NETWORK_MARGIN_MS) / 2;

const RESERVED_REQUEST_FIELDS = ['model', 'messages', 'stream'];
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;

export type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  host: string;
  /** 0 lets the operating system choose. */
  port: number;
  rateLimitPerMinute: number;
  /** Addresses and CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  modelConcurrency: number;
  /** How long a model call may wait for one of the `modelConcurrency` slots. */
  modelQueueTimeoutMs: number;
  analyzeTimeoutMs: number;
  chatTimeoutMs: number;
  logLevel: (typeof LOG_LEVELS)[number];
}

export interface ModelConfig {
  baseUrl: string;
  name: string;
  apiKey?: string;
  /** Merged into every request body. A null value removes the field. */
  requestOptions: Record<string, unknown>;
}

/** `message` has one line per missing or invalid variable, and never includes a value. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const serverVariablesSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000).default(240),
  MODEL_CONCURRENCY: createIntegerSchema(1, 1000).default(4),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every((entry) => proxySchema.safeParse(entry).success),
      'must be a comma-separated list of IP addresses or CIDR ranges',
    )
    .default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

const modelVariablesSchema = z.object({
  MODEL_BASE_URL: z.url({
    protocol: /^https?$/,
    error: 'must be set to the URL of an OpenAI-compatible API, such as http://127.0.0.1:11434/v1',
  }),
  MODEL_NAME: z.string('must be set to the name of a vision model that the API offers'),
  MODEL_API_KEY: z.string().optional(),
  MODEL_OPTIONS: jsonTextSchema
    .pipe(z.record(z.string(), z.unknown(), 'must be a JSON object'))
    .refine(
      (options) => !RESERVED_REQUEST_FIELDS.some((field) => field in options),
      `must not set ${RESERVED_REQUEST_FIELDS.join(', ')}`,
    )
    .default({}),
});

/** Treats a variable that is empty, such as `PORT=` in `.env`, as unset. */
function parseVariables<T>(schema: z.ZodType<T>, environment: Environment): T {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new ConfigError(lines.join('\n'));
}

/** Returns `process.env` after adding the variables of `./.env` that are not already set. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUST_PROXY,
    modelConcurrency: variables.MODEL_CONCURRENCY,
    modelQueueTimeoutMs: MODEL_QUEUE_TIMEOUT_MS,
    analyzeTimeoutMs: ANALYZE_TIMEOUT_MS - NETWORK_MARGIN_MS,
    chatTimeoutMs: CHAT_TIMEOUT_MS - NETWORK_MARGIN_MS,
    logLevel: variables.LOG_LEVEL,
  };
}

export function parseModelConfig(environment: Environment): ModelConfig {
  const variables = parseVariables(modelVariablesSchema, environment);
  return {
    baseUrl: variables.MODEL_BASE_URL,
    name: variables.MODEL_NAME,
    apiKey: variables.MODEL_API_KEY,
    requestOptions: variables.MODEL_OPTIONS,
  };
}
