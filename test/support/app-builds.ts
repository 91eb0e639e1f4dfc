import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { BUILD_DIRECTORIES, resolveProjectPath } from './paths';

export type BuildName = keyof typeof BUILD_DIRECTORIES;

const PROJECT_DIRECTORIES = { production: 'apps/mobile', dev: 'dev/mobile' };

export function runExpo(buildName: BuildName, commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: resolveProjectPath(PROJECT_DIRECTORIES[buildName]),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: undefined,
    },
  });
}

/** Bundles are left as JavaScript, so that tests can search them. */
export function exportBuild(buildName: BuildName, platform: 'web' | 'all'): void {
  console.log(`Exporting the ${buildName} build (${platform})`);
  const outputDirectory = BUILD_DIRECTORIES[buildName];
  runExpo(buildName, [
    'export',
    '--platform',
    platform,
    '--no-bytecode',
    // By default, Metro uses one worker on a machine with two cores.
    `--max-workers=${availableParallelism()}`,
    '--output-dir',
    outputDirectory,
  ]);
}
