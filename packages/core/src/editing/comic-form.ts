import { z } from 'zod';

import { getCoverYear, formatCoverDate } from '../rules/cover-date';
import { FEATURES } from '../rules/features';
import { formatGrade, GRADE_STEPS, MAX_GRADE, MIN_GRADE, roundDownGrade } from '../rules/grade';
import { normalizeIssueNumber } from '../rules/issue-number';
import type { DoneComic } from '../schemas/comic';
import { MAX_ISSUE_NUMBER_LENGTH, MAX_LIST_LENGTH, MAX_NAME_LENGTH } from '../schemas/primitives';
import type { ComicFields } from './comic-edits';
import { parseAmount } from './parse-amount';
import { parseCoverDate } from './parse-cover-date';

/** The edit form's inputs, as typed. */
export type ComicFormValues = Record<Exclude<keyof ComicFields, 'features'>, string> &
  Pick<ComicFields, 'features'>;

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

const textInput = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

const optionalTextInput = textInput.transform((text) => text || null);

const issueNumberInput = z
  .string()
  .overwrite(normalizeIssueNumber)
  .min(1, 'Enter the issue number, or “nn” if it has none.')
  .max(MAX_ISSUE_NUMBER_LENGTH, `Use ${MAX_ISSUE_NUMBER_LENGTH} characters or fewer.`);

const coverDateInput = z.string().transform((text, context) => {
  const coverDate = parseCoverDate(text);
  if (coverDate === null) {
    return rejectInput(context, 'Enter a month and a four-digit year, like Jan 1964, or a year.');
  }
  // Covers are dated up to a few months after they go on sale.
  if (getCoverYear(coverDate) > new Date().getFullYear() + 1) {
    return rejectInput(context, 'That year is in the future.');
  }
  return coverDate;
});

const gradeInput = z.string().transform((text, context) => {
  const grade = Number(text.replace(',', '.'));
  if (grade >= MIN_GRADE && grade <= MAX_GRADE) return roundDownGrade(grade, GRADE_STEPS);
  return rejectInput(context, 'Enter a grade from 0.5 to 10.');
});

const featuresInput = z
  .array(z.enum(FEATURES))
  .refine(
    (features) => !(features.includes('newsstand') && features.includes('direct')),
    'A copy is newsstand or direct, never both.',
  );

function createCharactersInput(currentCharacters: string[]): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => {
      // Unchanged text keeps a name with a comma, such as "Thor, God of Thunder", in one piece.
      if (text === currentCharacters.join(', ')) return currentCharacters;
      const names = text.split(/[,;\n]/).map((name) => name.trim());
      return [...new Set(names.filter((name) => name !== ''))];
    })
    .refine(
      (names) => names.length <= MAX_LIST_LENGTH,
      `List at most ${MAX_LIST_LENGTH} characters.`,
    )
    .refine(
      (names) => names.every((name) => name.length <= MAX_NAME_LENGTH),
      'One name is too long. Put commas between names.',
    );
}

function createAmountInput(currency: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, currency);
    return 'error' in result ? rejectInput(context, result.error) : result.amount;
  });
}

/** Returns the schema that turns the edit form's text into fields of `comic`. */
export function createComicFormSchema(comic: DoneComic): z.ZodType<ComicFields, ComicFormValues> {
  return z.object({
    series: textInput.min(1, 'Enter the series.'),
    issueNumber: issueNumberInput,
    publisher: textInput.min(1, 'Enter the publisher.'),
    coverDate: coverDateInput,
    title: optionalTextInput,
    variant: optionalTextInput,
    features: featuresInput,
    characters: createCharactersInput(comic.characters),
    grade: gradeInput,
    valueLow: createAmountInput(comic.currency),
    valueHigh: createAmountInput(comic.currency),
  });
}

function formatAmountInput(amount: number): string {
  return Number.isInteger(amount) ? String(amount) : amount.toFixed(2);
}

export function getComicFormValues(comic: DoneComic): ComicFormValues {
  return {
    series: comic.series,
    issueNumber: comic.issueNumber,
    publisher: comic.publisher,
    coverDate: formatCoverDate(comic.coverDate),
    title: comic.title ?? '',
    variant: comic.variant ?? '',
    features: comic.features,
    characters: comic.characters.join(', '),
    grade: formatGrade(comic.grade),
    valueLow: formatAmountInput(comic.valueLow),
    valueHigh: formatAmountInput(comic.valueHigh),
  };
}
