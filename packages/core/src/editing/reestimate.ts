import { isSameIssue } from '../rules/identity';
import { getMidpoint, getValueRange } from '../rules/value-range';
import { type Analysis, type Correction, normalizeAppraisal } from '../schemas/analysis';
import type { DoneComic } from '../schemas/comic';
import { getReprintRange } from '../valuation/value-thresholds';
import { type ComicFields, deriveFields } from './comic-edits';
import { getVerdict } from './comic-value';

function getTypedFields(comic: DoneComic): Partial<ComicFields> {
  const fields = comic.editedFields.filter((field) => field !== 'value');
  return Object.fromEntries(fields.map((field) => [field, comic[field]]));
}

/**
 * Returns the facts that a re-estimate must respect. Series and issue are always among them, so that
 * it cannot turn into another comic. A typed grade and the answer "reprint" are not: the app prices
 * those from the estimate, which keeps them reversible.
 */
export function getCorrection(comic: DoneComic): Correction {
  return {
    ...getTypedFields(comic),
    series: comic.series,
    issueNumber: comic.issueNumber,
    grade: undefined,
    originalityAnswer: comic.originalityAnswer === 'original' ? 'original' : undefined,
  };
}

/**
 * A correction can hide the signs of a reprint from the backend, but only the user's answer may settle
 * a doubt. An original's value for a doubted comic is therefore stored as `ifOriginal`.
 */
function keepOriginalityDoubt(comic: DoneComic, analysis: Analysis): Analysis {
  const { details, currency } = analysis;
  const range = getValueRange(analysis);
  const reprintRange = getReprintRange(currency);
  if (details?.originality !== 'no_reprint_signs' || reprintRange === null) return analysis;

  const wasDoubted = getVerdict(comic) !== 'no_reprint_signs';
  const isDoubtRelevant =
    comic.originalityAnswer === 'original' || isSameIssue(comic, comic.estimate);
  if (!wasDoubted || !isDoubtRelevant || getMidpoint(range) <= reprintRange.high) return analysis;

  return {
    ...analysis,
    valueLow: reprintRange.low,
    valueHigh: reprintRange.high,
    details: { ...details, originality: 'unconfirmed', ifOriginal: range },
  };
}

/** Replaces the estimate with `analysis` and keeps every field that the user typed. */
export function applyReestimate(
  comic: DoneComic,
  analysis: Analysis,
  estimatedAt: string,
): DoneComic {
  const { details = null, ...estimate } = keepOriginalityDoubt(comic, normalizeAppraisal(analysis));
  return deriveFields({
    ...comic,
    ...estimate,
    ...getTypedFields(comic),
    // The backend took the identity as a fact, so its confidence counts only if the user checked it.
    confidence: comic.userCorrected
      ? estimate.confidence
      : Math.min(comic.confidence, estimate.confidence),
    valueLow: comic.valueLow,
    valueHigh: comic.valueHigh,
    currency: comic.currency,
    details,
    estimate,
    estimatedAt,
  });
}
