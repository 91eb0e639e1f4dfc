import { type Correction, getCoverYear } from '@spinetick/core';

import { type CoverPrice, parseCoverPrices } from './cover/cover-price';
import { toAddOnIssue } from './cover/issue-numbers';
import { findPublisher, isComicPrefix, type Publisher } from './cover/publishers';
import { type IssueAddOn, parseUpc, type Upc } from './cover/upc';
import type { CoverReading } from './reading';

/** The input of every rule. */
export interface Evidence {
  /** The reading with `correction` applied, except `grade`, which its value range refers to. */
  reading: CoverReading;
  correction: Correction;
  coverYear: number;
  /** Null for a publisher that the barcode table does not list. */
  publisher: Publisher | null;
  prices: CoverPrice[];
  upc: Upc | null;
}

function applyCorrection(reading: CoverReading, correction: Correction): CoverReading {
  const correctedEntries = Object.entries(correction).filter(
    ([field, value]) => field in reading && field !== 'grade' && value !== undefined,
  );
  return { ...reading, ...Object.fromEntries(correctedEntries) };
}

/** A shop's label on a bag or slab decodes too, but says nothing about the comic inside. */
function isHolderLabel(reading: CoverReading, upc: Upc): boolean {
  return (
    reading.holder !== 'none' && reading.printed.barcodeBox === 'none' && !isComicPrefix(upc.prefix)
  );
}

export function collectEvidence(
  modelReading: CoverReading,
  barcode: string | null,
  correction: Correction,
): Evidence {
  const reading = applyCorrection(modelReading, correction);
  const upc = barcode === null ? null : parseUpc(barcode);
  return {
    reading,
    correction,
    coverYear: getCoverYear(reading.coverDate),
    publisher: findPublisher(reading.publisher),
    prices: parseCoverPrices(reading.printed.price ?? ''),
    upc: upc && !isHolderLabel(reading, upc) ? upc : null,
  };
}

/** True when the decoder read a barcode or the model saw one. */
export function hasBarcode({ reading, upc }: Evidence): boolean {
  return upc !== null || ['barcode', 'struck_barcode'].includes(reading.printed.barcodeBox);
}

/** Returns the add-on if its issue digits match, which shows that it uses the standard layout. */
export function getTrustedAddOn({ reading, upc }: Evidence): IssueAddOn | null {
  const addOn = upc?.issueAddOn;
  return addOn && addOn.issue === toAddOnIssue(reading.issueNumber) ? addOn : null;
}
