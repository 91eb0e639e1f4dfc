import { expect, test } from '../support/journey-fixtures';

async function expectUncountedFailure(app, expectedMessage, expectedScansLeft = 3) {
  await expect(app.getText(expectedMessage)).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  await app.page.reload();
  await expect(app.getControl('img', 'Your photo')).toHaveJSProperty('naturalWidth', 800);
  await app.expectFreeScansLeft(expectedScansLeft);
}

test('a reply that is malformed once is retried and counts one scan', async ({ app, model }) => {
  model.enqueueReplies({ kind: 'malformed' });
  await app.launch();
  await app.scanFromGallery();

  await expect(app.getValueBlock()).toBeVisible();
  await app.expectFreeScansLeft(2);
});

test('a reply that is malformed twice fails the scan', async ({ app, model }) => {
  model.enqueueReplies({ kind: 'malformed' }, { kind: 'malformed' });
  await app.launch();
  await app.scanFromGallery();

  await expectUncountedFailure(app, 'The scan failed');
  expect(model.requests).toHaveLength(2);
});

test.describe(() => {
  test.use({ serverConfig: { analyzeTimeoutMs: 1500 } });

  test('a model that stalls fails the scan with the server’s timeout', async ({ app, model }) => {
    model.enqueueReplies({ kind: 'stall' });
    await app.launch();
    await app.scanFromGallery();

    await expectUncountedFailure(app, /too long/);
  });
});

test.describe(() => {
  test.use({ serverConfig: { rateLimitPerMinute: 1 } });

  test('a 429 shows the server’s message', async ({ app, page }) => {
    await app.launch();
    await app.scanFromGallery();
    await expect(app.getValueBlock()).toBeVisible();
    await app.press('Back');

    const [response] = await Promise.all([
      page.waitForResponse('**/analyze'),
      app.scanFromGallery(),
    ]);

    expect(response.status()).toBe(429);
    await expectUncountedFailure(app, (await response.json()).message, 2);
  });
});

test('a reload during analysis resumes the scan and counts it once', async ({
  app,
  page,
  model,
}) => {
  model.enqueueReplies({ kind: 'stall' });
  await app.launch();
  await app.scanFromGallery();
  await expect.poll(() => model.requests.length).toBe(1);

  await page.reload();

  await expect(app.getHeading('Atomic Heron #1')).toBeVisible();
  await app.expectFreeScansLeft(2);
});

test('with storage full, the photo stays on screen until it can be saved', async ({
  app,
  page,
  context,
}) => {
  await app.launch();
  const session = await context.newCDPSession(page);
  await app.openScanner();
  await app.press('Take photo');

  await session.send('Storage.overrideQuotaForOrigin', { origin: app.baseUrl, quotaSize: 1 });
  await app.press('Use photo');
  await expect(app.getText(/couldn’t be saved. Free up some storage/)).toBeVisible();

  await session.send('Storage.overrideQuotaForOrigin', { origin: app.baseUrl });
  await app.press('Use photo');
  await expect(app.getHeading('Atomic Heron #1')).toBeVisible();
});
