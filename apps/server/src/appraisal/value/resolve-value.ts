import {
  getReprintRange,
  getValueTier,
  type Originality,
  priceAsReprint,
  type ValueRange,
} from '@spinetick/core';

import { type CheckResult, failValueCheck } from '../check-result';
import type { Evidence } from '../evidence';
import { isReadAsReprint } from '../reprint/assess-originality';

export interface ResolvedValue {
  range: ValueRange;
  ifOriginal: ValueRange | null;
  valueNotes: string;
  checks: CheckResult[];
}

const REPRINT_VALUE_NOTES = 'Valued as a reprint, which sells for about the price of a new comic.';

const ORIGINAL_VALUED_AS_REPRINT = failValueCheck(
  'You marked this as an original, but the value may still be a reprint’s',
  'The owner has confirmed that this copy is an original. Set isReprint to false and value the original.',
);

const REPRINT_VALUED_AS_ORIGINAL = failValueCheck(
  'This is a reprint, but the value may still be an original’s',
  'This copy is a reprint. Set isReprint to true and value the reprint.',
);

function resolveReprintValue(evidence: Evidence, estimate: ResolvedValue): ResolvedValue {
  const { currency } = evidence.reading;
  const isModelAware = isReadAsReprint(evidence);
  const range = priceAsReprint(estimate.range, currency);
  if (range === null) {
    return isModelAware ? estimate : { ...estimate, checks: [REPRINT_VALUED_AS_ORIGINAL] };
  }
  // The model's figure for a reprint is more specific than the table's, as long as it is plausible.
  if (isModelAware && getValueTier(estimate.range, currency) === 'common') return estimate;

  return { ...estimate, range, valueNotes: REPRINT_VALUE_NOTES };
}

/** Applies the verdict on `originality` to `range`, the value that the reading supports. */
export function resolveValue(
  evidence: Evidence,
  range: ValueRange,
  originality: Originality,
): ResolvedValue {
  const { currency, valueNotes } = evidence.reading;
  const estimate: ResolvedValue = { range, ifOriginal: null, valueNotes, checks: [] };
  switch (originality) {
    case 'reprint':
      return resolveReprintValue(evidence, estimate);
    case 'unconfirmed':
      return { ...estimate, range: getReprintRange(currency) ?? range, ifOriginal: range };
    case 'no_reprint_signs':
      return { ...estimate, checks: isReadAsReprint(evidence) ? [ORIGINAL_VALUED_AS_REPRINT] : [] };
  }
}
