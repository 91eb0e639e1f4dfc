import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { resolveProjectPath } from '@test-support/paths';
import { createStorage, launchApp } from '@test-support/test-device';
import { expect, onTestFinished, test, vi } from 'vitest';

const VERSION_1_DATABASE_PATH = resolveProjectPath('test/fixtures/version-1/spinetick.db');
const VERSION_1_EXPORT = JSON.parse(
  readFileSync(resolveProjectPath('test/fixtures/version-1/export.json'), 'utf8'),
);

function copyVersion1Database() {
  const directory = mkdtempSync(join(tmpdir(), 'spinetick-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'spinetick.db');
  copyFileSync(VERSION_1_DATABASE_PATH, path);
  return path;
}

function silenceConsoleErrors() {
  const spy = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => spy.mockRestore());
}

test('a version 1 database opens with every record', async () => {
  const app = await launchApp({ storage: createStorage(copyVersion1Database()), isOnline: false });
  const { comics, collections, memberships, chatMessages } = VERSION_1_EXPORT;
  expect(await app.exportFile()).toMatchObject({ comics, collections, memberships, chatMessages });
});

test('a version 1 export imports with every record and photo', async () => {
  const app = await launchApp({ isOnline: false });
  await app.importFile(VERSION_1_EXPORT);
  const { collections, memberships, chatMessages, photos } = VERSION_1_EXPORT;
  const comics = VERSION_1_EXPORT.comics.map((comic) => ({
    ...comic,
    photoPath: expect.any(String),
  }));
  expect(await app.exportFile()).toMatchObject({
    comics,
    collections,
    memberships,
    chatMessages,
    photos,
  });
});

test.each([
  ['newerDatabase', (path) => createStorage(path).sql.database.pragma('user_version = 999')],
  ['unreadableDatabase', (path) => writeFileSync(path, 'not a database'.repeat(100))],
])('%s is reported, and nothing is overwritten', async (expectedStatus, changeDatabase) => {
  silenceConsoleErrors();
  const path = copyVersion1Database();
  changeDatabase(path);
  const bytesBefore = readFileSync(path);
  const storage = createStorage(path);
  storage.files.set('photos/cover.jpg', 'photo');

  const app = await launchApp({ storage });

  expect(app.startupStatus$.peek()).toBe(expectedStatus);
  expect(readFileSync(path).equals(bytesBefore)).toBe(true);
  expect(storage.files.size).toBe(1);
});
