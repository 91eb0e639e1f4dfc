import { isKeyFeature } from '@spinetick/core';

import { formatCoverPrice, getUsPrice } from '../cover/cover-price';
import { type DateRange, isWithinRange } from '../cover/date-range';
import { toAddOnIssue } from '../cover/issue-numbers';
import { getFirstPossibleYear } from '../cover/price-years';
import { FIRST_BARCODE_YEAR } from '../cover/upc';
import { isLargeFormat } from '../cover/wording';
import { type Evidence, hasBarcode } from '../evidence';
import { isLaterPrinting } from './later-printing';
import { findReprintLine } from './reprint-lines';

const FIRST_ISSUE_ADD_ON_YEAR = 1990;
const MAX_LARGE_FORMAT_PRICE = 2.5;
const FACSIMILE_ADD_ON = '00111';
const FACSIMILE_PUBLISHERS = ['Marvel', 'DC'];
const ORIGINAL_DOLLAR_COMICS_DATES: DateRange = ['1977-01', '1983-12'];
const REPRINT_WORDING = /\breprint/i;
const NEGATED_REPRINT_WORDING = /\b(no|not an?|never)( before)? reprint/i;

function findBarcodeSign(evidence: Evidence): string | null {
  const { coverYear, upc } = evidence;
  if (coverYear < FIRST_BARCODE_YEAR && hasBarcode(evidence)) {
    return `The cover has a barcode, which comics didn’t carry in ${coverYear}`;
  }
  if (coverYear < FIRST_ISSUE_ADD_ON_YEAR && upc?.issueAddOn) {
    return `The barcode is of a kind that comics didn’t carry in ${coverYear}`;
  }
  return null;
}

function findPriceSign({ reading, coverYear, prices }: Evidence): string | null {
  const price = getUsPrice(prices);
  if (price === null || price < 1 || coverYear >= getFirstPossibleYear(price)) return null;
  if (price <= MAX_LARGE_FORMAT_PRICE && isLargeFormat(reading)) return null;
  return `${formatCoverPrice(price)} cover price is far too high for ${coverYear}`;
}

/** A facsimile is sold as a one-shot, so its add-on says #1 whatever issue it reproduces. */
function findAddOnSign({ reading, publisher, upc }: Evidence): string | null {
  const issue = toAddOnIssue(reading.issueNumber);
  if (!upc?.issueAddOn || !upc.digits.endsWith(FACSIMILE_ADD_ON)) return null;
  if (!publisher || !FACSIMILE_PUBLISHERS.includes(publisher.name)) return null;
  if (issue === null || issue <= 1 || !reading.features.some(isKeyFeature)) return null;
  return `The barcode says #1 on a cover of #${issue}, as facsimile editions do`;
}

/** DC's "Dollar Comics" banner first ran on new comics, which have a two-digit add-on. */
function isOriginalDollarComic(reprintLine: string, { reading, upc }: Evidence): boolean {
  const hasPeriodBarcode = upc !== null && upc.monthAddOn !== null;
  return (
    reprintLine === 'Dollar Comics' &&
    hasPeriodBarcode &&
    isWithinRange(reading.coverDate, ORIGINAL_DOLLAR_COMICS_DATES)
  );
}

function findWordingSign(evidence: Evidence): string | null {
  const wording = evidence.reading.printed.editionWording ?? '';
  const reprintLine = findReprintLine(wording);
  if (reprintLine && !isOriginalDollarComic(reprintLine, evidence)) {
    return `The cover says “${reprintLine}”, which marks a reprint`;
  }
  const saysReprint = REPRINT_WORDING.test(wording) && !NEGATED_REPRINT_WORDING.test(wording);
  return saysReprint && !isLaterPrinting(evidence) ? 'The cover says that it is a reprint' : null;
}

/** Returns a sentence for the user for each sign of reprinting on the cover. */
export function findReprintSigns(evidence: Evidence): string[] {
  return [findWordingSign, findBarcodeSign, findPriceSign, findAddOnSign].flatMap(
    (findSign) => findSign(evidence) ?? [],
  );
}
