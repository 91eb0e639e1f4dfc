import {
  applyReestimate,
  type DoneComic,
  getCorrection,
  hasTypedValue,
  UserFacingError,
} from '@spinetick/core';

import { requestAnalysis } from '@/data/backend/request-analysis';
import { settings$ } from '@/data/stores/settings';

import { updateDoneComic } from './comic-repository';

/** Requests a new estimate for the comic as the user corrected it. It counts no scan. */
export async function reestimateComic(comic: DoneComic): Promise<void> {
  const response = await requestAnalysis(comic.photoPath, {
    currency: hasTypedValue(comic) ? comic.currency : settings$.currency.peek(),
    correction: getCorrection(comic),
  });
  if ('notComic' in response) {
    throw new UserFacingError('No comic cover was found in the photo this time. Nothing changed.');
  }

  await updateDoneComic(comic.id, (storedComic) => {
    const wasReplacedByImport = storedComic.photoPath !== comic.photoPath;
    if (wasReplacedByImport) return storedComic;
    return applyReestimate(storedComic, response, new Date().toISOString());
  });
}
