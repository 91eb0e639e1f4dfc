import { getCoverYear } from '../rules/cover-date';
import { getPublisherKey, getSeriesKey } from '../rules/identity';
import { getIssueKey } from '../rules/issue-number';
import { foldText } from '../rules/text-folding';
import type { Appraisal } from '../schemas/analysis';
import type { DoneComic } from '../schemas/comic';
import { isSameFieldValue } from './comic-edits';
import { getAnsweredRange, hasTypedValue } from './comic-value';

function getIdentityKey(appraisal: Appraisal): string {
  return [
    getSeriesKey(appraisal.series),
    getIssueKey(appraisal.issueNumber),
    getPublisherKey(appraisal.publisher),
    getCoverYear(appraisal.coverDate),
    foldText(appraisal.variant ?? ''),
  ].join('|');
}

/** True when the user changed the identity, beyond its spelling, since the estimate was made. */
export function hasIdentityChanged(comic: DoneComic): boolean {
  return getIdentityKey(comic) !== getIdentityKey(comic.estimate);
}

/** True when the value comes from an estimate that no longer describes the comic. */
export function isValueOutdated(comic: DoneComic): boolean {
  if (hasTypedValue(comic)) return false;
  const haveFeaturesChanged =
    comic.editedFields.includes('features') &&
    !isSameFieldValue(comic.features, comic.estimate.features);
  return hasIdentityChanged(comic) || haveFeaturesChanged || getAnsweredRange(comic) === null;
}
