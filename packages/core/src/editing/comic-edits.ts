import { COVER_DATE_PATTERN } from '../rules/cover-date';
import { isKeyFeature, type Feature } from '../rules/features';
import { type Appraisal, normalizeAppraisal, type OriginalityAnswer } from '../schemas/analysis';
import type { Alternative } from '../schemas/analysis-details';
import type { DoneComic, EditableField } from '../schemas/comic';
import { estimateRangeAtGrade, hasTypedValue } from './comic-value';

type CorrectableField = Exclude<EditableField, 'value'>;

/** The fields that the user can edit. */
export type ComicFields = Pick<Appraisal, CorrectableField | 'valueLow' | 'valueHigh'>;

function removeKeyFeatures(features: Feature[]): Feature[] {
  return features.filter((feature) => !isKeyFeature(feature));
}

function deriveFeatures(comic: DoneComic): Feature[] {
  if (comic.editedFields.includes('features')) return comic.features;
  if (comic.originalityAnswer !== 'reprint') return comic.estimate.features;
  return removeKeyFeatures(comic.estimate.features);
}

/** Recomputes every field that follows from the estimate, the grade and the originality answer. */
export function deriveFields(comic: DoneComic): DoneComic {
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
  // Typed features lose their key flags with the answer "reprint", and regain them after it.
  const restoredKeys =
    comic.originalityAnswer === 'reprint' ? comic.estimate.features.filter(isKeyFeature) : [];
  const features =
    originalityAnswer === 'reprint'
      ? removeKeyFeatures(comic.features)
      : [...new Set([...restoredKeys, ...comic.features])];
  return deriveFields({ ...comic, originalityAnswer, features });
}

export function clearTypedValue(comic: DoneComic): DoneComic {
  const editedFields = comic.editedFields.filter((field) => field !== 'value');
  return deriveFields({ ...comic, editedFields });
}
