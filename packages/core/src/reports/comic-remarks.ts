import { getIfOriginalRange, getOriginality, hasTypedValue } from '../editing/comic-value';
import { isValueOutdated } from '../editing/estimate-staleness';
import { getConfidenceLevel } from '../rules/confidence';
import { formatGrade } from '../rules/grade';
import { formatValueRange } from '../rules/value-range';
import type { Slab } from '../schemas/analysis-details';
import type { DoneComic } from '../schemas/comic';

/** True when confidence is low and the user has not yet checked the fields. */
export function isIdentityUncertain(comic: DoneComic): boolean {
  return getConfidenceLevel(comic.confidence) === 'low' && !comic.userCorrected;
}

export function describeSlab({ company, grade, certificate }: Slab): string {
  const label = `${company ?? 'Graded'} ${grade === null ? '(grade not legible)' : formatGrade(grade)}`;
  return certificate ? `${label}, certificate ${certificate}` : label;
}

/** Returns what the reader of a report must know before relying on the comic's value. */
export function getComicRemarks(comic: DoneComic): string[] {
  const remarks: string[] = [];
  const ifOriginalRange = getIfOriginalRange(comic);
  if (ifOriginalRange) {
    const range = formatValueRange(ifOriginalRange, comic.estimate.currency);
    remarks.push(`Originality unconfirmed: ${range} if original`);
  }
  if (getOriginality(comic) === 'reprint') remarks.push('Reprint');
  if (getOriginality(comic) === 'original') remarks.push('Original, according to the owner');
  if (comic.details?.slab) remarks.push(`Slab: ${describeSlab(comic.details.slab)}`);
  if (isIdentityUncertain(comic)) remarks.push('Identity uncertain');
  if (isValueOutdated(comic)) remarks.push('Value out of date');
  if (comic.editedFields.includes('grade')) remarks.push('Grade entered by the owner');
  if (hasTypedValue(comic)) remarks.push('Value entered by the owner');
  return remarks;
}
