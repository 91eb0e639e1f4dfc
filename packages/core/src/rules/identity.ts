import { getIssueKey } from './issue-number';
import { foldText } from './text-folding';

export interface IssueIdentity {
  series: string;
  issueNumber: string;
}

const LEADING_ARTICLE = /^\s*the\s+/i;
const COMPANY_WORDS =
  /\b(comics?|group|publications?|publishing|entertainment|studios?|inc|ltd|llc)\b/gi;

/** Returns a key that is equal for "The X-Men" and "x men". */
export function getSeriesKey(series: string): string {
  return foldText(series.replace(LEADING_ARTICLE, ''));
}

/** Returns a key that is equal for "Marvel", "marvel comics" and "Marvel Comics Group". */
export function getPublisherKey(publisher: string): string {
  return foldText(publisher.replace(COMPANY_WORDS, '')) || foldText(publisher);
}

export function formatComicName(comic: IssueIdentity): string {
  return `${comic.series} #${comic.issueNumber}`;
}

export function isSameIssue(first: IssueIdentity, second: IssueIdentity): boolean {
  return (
    getSeriesKey(first.series) === getSeriesKey(second.series) &&
    getIssueKey(first.issueNumber) === getIssueKey(second.issueNumber)
  );
}
