import { getEditionText, namesLaterPrinting } from '../cover/wording';
import { type Evidence, getTrustedAddOn } from '../evidence';
import { findReprintLine } from './reprint-lines';

/** From this year on, high grades are ordinary and publishers label their later printings. */
export const FIRST_RECENT_YEAR = 1985;

/** True for a later printing of a recent comic, which is a print variant and not a reprint. */
export function isLaterPrinting(evidence: Evidence): boolean {
  const { reading, coverYear } = evidence;
  if (coverYear < FIRST_RECENT_YEAR || findReprintLine(getEditionText(reading))) return false;
  if (namesLaterPrinting(reading) || (getTrustedAddOn(evidence)?.printing ?? 1) > 1) return true;
  // A facsimile has a recent cover date too, but the series year of its original.
  const isRecentSeries = (reading.seriesYear ?? coverYear) >= FIRST_RECENT_YEAR;
  return isRecentSeries && reading.features.includes('print_variant');
}
