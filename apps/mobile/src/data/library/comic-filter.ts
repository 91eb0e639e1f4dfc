import type { Era, SearchTerm, SortKey } from '@spinetick/core';

import type { SqlParameter } from '@/data/database/sql';

/** Selects comics. An empty filter selects the whole library. */
export interface ComicFilter {
  collectionId?: string;
  excludedCollectionId?: string;
  era?: Era;
  isKey?: boolean;
  needsReview?: boolean;
  /** Selects done comics that are valued in this currency. */
  currency?: string;
  publisherKey?: string;
  searchTerms?: SearchTerm[];
}

/** A filter with the name that the user knows it by, such as a collection's. */
export interface ComicScope {
  title: string;
  filter: ComicFilter;
}

/** A filter and an order. */
export interface ComicSelection {
  filter: ComicFilter;
  sortKey: SortKey;
  displayCurrency: string;
}

interface SqlClause {
  text: string;
  parameters: SqlParameter[];
}

function createClause(text: string, ...parameters: SqlParameter[]): SqlClause {
  return { text, parameters };
}

function joinClauses(clauses: SqlClause[], separator: string): SqlClause {
  return {
    text: clauses.map((clause) => clause.text).join(separator),
    parameters: clauses.flatMap((clause) => clause.parameters),
  };
}

function buildTermCondition({ issueKey, substrings }: SearchTerm): SqlClause {
  const comparisons = ['issueKey = ?', ...substrings.map(() => 'instr(searchText, ?)')];
  return createClause(`(${comparisons.join(' OR ')})`, issueKey, ...substrings);
}

/** Returns the FROM and WHERE clauses for `filter`. */
export function buildFilterClause(filter: ComicFilter): SqlClause {
  const conditions = [createClause('true')];
  if (filter.collectionId) conditions.push(createClause('collectionId = ?', filter.collectionId));
  if (filter.excludedCollectionId) {
    const text = 'id NOT IN (SELECT comicId FROM memberships WHERE collectionId = ?)';
    conditions.push(createClause(text, filter.excludedCollectionId));
  }
  if (filter.era) conditions.push(createClause('era = ?', filter.era));
  if (filter.isKey) conditions.push(createClause('isKey'));
  if (filter.needsReview) conditions.push(createClause("(needsReview OR status = 'failed')"));
  if (filter.currency) conditions.push(createClause('currency = ?', filter.currency));
  if (filter.publisherKey) conditions.push(createClause('publisherKey = ?', filter.publisherKey));
  conditions.push(...(filter.searchTerms ?? []).map(buildTermCondition));

  const tables = filter.collectionId ? 'memberships JOIN comics ON id = comicId' : 'comics';
  const { text, parameters } = joinClauses(conditions, ' AND ');
  return { text: `FROM ${tables} WHERE ${text}`, parameters };
}

/** A comic without a series year joins the latest volume that had begun by its cover year. */
export const VOLUME_YEAR = `coalesce(seriesYear, (SELECT max(seriesYear) FROM comics AS sibling
  WHERE sibling.seriesKey = comics.seriesKey AND sibling.seriesYear <= comics.coverYear))`;

const ISSUE_ORDER = `seriesKey NULLS LAST, ${VOLUME_YEAR}, issueRank, issueKey, comics.rowid`;

function buildOrderClause({ filter, sortKey, displayCurrency }: ComicSelection): SqlClause {
  switch (sortKey) {
    case 'value':
      // Amounts in different currencies are not comparable, so the display currency goes first.
      return createClause(
        `currency = ? DESC, currency, valueLow + valueHigh DESC, comics.rowid`,
        displayCurrency,
      );
    case 'grade':
      return createClause('grade DESC, comics.rowid');
    case 'issue':
      return createClause(ISSUE_ORDER);
    case 'dateAdded':
      return createClause(
        `${filter.collectionId ? 'addedAt' : 'createdAt'} DESC, comics.rowid DESC`,
      );
  }
}

/** Returns the FROM, WHERE and ORDER BY clauses for `selection`. */
export function buildSelectionClause(selection: ComicSelection): SqlClause {
  return joinClauses(
    [buildFilterClause(selection.filter), buildOrderClause(selection)],
    ' ORDER BY ',
  );
}
