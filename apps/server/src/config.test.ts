import { ANALYZE_TIMEOUT_MS, CHAT_TIMEOUT_MS } from '@spinetick/core';
import { describe, expect, it } from 'vitest';

import { parseModelConfig, parseServerConfig } from './config';

const MODEL_VARIABLES = { MODEL_BASE_URL: 'http://localhost:11434/v1', MODEL_NAME: 'vision' };

describe('parseServerConfig', () => {
  it('defaults to loopback with no trusted proxy', () => {
    expect(parseServerConfig({})).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      trustedProxies: [],
    });
  });

  it("sets timeouts inside the app's", () => {
    const { analyzeTimeoutMs, chatTimeoutMs } = parseServerConfig({});

    expect(analyzeTimeoutMs).toBeLessThan(ANALYZE_TIMEOUT_MS);
    expect(chatTimeoutMs).toBeLessThan(CHAT_TIMEOUT_MS);
  });

  it('treats an empty variable as unset', () => {
    expect(parseServerConfig({ PORT: '' }).port).toBe(8787);
  });

  it('splits TRUST_PROXY', () => {
    expect(parseServerConfig({ TRUST_PROXY: '::1, 10.0.0.0/8' }).trustedProxies).toEqual([
      '::1',
      '10.0.0.0/8',
    ]);
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['MODEL_CONCURRENCY', '1.5'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'loud'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => parseServerConfig({ [name]: value })).toThrow(`${name} must be`);
  });
});

describe('parseModelConfig', () => {
  it('names every missing variable', () => {
    expect(() => parseModelConfig({})).toThrow(/^MODEL_BASE_URL must .*\nMODEL_NAME must /);
  });

  it('parses MODEL_OPTIONS', () => {
    const config = parseModelConfig({ ...MODEL_VARIABLES, MODEL_OPTIONS: '{"max_tokens":null}' });

    expect(config.requestOptions).toEqual({ max_tokens: null });
  });

  it.each([
    ['MODEL_BASE_URL', 'localhost:11434'],
    ['MODEL_OPTIONS', '{seed: 1}'],
    ['MODEL_OPTIONS', '[1]'],
    ['MODEL_OPTIONS', '7'],
    ['MODEL_OPTIONS', '{"stream":true}'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => parseModelConfig({ ...MODEL_VARIABLES, [name]: value })).toThrow(`${name} must`);
  });
});
