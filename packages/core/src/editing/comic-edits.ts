import { COVER_DATE_PATTERN } from '../rules/cover-date';
import { isKeyFeature, type Feature } from '../rules/features';
import {
  type Analysis,
  type Appraisal,
  type Correction,
  normalizeAppraisal,
  type OriginalityAnswer,
} from '../schemas/analysis';
import type { Alternative } from '../schemas/analysis-details';
import type { DoneComic, EditableField } from '../schemas/comic';
import { estimateRangeAtGrade, hasTypedValue } from './comic-value';

type CorrectableField = Exclude<EditableField, 'value'>;

/** The fields that the user can edit. */
export type ComicFields = Pick<Appraisal, CorrectableField | 'valueLow' | 'valueHigh'>;

function deriveFeatures(comic: DoneComic): Feature[] {
  if (comic.editedFields.includes('features')) return comic.features;
  if (comic.originalityAnswer !== 'reprint') return comic.estimate.features;
  return comic.estimate.features.filter((feature) => !isKeyFeature(feature));
}

/** Recomputes every field that follows from the estimate, the grade and the originality answer. */
function deriveFields(comic: DoneComic): DoneComic {
  const features = deriveFeatures(comic);
  if (hasTypedValue(comic)) return normalizeAppraisal({ ...comic, features });

  const { low, high } = estimateRangeAtGrade(comic, comic.grade);
  const { currency } = comic.estimate;
  return normalizeAppraisal({ ...comic, features, valueLow: low, valueHigh: high, currency });
}

/** Compares two field values; the order of a list is ignored. */
export function isSameFieldValue(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return first === second;
  return first.length === second.length && first.every((item) => second.includes(item));
}

export function applyEdits(comic: DoneComic, edits: Partial<ComicFields>): DoneComic {
  const changedFields = (Object.keys(edits) as (keyof ComicFields)[])
    .filter((field) => !isSameFieldValue(edits[field], comic[field]))
    .map((field) => (field === 'valueLow' || field === 'valueHigh' ? 'value' : field));
  const editedFields = [...new Set([...comic.editedFields, ...changedFields])];
  return deriveFields({ ...comic, ...edits, editedFields, userCorrected: true });
}

/** Replaces the identity with a runner-up. */
export function applyAlternative(comic: DoneComic, alternative: Alternative): DoneComic {
  const { series, issueNumber } = alternative;
  const year = String(alternative.year);
  const coverDate = COVER_DATE_PATTERN.test(year) ? year : comic.coverDate;
  return applyEdits(comic, { series, issueNumber, coverDate });
}

/** A null `originalityAnswer` restores the backend's verdict. */
export function applyOriginalityAnswer(
  comic: DoneComic,
  originalityAnswer: OriginalityAnswer | null,
): DoneComic {
  return deriveFields({ ...comic, originalityAnswer });
}

export function clearTypedValue(comic: DoneComic): DoneComic {
  const editedFields = comic.editedFields.filter((field) => field !== 'value');
  return deriveFields({ ...comic, editedFields });
}

function getTypedFields(comic: DoneComic): Partial<Pick<Appraisal, CorrectableField>> {
  const fields = comic.editedFields.filter((field) => field !== 'value');
  return Object.fromEntries(fields.map((field) => [field, comic[field]]));
}

/** Series and issue are always included, so that a re-estimate cannot turn into another comic. */
export function getCorrection(comic: DoneComic): Correction {
  const { series, issueNumber } = comic;
  return {
    series,
    issueNumber,
    ...getTypedFields(comic),
    originalityAnswer: comic.originalityAnswer ?? undefined,
  };
}

/** Replaces the estimate with `analysis` and keeps every field that the user typed. */
export function applyReestimate(
  comic: DoneComic,
  analysis: Analysis,
  estimatedAt: string,
): DoneComic {
  const { details = null, ...estimate } = normalizeAppraisal(analysis);
  return deriveFields({
    ...comic,
    ...estimate,
    ...getTypedFields(comic),
    valueLow: comic.valueLow,
    valueHigh: comic.valueHigh,
    currency: comic.currency,
    details,
    estimate,
    estimatedAt,
  });
}
