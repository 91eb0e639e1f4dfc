import { DEFAULT_ANSWER } from '../support/app-servers';
import { expect, test } from '../support/journey-fixtures';
import { buildComic, buildMessage } from '../support/library-builder';

async function openChat(app, messageCount = 0) {
  const comic = buildComic();
  const chatMessages = Array.from({ length: messageCount }, (_, index) =>
    buildMessage(comic, {
      role: index % 2 === 0 ? 'user' : 'assistant',
      text: `Message ${index + 1}`,
    }),
  );
  await app.launchWithLibrary({ comics: [comic], chatMessages });
  await app.getComicCards().click();
  await app.press('Ask the expert');
}

test('a suggested question gets an answer without Markdown', async ({ app, model }) => {
  model.enqueueReplies({ kind: 'text', text: 'The **spine** is <b>worn</b>.' });
  await openChat(app);
  await app.press('Why this grade?');

  await expect(app.getText('The spine is <b>worn</b>.')).toBeVisible();
});

test('a typing indicator shows until the answer arrives', async ({ app, model }) => {
  model.enqueueReplies({ kind: 'stall' });
  await openChat(app);
  await app.askQuestion('Why?');

  await expect(app.getText('The expert is typing…')).toBeVisible();
});

test('a failed send costs no question and can be retried', async ({ app, model }) => {
  model.enqueueReplies({ kind: 'drop' });
  await openChat(app);
  await app.askQuestion('Why?');
  await expect(app.getText(/^Not sent/).first()).toBeVisible();
  await expect(app.getText('3 of 3 free questions left')).toBeVisible();

  await app.press('Retry');

  await expect(app.getControl('log', 'Messages')).toHaveText(`Why?${DEFAULT_ANSWER}`);
  await expect(app.getText('2 of 3 free questions left')).toBeVisible();
});

test('a long chat sends only its last 20 messages', async ({ app, page }) => {
  await openChat(app, 30);

  const [request] = await Promise.all([
    page.waitForRequest('**/chat'),
    app.askQuestion('And now?'),
  ]);

  const sentTexts = request.postDataJSON().messages.map(({ text }) => text);
  expect(sentTexts).toEqual(Array.from({ length: 20 }, (_, index) => `Message ${index + 11}`));
  await expect(app.getText(DEFAULT_ANSWER)).toBeInViewport();
});

test('a question over 1,000 characters cannot be sent', async ({ app }) => {
  await openChat(app);
  await app.fill('Question', 'x'.repeat(1003));

  await expect(app.getText('Shorten it by 3.')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});

test('offline, a banner shows and Send is disabled', async ({ app, context }) => {
  await openChat(app);
  await app.fill('Question', 'Why?');
  await context.setOffline(true);

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});
