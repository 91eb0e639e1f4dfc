import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { describe, expect, it, onTestFinished } from 'vitest';

import { READING } from './fixtures';
import { ANSWER, postPhoto, postQuestion, startTestServer, waitUntil } from './harness';

const PRODUCTION_ENTRY = path.join(import.meta.dirname, '../../apps/server/index.ts');
const DEV_ENTRY = path.join(import.meta.dirname, '../../dev/server/index.ts');
const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const URL_PATTERN = /(?:running|API) at (http:\S+)/;

/** Runs `entryPath` with an empty environment, in a new directory whose `.env` holds `variables`. */
async function spawnEntry(entryPath: string, variables: Record<string, string> = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'spinetick-entry-'));
  const lines = Object.entries({ PORT: '0', ...variables }).map((entry) => entry.join('='));
  await writeFile(path.join(directory, '.env'), lines.join('\n'));

  const child = spawn(process.execPath, ['--import', TSX_URL, entryPath], {
    cwd: directory,
    env: {},
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
    await rm(directory, { recursive: true });
  });

  async function waitForServer() {
    await waitUntil(() => URL_PATTERN.test(output));
    return { url: URL_PATTERN.exec(output)![1]! };
  }
  return { child, directory, exitCode, waitForServer, getOutput: () => output };
}

async function getModelVariables() {
  const { modelServer } = await startTestServer();
  return { MODEL_BASE_URL: modelServer.baseUrl, MODEL_NAME: 'test-model' };
}

describe('the production entry', () => {
  it('exits with code 1 and names the missing settings', async () => {
    const entry = await spawnEntry(PRODUCTION_ENTRY);

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toMatch(/^MODEL_BASE_URL must be set.*\nMODEL_NAME must be set/m);
  });

  it('exits with code 1 when its port is in use', async () => {
    const { port } = new URL((await startTestServer()).url);
    const entry = await spawnEntry(PRODUCTION_ENTRY, {
      ...(await getModelVariables()),
      PORT: port,
    });

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toContain('address already in use');
  });

  it('analyzes a photo with the model that .env names', async () => {
    const entry = await spawnEntry(PRODUCTION_ENTRY, await getModelVariables());

    const { body } = await postPhoto(await entry.waitForServer());

    expect(body.series).toBe(READING.series);
  });

  it('exits with code 0 on SIGTERM and leaves no file behind', async () => {
    const entry = await spawnEntry(PRODUCTION_ENTRY, await getModelVariables());
    await postPhoto(await entry.waitForServer());

    entry.child.kill('SIGTERM');

    expect(await entry.exitCode).toBe(0);
    expect(await readdir(entry.directory)).toEqual(['.env']);
  });
});

describe('the dev entry', () => {
  it('uses the stand-in model by default, and says so', async () => {
    const entry = await spawnEntry(DEV_ENTRY);

    const { body } = await postPhoto(await entry.waitForServer());

    expect(body.series).toBe('Sample result');
    expect(entry.getOutput()).toMatch(/^API at \S+ with a stand-in model.*\n$/);
  });

  it('uses the real model when MODEL_BASE_URL is set, and says so', async () => {
    const entry = await spawnEntry(DEV_ENTRY, await getModelVariables());

    const { body } = await postQuestion(await entry.waitForServer());

    expect(body.text).toBe(ANSWER);
    expect(entry.getOutput()).toContain('the real model test-model');
  });
});
