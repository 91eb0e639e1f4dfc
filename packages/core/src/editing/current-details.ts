import { getIfOriginalRange, getOriginality } from './comic-value';
import { hasIdentityChanged } from './estimate-staleness';
import type { AnalysisDetails } from '../schemas/analysis-details';
import type { DoneComic } from '../schemas/comic';

/** Returns `details` without the parts that the user's corrections have made untrue. */
export function getCurrentDetails(comic: DoneComic): AnalysisDetails | null {
  if (!comic.details) return null;
  const originality = getOriginality(comic);
  const details: AnalysisDetails = {
    ...comic.details,
    originality: originality === 'original' ? 'no_reprint_signs' : originality,
    ifOriginal: getIfOriginalRange(comic),
  };
  if (hasIdentityChanged(comic)) return { ...details, keyNote: null, valueNotes: '', checks: [] };
  if (comic.originalityAnswer === 'reprint') return { ...details, keyNote: null, valueNotes: '' };
  return details;
}
