import { buildComic, buildUnconfirmedComic } from '@test-support/library-builder';
import { expect, test } from 'vitest';

import { suggestQuestions } from './suggested-questions';

test('an unconfirmed comic leads with the reprint question', () => {
  expect(suggestQuestions(buildUnconfirmedComic(), [])[0]).toMatch(/reprint/);
});

test('a slab is not offered grading', () => {
  const comic = buildComic({ details: { slab: { company: 'CGC', grade: 5, certificate: null } } });
  expect(suggestQuestions(comic, [])).not.toContain('Worth having it graded?');
});

test('a question that was asked is not suggested again', () => {
  expect(suggestQuestions(buildComic(), ['Why this grade?'])).not.toContain('Why this grade?');
});
