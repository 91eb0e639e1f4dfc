import Fuse from 'fuse.js';

import { ERA_NAMES } from '../rules/era';
import { getIssueKey } from '../rules/issue-number';
import { foldText } from '../rules/text-folding';
import type { Appraisal } from '../schemas/analysis';

/** One word of a query. A comic matches it by issue key, or by containing one of `substrings`. */
export interface SearchTerm {
  issueKey: string;
  substrings: string[];
}

export const MAX_QUERY_LENGTH = 100;

const MIN_FUZZY_WORD_LENGTH = 4;
const MAX_CLOSE_WORD_COUNT = 4;
const FUSE_OPTIONS = { threshold: 0.3, ignoreLocation: true };

/** Returns the folded text that search terms are matched against. */
export function buildSearchText(comic: Appraisal): string {
  const { series, title, publisher, era, characters } = comic;
  const fields = [series, title ?? '', publisher, `${ERA_NAMES[era]} Age`, ...characters];
  return fields.map(foldText).join(' ');
}

/** Splits `query` into terms, all of which a comic must match. */
export function parseSearchQuery(query: string): SearchTerm[] {
  return query
    .replace(/^\s*the\s+(?=\S)/i, '')
    .replace(/#\s*/g, ' #')
    .split(/[\s,;]+/)
    .filter((word) => foldText(word) !== '')
    .map((word) => ({
      issueKey: getIssueKey(word),
      substrings: word.startsWith('#') ? [] : [foldText(word)],
    }));
}

/** Returns the folded words of the series, the publisher and the characters. */
export function listNameWords({ series, publisher, characters }: Appraisal): string[] {
  const words = [series, publisher, ...characters].flatMap((name) => name.split(/\s+/));
  return [...new Set(words.map(foldText))];
}

/**
 * Extends each misspelled term with the words of `vocabulary` that it resembles. A library has far fewer
 * distinct words than comics, which keeps the fuzzy search fast.
 */
export function addCloseWords(terms: SearchTerm[], vocabulary: string[]): SearchTerm[] {
  const fuse = new Fuse(vocabulary, FUSE_OPTIONS);
  return terms.map((term) => {
    const closeWords = term.substrings
      .filter((substring) => substring.length >= MIN_FUZZY_WORD_LENGTH)
      .filter((substring) => !vocabulary.some((word) => word.includes(substring)))
      .flatMap((substring) => fuse.search(substring, { limit: MAX_CLOSE_WORD_COUNT }))
      .map((result) => result.item);
    return { ...term, substrings: [...term.substrings, ...closeWords] };
  });
}
