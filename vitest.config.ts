import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)),
      '@test-support': fileURLToPath(new URL('test/support', import.meta.url)),
    },
  },
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**', 'test/output/**'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
