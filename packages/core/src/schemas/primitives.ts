import { z } from 'zod';

import { COVER_DATE_PATTERN } from '../rules/cover-date';
import { GRADE_STEPS } from '../rules/grade';
import { MAX_AMOUNT } from '../rules/money';

export const MAX_NAME_LENGTH = 200;
export const MAX_ISSUE_NUMBER_LENGTH = 20;
export const MAX_NOTE_LENGTH = 1500;
export const MAX_LIST_LENGTH = 30;

export const idSchema = z.guid().toLowerCase();

/** Normalized to UTC, so that timestamps sort as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const optionalNameSchema = z.string().max(MAX_NAME_LENGTH).nullable();
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const issueNumberSchema = z.string().trim().min(1).max(MAX_ISSUE_NUMBER_LENGTH);
export const coverDateSchema = z.string().regex(COVER_DATE_PATTERN);
export const gradeSchema = z.literal(GRADE_STEPS);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Major units. A negative amount is valid here; `normalizeValueRange` sets it to 0. */
export const amountSchema = z.number().max(MAX_AMOUNT);
