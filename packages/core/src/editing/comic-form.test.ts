import { buildComic } from '@test-support/library-builder';
import { expect, test } from 'vitest';

import { applyEdits } from './comic-edits';
import { createComicFormSchema, getComicFormValues } from './comic-form';

function parseForm(changes, comic = buildComic()) {
  return createComicFormSchema(comic).safeParse({ ...getComicFormValues(comic), ...changes });
}

test('an untouched form edits no field', () => {
  const comic = buildComic({ characters: ['Thor, God of Thunder'], valueLow: 12.5, grade: 9.2 });
  expect(applyEdits(comic, parseForm({}, comic).data).editedFields).toEqual([]);
});

test.each([
  ['9,4', 9.4],
  ['9.5', 9.5],
  ['8.7', 8.5],
  [' 10 ', 10],
])('the grade "%s" is saved as %d', (text, expectedGrade) => {
  expect(parseForm({ grade: text }).data.grade).toBe(expectedGrade);
});

test('characters are split, trimmed and listed once', () => {
  expect(parseForm({ characters: ' Heron; Marsh,, Heron ' }).data.characters).toEqual([
    'Heron',
    'Marsh',
  ]);
});

test.each([
  ['series', '  '],
  ['series', 'x'.repeat(201)],
  ['issueNumber', '#'],
  ['coverDate', '2098'],
  ['grade', ''],
  ['grade', '11'],
  ['valueLow', 'cheap'],
  ['features', ['newsstand', 'direct']],
])('an invalid %s is reported on that field (%#)', (field, value) => {
  expect(parseForm({ [field]: value }).error.issues.map(({ path }) => path)).toEqual([[field]]);
});
