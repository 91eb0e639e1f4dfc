import {
  buildSearchText,
  type Comic,
  type DoneComic,
  getCoverYear,
  getIfOriginalRange,
  getIssueKey,
  getIssueRank,
  getMidpoint,
  getOriginality,
  getPublisherKey,
  getSeriesKey,
  getValueRange,
  hasTypedValue,
  isIdentityUncertain,
  isKeyFeature,
  isValueOutdated,
  listNameWords,
  toMajorUnits,
  toMinorUnits,
  type UnfinishedComic,
} from '@spinetick/core';

import type { Table } from '@/data/database/bulk-insert';

const BASE_COLUMNS = [
  'id',
  'createdAt',
  'updatedAt',
  'photoPath',
  'status',
  'errorMessage',
] as const;

// prettier-ignore
const APPRAISAL_COLUMNS = [
  'series', 'issueNumber', 'publisher', 'era', 'grade', 'valueLow', 'valueHigh', 'currency',
] as const;

// prettier-ignore
const DERIVED_COLUMNS = [
  'isKey', 'isUnconfirmed', 'needsReview', 'originalGain', 'coverYear', 'seriesKey', 'seriesYear',
  'issueKey', 'issueRank', 'publisherKey', 'nameWords', 'searchText',
] as const;

/** The columns that hold a field of `Comic`. Its other fields are in `comicDocuments`. */
const FIELD_COLUMNS: string[] = [...BASE_COLUMNS, ...APPRAISAL_COLUMNS];

export const COMICS_TABLE: Table = {
  name: 'comics',
  columns: [...FIELD_COLUMNS, ...DERIVED_COLUMNS],
};
export const COMIC_DOCUMENTS_TABLE: Table = { name: 'comicDocuments', columns: ['id', 'document'] };

/** The select list of a `ComicRow`, for any query over `comics`. */
export const COMIC_ROW_SELECTION = `${FIELD_COLUMNS.join()},
  (SELECT document FROM comicDocuments WHERE comicDocuments.id = comics.id) AS document`;

export type ComicRow =
  | Pick<UnfinishedComic, (typeof BASE_COLUMNS)[number]>
  | (Pick<DoneComic, (typeof BASE_COLUMNS | typeof APPRAISAL_COLUMNS)[number]> & {
      document: string;
    });

/** Returns the minor units that the midpoint would gain if the comic were confirmed original. */
function getOriginalGain(comic: DoneComic): number {
  const ifOriginalRange = getIfOriginalRange(comic);
  if (!ifOriginalRange || hasTypedValue(comic)) return 0;
  const gain = getMidpoint(ifOriginalRange) - getMidpoint(getValueRange(comic));
  return toMinorUnits(gain, comic.currency);
}

function deriveColumns(comic: DoneComic): Record<(typeof DERIVED_COLUMNS)[number], unknown> {
  const isUnconfirmed = getOriginality(comic) === 'unconfirmed';
  return {
    isKey: comic.features.some(isKeyFeature),
    isUnconfirmed,
    needsReview: isUnconfirmed || isIdentityUncertain(comic) || isValueOutdated(comic),
    originalGain: getOriginalGain(comic),
    coverYear: getCoverYear(comic.coverDate),
    seriesKey: getSeriesKey(comic.series),
    seriesYear: comic.details?.seriesYear,
    issueKey: getIssueKey(comic.issueNumber),
    issueRank: getIssueRank(comic.issueNumber),
    publisherKey: getPublisherKey(comic.publisher),
    nameWords: listNameWords(comic).join(' '),
    searchText: buildSearchText(comic),
  };
}

/** Returns one object with the columns of both `comics` and `comicDocuments`. */
export function serializeComic(comic: Comic): object {
  const documentEntries = Object.entries(comic).filter(([field]) => !FIELD_COLUMNS.includes(field));
  const columnEntries = Object.entries(comic).filter(([field]) => FIELD_COLUMNS.includes(field));
  const row = {
    ...Object.fromEntries(columnEntries),
    document: Object.fromEntries(documentEntries),
  };
  if (comic.status !== 'done') return row;
  return {
    ...row,
    ...deriveColumns(comic),
    valueLow: toMinorUnits(comic.valueLow, comic.currency),
    valueHigh: toMinorUnits(comic.valueHigh, comic.currency),
  };
}

/** Converts the stored amounts of `row` from minor units to major units. */
export function deserializeAmounts<
  Row extends Pick<DoneComic, 'valueLow' | 'valueHigh' | 'currency'>,
>(row: Row): Row {
  return {
    ...row,
    valueLow: toMajorUnits(row.valueLow, row.currency),
    valueHigh: toMajorUnits(row.valueHigh, row.currency),
  };
}

export function deserializeComic(row: ComicRow): Comic {
  if (row.status !== 'done') {
    const { id, createdAt, updatedAt, photoPath, status, errorMessage } = row;
    return { id, createdAt, updatedAt, photoPath, status, errorMessage, userCorrected: false };
  }
  const { document, ...columns } = row;
  return { ...deserializeAmounts(columns), ...JSON.parse(document) };
}
