import { buildComic, buildMessage, buildUnconfirmedComic } from '@test-support/library-builder';
import { expect, test } from 'vitest';

import { applyEdits, applyOriginalityAnswer } from '../editing/comic-edits';
import { buildChatRequest } from './chat-request';

test('only sent messages are included', () => {
  const comic = buildComic();
  const messages = ['sent', 'failed', 'sending'].map((state) =>
    buildMessage(comic, { state, text: state }),
  );
  expect(buildChatRequest(comic, messages, 'Why?').messages).toEqual([
    { role: 'user', text: 'sent' },
  ]);
});

test('the comic’s id stays on the device', () => {
  const comic = buildComic();
  expect(JSON.stringify(buildChatRequest(comic, [buildMessage(comic)], 'Why?'))).not.toContain(
    comic.id,
  );
});

test('the user’s originality answer replaces the verdict', () => {
  const comic = applyOriginalityAnswer(buildUnconfirmedComic(), 'reprint');
  expect(buildChatRequest(comic, [], 'Why?').comic.details).toMatchObject({
    originality: 'reprint',
    ifOriginal: null,
  });
});

test('the expert is told that a value is out of date', () => {
  const comic = applyEdits(buildComic(), { issueNumber: '13' });
  expect(buildChatRequest(comic, [], 'Why?').comic.details.valueNotes).toMatch(/out of date/);
});
