import { parseArgs } from 'node:util';

import { loadEnvironment, parseServerConfig } from '@spinetick/server/config';
import concurrently from 'concurrently';

const APP_PORT = 8081;

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const apiPort = parseServerConfig(loadEnvironment()).port;

console.log(`Spinetick starts at http://localhost:${APP_PORT}`);

const { result } = concurrently(
  [
    {
      command: 'tsx dev/server/index.ts',
      env: { HOST: options.lan ? '0.0.0.0' : '127.0.0.1' },
    },
    {
      command: `expo start --web --port ${APP_PORT} ${options.lan ? '--lan' : '--localhost'}`,
      cwd: 'dev/mobile',
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort, EXPO_NO_TELEMETRY: 1 },
    },
  ],
  // Raw mode hands the terminal to Expo, for its QR code and keyboard commands.
  { raw: true, killOthersOn: ['success', 'failure'] },
);

await result.catch(() => {
  process.exitCode = 1;
});
