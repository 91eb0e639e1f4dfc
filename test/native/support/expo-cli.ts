import { execFileSync } from 'node:child_process';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile');

/** Runs one of the `expo` package's executables in the app's directory, and parses its output. */
export function runExpoCommand(executable: 'cli' | 'autolinking', commandArguments: string[]) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...commandArguments, '--json'],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );
  return JSON.parse(output);
}

/** Returns the native files that app.json and its config plugins generate, by platform. */
export function introspectNativeConfig() {
  return runExpoCommand('cli', ['config', '--type', 'introspect'])._internal.modResults;
}
