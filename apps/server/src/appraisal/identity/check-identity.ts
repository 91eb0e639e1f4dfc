import type { Correction } from '@spinetick/core';

import type { CheckResult } from '../check-result';
import type { Evidence } from '../evidence';
import {
  checkBarcodeAbsence,
  checkBarcodeIssue,
  checkBarcodeMonth,
  checkBarcodePublisher,
} from './check-barcode';
import { checkCoverPrice } from './check-cover-price';
import { checkPrintedMonth, checkPrintedYear } from './check-printed-date';
import { checkPrintedIssue } from './check-printed-issue';

interface IdentityRule {
  /** Returns null when the evidence neither confirms nor contradicts `field`. */
  check: (evidence: Evidence) => CheckResult | null;
  field: keyof Correction;
  /** A reprint mixes the original's date and price with its own, so most rules skip it. */
  appliesToReprint?: true;
}

const IDENTITY_RULES: IdentityRule[] = [
  { check: checkPrintedIssue, field: 'issueNumber', appliesToReprint: true },
  { check: checkPrintedMonth, field: 'coverDate' },
  { check: checkPrintedYear, field: 'coverDate' },
  { check: checkCoverPrice, field: 'coverDate' },
  { check: checkBarcodeAbsence, field: 'coverDate' },
  { check: checkBarcodePublisher, field: 'publisher' },
  { check: checkBarcodeIssue, field: 'issueNumber' },
  { check: checkBarcodeMonth, field: 'coverDate' },
];

/** A conflict with a field that the user corrected is reported but costs no confidence. */
export function checkIdentity(
  evidence: Evidence,
  { isReprint }: { isReprint: boolean },
): CheckResult[] {
  return IDENTITY_RULES.filter((rule) => rule.appliesToReprint || !isReprint).flatMap((rule) => {
    const result = rule.check(evidence);
    if (result === null) return [];
    return evidence.correction[rule.field] === undefined ? result : { ...result, severity: 'none' };
  });
}
