import { test as baseTest, expect } from '@playwright/test';
import type { ServerConfig } from '@spinetick/server/config';

import type { BuildName } from './app-builds';
import { AppDriver } from './app-driver';
import { startAppServers } from './app-servers';
import type { ModelServer } from './model-server';

interface Fixtures {
  /** The dev build adds the stand-in store and the dev controls to the production app. */
  buildName: BuildName;
  serverConfig: Partial<ServerConfig>;
  /** Console errors that the journey provokes on purpose. */
  expectedErrorPattern: RegExp | null;
  servers: Awaited<ReturnType<typeof startAppServers>>;
  model: ModelServer;
  app: AppDriver;
}

/** Chromium logs every HTTP error status and every request made while offline. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

/** Searching a photo for a barcode takes about 0.4 s of CPU time; the server's tests cover it. */
const NULL_BARCODE_READER = { readBarcode: async () => null, close: async () => undefined };

/** Every journey also asserts a clean console, and that the app contacted only its own server. */
export const test = baseTest.extend<Fixtures>({
  buildName: ['production', { option: true }],
  serverConfig: [{}, { option: true }],
  expectedErrorPattern: [null, { option: true }],

  servers: async ({ buildName, serverConfig }, provide) => {
    const servers = await startAppServers(buildName, serverConfig, NULL_BARCODE_READER);
    await provide(servers);
    await servers.close();
  },

  model: ({ servers }, provide) => provide(servers.model),

  app: async ({ servers, page, expectedErrorPattern }, provide) => {
    const consoleErrors: string[] = [];
    const foreignUrls: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleErrors.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(servers.url)) foreignUrls.push(url);
    });

    await provide(new AppDriver(page, servers.url));

    const unexpectedErrors = consoleErrors.filter(
      (text) => !NETWORK_LOG_PATTERN.test(text) && !expectedErrorPattern?.test(text),
    );
    expect(unexpectedErrors).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },
});

export { expect };
