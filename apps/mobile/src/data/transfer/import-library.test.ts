import {
  buildComic,
  buildExport,
  buildMessage,
  buildPendingComic,
} from '@test-support/library-builder';
import {
  countPhotos,
  createInputFile,
  flushPromises,
  JPEG_BASE64,
  launchApp,
} from '@test-support/test-device';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

function buildFile(series = 'Señorita "Centella" 🌩') {
  const comics = [buildComic({ series }), buildComic({ series, issueNumber: '½' })];
  return buildExport({
    comics,
    collections: { Keys: comics },
    chatMessages: [buildMessage(comics[0])],
    photos: Object.fromEntries(comics.map(({ id }) => [id, JPEG_BASE64])),
  });
}

/** Removes what differs between two exports of one library: date, paths and membership order. */
function normalizeExport(file) {
  return {
    ...file,
    exportedAt: undefined,
    memberships: new Set(file.memberships),
    comics: file.comics.map((comic) => ({ ...comic, photoPath: undefined })),
  };
}

function reverseKeys(object) {
  return Object.fromEntries(Object.entries(object).toReversed());
}

const OLD_FILE = buildFile('Old series');
const FILE = buildFile();

async function launchWithOldLibrary() {
  const app = await launchApp({ isOnline: false });
  await app.importFile(OLD_FILE);
  return app;
}

async function expectLibrary(app, expectedFile) {
  expect(normalizeExport(await app.exportFile())).toEqual(normalizeExport(expectedFile));
  expect(countPhotos(app.storage)).toBe(Object.keys(expectedFile.photos).length);
  expect(app.selectColumn('SELECT count(*) FROM stagedRows')).toEqual([0]);
}

describe('Replace', () => {
  test.each([
    ['as it was written', JSON.stringify(FILE)],
    ['with a byte order mark', `\uFEFF${JSON.stringify(FILE)}`],
    ['with CRLF and tabs', `${JSON.stringify(FILE, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
    [
      'with its keys reversed',
      JSON.stringify(reverseKeys({ ...FILE, comics: FILE.comics.map(reverseKeys) })),
    ],
    ['with escaped slashes', JSON.stringify(FILE).replaceAll('/', '\\/')],
    [
      'with an entitlement and unknown keys',
      JSON.stringify({ ...FILE, entitlement: { plan: 'yearly' }, notes: [1] }),
    ],
  ])('imports a file %s', async (_description, text) => {
    const app = await launchWithOldLibrary();
    await app.importFile(text);
    await expectLibrary(app, FILE);
    expect(app.isPremium()).toBe(false);
  });

  test('imports comics without the optional fields', async () => {
    const app = await launchApp();
    const optionalFields = {
      details: undefined,
      estimate: undefined,
      estimatedAt: undefined,
      editedFields: undefined,
      originalityAnswer: undefined,
    };
    await app.importFile({
      ...FILE,
      comics: FILE.comics.map((comic) => ({ ...comic, ...optionalFields })),
    });
    await expectLibrary(app, {
      ...FILE,
      comics: FILE.comics.map((comic) => ({ ...comic, details: null })),
    });
  });

  test('imports a comic whose photo is missing', async () => {
    const app = await launchApp();
    await app.importFile({ ...FILE, photos: {} });
    await expectLibrary(app, { ...FILE, photos: {} });
  });

  test('ignores the photo paths in the file', async () => {
    const app = await launchApp();
    await app.importFile({
      ...FILE,
      comics: FILE.comics.map((comic) => ({ ...comic, photoPath: '../spinetick.db' })),
    });
    expect(app.selectColumn('SELECT photoPath FROM comics')).toEqual([...app.storage.files.keys()]);
  });

  test('a library larger than one export chunk survives a round trip', async () => {
    const app = await launchApp();
    const file = buildExport({ comics: Array.from({ length: 501 }, () => buildComic()) });
    await app.importFile(file);
    await expectLibrary(app, file);
  });
});

describe('Merge', () => {
  test('skips existing ids and reports the counts', async () => {
    const app = await launchWithOldLibrary();
    const changedComic = { ...OLD_FILE.comics[0], series: 'Changed' };
    const result = await app.importFile(
      buildExport({ comics: [changedComic, buildComic()] }),
      'merge',
    );
    expect(result).toMatchObject({ addedComicCount: 1, skippedComicCount: 1 });
    expect(app.selectColumn('SELECT series FROM comics ORDER BY rowid')).toEqual([
      'Old series',
      'Old series',
      'Harbor Patrol',
    ]);
  });

  test('numbers a collection whose name is taken', async () => {
    const app = await launchWithOldLibrary();
    await app.importFile(FILE, 'merge');
    expect(app.selectColumn('SELECT name FROM collections ORDER BY name')).toEqual([
      'Keys',
      'Keys 2',
    ]);
  });

  test('of the same file changes nothing', async () => {
    const app = await launchWithOldLibrary();
    await app.importFile(OLD_FILE, 'merge');
    await expectLibrary(app, OLD_FILE);
  });
});

describe('an invalid file', () => {
  const [comic] = FILE.comics;

  test.each([
    ['is empty', ''],
    ['is a CSV report', 'Series,Issue\r\nHarbor Patrol,12'],
    ['is a JSON array', [FILE]],
    ['is another app’s JSON', { formatVersion: 1, items: [] }],
    ['has no formatVersion', { ...FILE, formatVersion: undefined }],
    ['has an invalid grade', { ...FILE, comics: [{ ...comic, grade: 11 }, FILE.comics[1]] }],
    [
      'has an invalid record before its formatVersion',
      reverseKeys({ ...FILE, chatMessages: [{}] }),
    ],
    ['repeats a comic', { ...FILE, comics: [...FILE.comics, comic] }],
    ['refers to a missing comic', { ...FILE, comics: [comic] }],
    ['refers to a missing collection', { ...FILE, collections: [] }],
    ['has a path as a photo id', { ...FILE, photos: { '../photo': JPEG_BASE64 } }],
    ['has a photo that is no JPEG', { ...FILE, photos: { [comic.id]: 'aGVsbG8=' } }],
  ])('that %s changes nothing', async (_description, content) => {
    const app = await launchWithOldLibrary();
    await expect(app.importFile(content)).rejects.toThrow(app.InvalidExportError);
    await expectLibrary(app, OLD_FILE);
  });

  test('that is cut off at any point changes nothing', async () => {
    const app = await launchWithOldLibrary();
    const text = JSON.stringify(FILE);
    await fc.assert(
      fc.asyncProperty(fc.nat(text.length - 1), async (length) => {
        await expect(app.importFile(text.slice(0, length))).rejects.toThrow(app.InvalidExportError);
        await expectLibrary(app, OLD_FILE);
      }),
    );
  });

  test('with an oversized photo names the limit', async () => {
    const app = await launchApp();
    const file = createInputFile(
      { ...FILE, photos: { [comic.id]: '/9j/'.repeat(4_000_000) } },
      2 ** 20,
    );
    await expect(app.importLibrary(file, { reportProgress: vi.fn() })).rejects.toThrow(
      /over 10 MB/,
    );
  });

  test('from a newer version asks for an update, wherever it states its version', async () => {
    const app = await launchApp();
    const file = reverseKeys({
      ...FILE,
      formatVersion: 2,
      comics: [{ ...buildPendingComic(), status: 'sold' }],
    });
    await expect(app.importFile(file)).rejects.toThrow(app.NewerExportError);
  });
});

describe('an interrupted import', () => {
  test('that is cancelled leaves the old library', async () => {
    const app = await launchWithOldLibrary();
    const callbacks = {
      reportProgress: vi.fn(),
      chooseMode: () => Promise.reject(new Error('cancelled')),
    };
    await expect(app.importLibrary(createInputFile(FILE), callbacks)).rejects.toThrow('cancelled');
    await expectLibrary(app, OLD_FILE);
  });

  test.each([
    ['is killed', () => new Promise(() => undefined)],
    ['runs out of space', () => Promise.reject(new Error('ENOSPC'))],
  ])('that %s at any write leaves one whole library', async (_description, injectFault) => {
    const consoleSpy = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => consoleSpy.mockRestore());

    let writeCount = Infinity;
    for (let faultyWriteNumber = 1; faultyWriteNumber <= writeCount + 1; faultyWriteNumber += 1) {
      const app = await launchWithOldLibrary();
      let isCommitted = false;
      app.addCommitListener((topics) => (isCommitted ||= topics.includes('all')));
      writeCount = 0;
      app.storage.interceptWrite = async () => {
        writeCount += 1;
        if (writeCount === faultyWriteNumber) await injectFault();
      };
      app.importFile(FILE).catch(() => undefined);
      await flushPromises();

      await expectLibrary(await launchApp({ storage: app.storage }), isCommitted ? FILE : OLD_FILE);
    }
  });
});
