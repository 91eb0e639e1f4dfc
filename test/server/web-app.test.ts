import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { fetchJson, postQuestion, startTestServer } from './harness';

const INDEX_HTML = '<!doctype html><title>Spinetick</title>';
const BUNDLE_PATH = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';

const webRootDirectory = await mkdtemp(path.join(tmpdir(), 'spinetick-web-'));
await mkdir(path.join(webRootDirectory, path.dirname(BUNDLE_PATH)), { recursive: true });
await writeFile(path.join(webRootDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(webRootDirectory, BUNDLE_PATH), 'void 0;');
afterAll(() => rm(webRootDirectory, { recursive: true }));

async function fetchPath(urlPath: string, init?: RequestInit) {
  const server = await startTestServer({ webRootDirectory });
  return fetch(server.url + urlPath, init);
}

describe('the web build', () => {
  it.each(['/', '/comic/0b9c3f1e', '/collections/', '/settings?tab=a.b'])(
    'serves index.html at %s',
    async (urlPath) => {
      const response = await fetchPath(urlPath);

      expect([response.status, await response.text()]).toEqual([200, INDEX_HTML]);
    },
  );

  it.each([
    ['/', 'no-cache'],
    ['/scan', 'no-cache'],
    [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
  ])('serves %s with Cache-Control: %s', async (urlPath, expectedValue) => {
    expect((await fetchPath(urlPath)).headers.get('cache-control')).toBe(expectedValue);
  });

  it.each([
    ['GET', '/assets/missing.js', 'not_found'],
    ['POST', '/settings', 'not_found'],
    ['GET', '/%zz', 'invalid_request'],
  ])('responds to %s %s with %s', async (method, urlPath, code) => {
    const response = await fetchPath(urlPath, { method });

    expect(await response.json()).toEqual({ code, message: expect.any(String) });
  });

  it('is not served without a web root', async () => {
    const server = await startTestServer();

    expect(await fetchJson(server.url)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});

describe('the content security policy', () => {
  async function getPolicy() {
    return (await fetchPath('/')).headers.get('content-security-policy') ?? '';
  }

  it('allows no other host', async () => {
    const sources = (await getPolicy())
      .split(';')
      .flatMap((directive) => directive.split(' ').slice(1));

    expect(new Set(sources)).toEqual(
      new Set(["'self'", "'none'", "'wasm-unsafe-eval'", "'unsafe-inline'", 'blob:', 'data:']),
    );
  });

  it('allows WebAssembly but no inline script', async () => {
    expect(await getPolicy()).toContain("script-src 'self' 'wasm-unsafe-eval';");
  });

  it('does not upgrade plain HTTP', async () => {
    expect(await getPolicy()).not.toContain('upgrade-insecure-requests');
  });
});

describe('a page on another origin', () => {
  const origin = 'http://localhost:8081';

  it('may post JSON', async () => {
    const { headers } = await fetchPath('/chat', {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'content-type',
      },
    });

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'content-type',
    });
  });

  it("may read a refusal's Retry-After", async () => {
    const server = await startTestServer({ config: { rateLimitPerMinute: 1 } });
    await postQuestion(server);

    const { headers } = await fetch(`${server.url}/chat`, { method: 'POST', headers: { origin } });

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'Retry-After',
      'retry-after': expect.any(String),
    });
  });
});
