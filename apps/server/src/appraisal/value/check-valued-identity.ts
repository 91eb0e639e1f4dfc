import { formatComicName, isSameIssue } from '@spinetick/core';

import { type CheckResult, failValueCheck } from '../check-result';
import type { CoverReading } from '../reading';

/** Fails when the model ignored a corrected series or issue number, and so valued another comic. */
export function checkValuedIdentity(
  modelReading: CoverReading,
  correctedReading: CoverReading,
): CheckResult[] {
  if (isSameIssue(modelReading, correctedReading)) return [];
  return [
    failValueCheck(
      `The value may be that of ${formatComicName(modelReading)}, which the photo seems to show`,
      "The reading ignores the owner's corrected series or issue number. Copy both exactly, and value that comic.",
    ),
  ];
}
