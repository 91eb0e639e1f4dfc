import { buildComic } from '@test-support/library-builder';
import { flushPromises, launchApp } from '@test-support/test-device';
import { expect, test } from 'vitest';

async function launchWithQuestion(options) {
  const app = await launchApp(options);
  const comic = buildComic();
  await app.seedLibrary({ comics: [comic] });
  void app.sendQuestion(comic, 'Why?');
  await flushPromises();
  return { app, comic, loadChat: () => app.runQuery(app.queryChat(comic.id)) };
}

test('a question asked with Premium is not counted', async () => {
  const { app, loadChat } = await launchWithQuestion({ hasPremium: true });
  await app.settleRequest(0, { text: 'Tape.' });
  expect(await loadChat()).toMatchObject({
    freeQuestionsLeft: 3,
    messages: [{ text: 'Why?' }, { text: 'Tape.' }],
  });
});

test('a malformed answer fails the question without counting it', async () => {
  const { app, loadChat } = await launchWithQuestion();
  await app.settleRequest(0, { reply: 1 });
  expect(await loadChat()).toMatchObject({ freeQuestionsLeft: 3, messages: [{ state: 'failed' }] });
});

test('a question in flight becomes failed at the next launch', async () => {
  const { app } = await launchWithQuestion();
  const restartedApp = await launchApp({ storage: app.storage });
  expect(restartedApp.selectColumn('SELECT state FROM chatMessages')).toEqual(['failed']);
});

test('the answer for a deleted comic is dropped', async () => {
  const { app, comic } = await launchWithQuestion();
  await app.deleteComics([comic.id]);
  await app.settleRequest(0, { text: 'Tape.' });
  expect(app.selectColumn('SELECT id FROM chatMessages')).toEqual([]);
});
