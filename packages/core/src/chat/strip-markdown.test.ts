import { expect, test } from 'vitest';

import { stripMarkdown } from './strip-markdown';

test.each([
  ['**Spine** and _corners_', 'Spine and corners'],
  ['***Very*** scarce: *X-Men* #1', 'Very scarce: X-Men #1'],
  ['## Storage\n- Bag it\n* Board it', 'Storage\n• Bag it\n• Board it'],
  ['See [the census](https://example.com) or `CGC`', 'See the census or CGC'],
])('%j becomes plain text', (markdown, expectedText) => {
  expect(stripMarkdown(markdown)).toBe(expectedText);
});

test.each([
  '#1 is the key.',
  'M*A*S*H is common.',
  '2 * 3 * 4',
  '<b>bold</b>',
  '-1 is a flashback.',
])('%j is left as it is', (text) => {
  expect(stripMarkdown(text)).toBe(text);
});
