import Papa from 'papaparse';

import { hasTypedValue } from '../editing/comic-value';
import { getCoverMonth, getCoverYear } from '../rules/cover-date';
import { ERA_NAMES } from '../rules/era';
import { FEATURE_NAMES } from '../rules/features';
import { roundAmount } from '../rules/money';
import { getMidpoint, getValueRange } from '../rules/value-range';
import type { DoneComic } from '../schemas/comic';
import { getComicRemarks } from './comic-remarks';
import { SHORT_DISCLAIMER } from './disclosures';

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A plain negative integer, as in issue -1, is safe. */
const FORMULA_PATTERN = /^(?!-\d+$)\s*[=+\-@\t\r]/;

// Year and month are separate columns, because spreadsheets turn "1964-01" into a full date.
const COLUMNS: Record<string, (comic: DoneComic) => string | number | null> = {
  Series: (comic) => comic.series,
  Issue: (comic) => comic.issueNumber,
  Story: (comic) => comic.title,
  Publisher: (comic) => comic.publisher,
  'Cover year': (comic) => getCoverYear(comic.coverDate),
  'Cover month': (comic) => getCoverMonth(comic.coverDate),
  Era: (comic) => ERA_NAMES[comic.era],
  Variant: (comic) => comic.variant,
  Features: (comic) => comic.features.map((feature) => FEATURE_NAMES[feature]).join(', '),
  Characters: (comic) => comic.characters.join(', '),
  Grade: (comic) => comic.grade,
  Condition: (comic) => comic.conditionLabel,
  'Value low': (comic) => comic.valueLow,
  'Value high': (comic) => comic.valueHigh,
  'Value midpoint': (comic) => roundAmount(getMidpoint(getValueRange(comic)), comic.currency),
  Currency: (comic) => comic.currency,
  Remarks: (comic) => getComicRemarks(comic).join('. '),
  Basis: (comic) => (hasTypedValue(comic) ? 'Owner’s figure, not an appraisal' : SHORT_DISCLAIMER),
};

export function buildCsvReport(comics: DoneComic[]): string {
  const rows = comics.map((comic) => Object.values(COLUMNS).map((getCell) => getCell(comic)));
  const csv = Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
