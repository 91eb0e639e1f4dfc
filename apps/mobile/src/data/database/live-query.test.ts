import { flushPromises, launchApp } from '@test-support/test-device';
import { expect, test, vi } from 'vitest';

async function subscribeToCollections() {
  const app = await launchApp();
  const load = vi.fn(app.selectCollections);
  const entry = app.getQueryEntry({ key: 'test', topics: ['collections'], load });
  const unsubscribe = app.subscribeToEntry(entry);
  await flushPromises();
  return { app, load, entry, unsubscribe };
}

test('a write to a query’s topic refreshes its result', async () => {
  const { app, entry } = await subscribeToCollections();
  await app.createCollection('Keys');
  await flushPromises();
  expect(entry.result$.peek().data).toMatchObject([{ name: 'Keys' }]);
});

test('a write to another topic does not repeat the query', async () => {
  const { app, load } = await subscribeToCollections();
  await app.captureScans(1);
  expect(load).toHaveBeenCalledOnce();
});

test('a query without subscribers is not repeated', async () => {
  const { app, load, unsubscribe } = await subscribeToCollections();
  unsubscribe();
  await app.createCollection('Keys');
  await flushPromises();
  expect(load).toHaveBeenCalledOnce();
});
