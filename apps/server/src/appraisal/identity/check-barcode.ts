import { getCoverMonth } from '@spinetick/core';

import { type CheckResult, failCheck, passCheck } from '../check-result';
import { toAddOnIssue } from '../cover/issue-numbers';
import { findPrefixOwner } from '../cover/publishers';
import { FIRST_BARCODE_YEAR } from '../cover/upc';
import type { Evidence } from '../evidence';

export function checkBarcodeAbsence({ reading, coverYear, upc }: Evidence): CheckResult | null {
  const isAbsent = upc === null && reading.printed.barcodeBox === 'none';
  if (!isAbsent || coverYear >= FIRST_BARCODE_YEAR) return null;
  return passCheck(`No barcode, as expected before ${FIRST_BARCODE_YEAR}`);
}

export function checkBarcodePublisher({ reading, publisher, upc }: Evidence): CheckResult | null {
  const owner = upc && findPrefixOwner(upc.prefix);
  if (!owner) return null;
  return owner === publisher
    ? passCheck(`Barcode confirms ${owner.name} as the publisher`)
    : failCheck('moderate', `The barcode belongs to ${owner.name}, not ${reading.publisher}`);
}

export function checkBarcodeIssue({ reading, publisher, upc }: Evidence): CheckResult | null {
  const claimedIssue = toAddOnIssue(reading.issueNumber);
  if (!upc?.issueAddOn || claimedIssue === null) return null;

  const { issue } = upc.issueAddOn;
  if (issue === claimedIssue) return passCheck(`Barcode confirms issue #${issue}`);
  if (!publisher?.hasReliableAddOn) return null;
  return failCheck('moderate', `The barcode says #${issue}, not #${claimedIssue}`);
}

/** A two-digit add-on is not always the month, so a mismatch is no conflict. */
export function checkBarcodeMonth({ reading, upc }: Evidence): CheckResult | null {
  const coverMonth = getCoverMonth(reading.coverDate);
  if (coverMonth === null || upc?.monthAddOn !== coverMonth) return null;
  return passCheck('Barcode confirms the cover month');
}
