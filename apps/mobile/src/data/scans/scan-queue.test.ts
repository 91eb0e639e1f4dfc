import { buildAnalysis, buildExport } from '@test-support/library-builder';
import { countPhotos, flushPromises, JPEG_BASE64, launchApp } from '@test-support/test-device';
import { describe, expect, test, vi } from 'vitest';

const ANALYSIS = buildAnalysis();

function listStatuses(app) {
  return app.selectColumn('SELECT status FROM comics ORDER BY rowid');
}

async function advanceTime(durationMs) {
  vi.advanceTimersByTime(durationMs);
  await flushPromises();
}

/** Answers requests from `firstIndex` on, until the queue sends no more or `maxCount` is reached. */
async function answerRequests(app, { firstIndex = 0, maxCount = Infinity } = {}) {
  for (let index = firstIndex; index < Math.min(app.requests.length, maxCount); index += 1) {
    await app.settleRequest(index, ANALYSIS);
  }
}

describe('replies', () => {
  test('a malformed reply is retried once', async () => {
    const app = await launchApp();
    await app.captureScans(1);
    await app.settleRequest(0, { series: 42 });
    await app.settleRequest(1, ANALYSIS);
    expect(listStatuses(app)).toEqual(['done']);
  });

  test('a second malformed reply fails the scan without counting it', async () => {
    const app = await launchApp();
    await app.captureScans(1);
    await app.settleRequest(0, { series: 42 });
    await app.settleRequest(1, { series: 42 });
    expect(listStatuses(app)).toEqual(['failed']);
    expect(await app.runQuery(app.queryFreeScansLeft())).toBe(3);
  });

  test('a photo of no comic leaves neither a comic nor a file', async () => {
    const app = await launchApp();
    await app.captureScans(1);
    await app.settleRequest(0, { notComic: true });
    expect(listStatuses(app)).toEqual([]);
    expect(app.storage.files.size).toBe(0);
  });

  test('the notice of a rejected shot names the comic before it', async () => {
    const app = await launchApp();
    await app.captureScans(3);
    await app.settleRequest(0, ANALYSIS);
    await app.settleRequest(1, { notComic: true });
    const [scan] = await app.runQuery(app.queryRejectedScans());
    expect(app.describeRejectedScan(scan)).toBe('shot 2, after Harbor Patrol #12');
  });

  test('a sideways photo is replaced by its upright copy', async () => {
    const app = await launchApp();
    await app.captureScans(1);
    await app.settleRequest(0, buildAnalysis({ details: { rotation: 90 } }));
    const photoPaths = app.selectColumn('SELECT photoPath FROM comics');
    expect([...app.storage.files.keys()]).toEqual(photoPaths);
    expect(photoPaths).not.toContain(app.requests[0].payload.uri);
  });

  test('the reply for a deleted comic is dropped', async () => {
    const app = await launchApp();
    await app.deleteComics(await app.captureScans(1));
    await app.settleRequest(0, ANALYSIS);
    expect(listStatuses(app)).toEqual([]);
    expect(await app.runQuery(app.queryFreeScansLeft())).toBe(3);
  });

  test('the reply for a comic that an import replaced is dropped', async () => {
    const app = await launchApp();
    const [comicId] = await app.captureScans(1);
    const comic = await app.runQuery(app.queryComic(comicId));
    await app.importFile(buildExport({ comics: [comic], photos: { [comicId]: JPEG_BASE64 } }));
    await app.settleRequest(0, ANALYSIS);
    expect(listStatuses(app)).toEqual(['analyzing']);
  });
});

describe('dispatch', () => {
  test('pending scans start when the device comes online', async () => {
    const app = await launchApp({ isOnline: false });
    await app.captureScans(1);
    expect(app.requests).toHaveLength(0);
    app.isOnline$.set(true);
    await flushPromises();
    expect(app.requests).toHaveLength(1);
  });

  test('four scans are in flight while replies are fast', async () => {
    const app = await launchApp({ hasPremium: true });
    await app.captureScans(12);
    await answerRequests(app, { maxCount: 5 });
    expect(listStatuses(app).filter((status) => status === 'analyzing')).toHaveLength(4);
  });

  test.each([2000, 6000, 9000, 14_000, 25_000])(
    'a model that answers one request every %i ms causes no timeout',
    async (serviceMs) => {
      const app = await launchApp({ hasPremium: true });
      await app.captureScans(20);
      for (let index = 0; index < 20; index += 1) {
        const longestWaitMs = (app.requests.length - index) * serviceMs;
        expect(longestWaitMs).toBeLessThan(28_000);
        await advanceTime(serviceMs);
        await app.settleRequest(index, ANALYSIS);
      }
    },
  );

  test('the scan that the user watches goes first', async () => {
    const app = await launchApp({ isOnline: false });
    const comicIds = await app.captureScans(3);
    app.prioritizeScan(comicIds[2]);
    app.isOnline$.set(true);
    await flushPromises();
    expect(listStatuses(app)).toEqual(['pending', 'pending', 'analyzing']);
  });

  test('a free user never gets a fourth result', async () => {
    const app = await launchApp();
    await app.captureScans(5);
    await answerRequests(app);
    expect(listStatuses(app)).toEqual(['done', 'done', 'done', 'pending', 'pending']);
  });

  test('a purchase starts the scans that waited for it', async () => {
    const app = await launchApp();
    await app.captureScans(4);
    await answerRequests(app);
    await app.saveEntitlement({
      plan: 'weekly',
      activeUntil: '2999-01-01T00:00:00Z',
      customerRef: 'test',
    });
    await flushPromises();
    expect(app.requests).toHaveLength(4);
  });

  test('Retry on a scan in flight sends nothing', async () => {
    const app = await launchApp();
    const [comicId] = await app.captureScans(1);
    await app.retryScan(comicId);
    await flushPromises();
    expect(app.requests).toHaveLength(1);
  });
});

describe('faults', () => {
  test('after a 429 the rest of the queue waits for Retry-After', async () => {
    const app = await launchApp();
    await app.captureScans(2);
    await app.settleRequest(
      0,
      new app.BackendError({
        code: 'rate_limited',
        message: 'Slow down.',
        httpStatus: 429,
        retryAfterSeconds: 40,
      }),
    );
    await advanceTime(39_000);
    expect(listStatuses(app)).toEqual(['failed', 'pending']);
    await advanceTime(1000);
    expect(listStatuses(app)).toEqual(['failed', 'analyzing']);
  });

  test.each(['network', 'timeout'])(
    'a minute of %s errors fails few scans of a lot',
    async (code) => {
      const app = await launchApp({ hasPremium: true });
      await app.captureScans(30);
      for (let second = 0; second < 60; second += 1) {
        await app.settleRequest(
          app.requests.length - 1,
          new app.BackendError({ code, message: 'Down.' }),
        );
        await advanceTime(1000);
      }
      expect(listStatuses(app).filter((status) => status === 'failed')).toHaveLength(5);
    },
  );

  test('a refused photo does not hold up the others', async () => {
    const app = await launchApp();
    await app.captureScans(2);
    await app.settleRequest(
      0,
      new app.BackendError({ code: 'invalid_photo', message: 'No.', httpStatus: 400 }),
    );
    expect(listStatuses(app)).toEqual(['failed', 'analyzing']);
  });

  test('full storage rejects a capture and stores no comic', async () => {
    const app = await launchApp();
    app.storage.interceptWrite = () => Promise.reject(new Error('ENOSPC'));
    await expect(app.captureScans(1)).rejects.toThrow(/Free up some storage/);
    expect(listStatuses(app)).toEqual([]);
  });

  test('a scan whose result could not be stored is sent again', async () => {
    const app = await launchApp();
    await app.captureScans(1);
    app.storage.interceptWrite = () => Promise.reject(new Error('ENOSPC'));
    await app.settleRequest(0, ANALYSIS);

    app.storage.interceptWrite = async () => undefined;
    await advanceTime(60_000);
    await answerRequests(app, { firstIndex: 1 });
    expect(listStatuses(app)).toEqual(['done']);
  });

  test('300 offline captures survive three kills, each stored and counted once', async () => {
    const firstRun = await launchApp({ isOnline: false });
    const { storage } = firstRun;
    const comicIds = await firstRun.captureScans(150);

    // The first kill comes between a photo and its row.
    storage.interceptWrite = async () =>
      countPhotos(storage) > 150 ? new Promise(() => undefined) : undefined;
    void firstRun.captureScans(1);
    await flushPromises();
    const secondRun = await launchApp({ storage, isOnline: false });
    comicIds.push(...(await secondRun.captureScans(150)));
    secondRun.isOnline$.set(true);
    await flushPromises();
    await answerRequests(secondRun, { maxCount: 2 });

    // The second and third kills come with scans in flight.
    await answerRequests(await launchApp({ storage, hasPremium: true }), { maxCount: 100 });
    const lastRun = await launchApp({ storage });
    await answerRequests(lastRun);

    expect(
      lastRun.selectColumn("SELECT id FROM comics WHERE status = 'done' ORDER BY rowid"),
    ).toEqual(comicIds);
    expect(storage.files.size).toBe(300);
    expect(lastRun.selectColumn('SELECT freeScansUsed FROM scanUsage')).toEqual([2]);
  });
});
