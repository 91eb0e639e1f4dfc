import { buildComic, buildUnconfirmedComic } from '@test-support/library-builder';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { buildCsvReport } from './csv-report';

function getReportRow(comic) {
  return Papa.parse(buildCsvReport([comic]), { header: true, delimiter: ',' }).data[0];
}

test('the file starts with a byte order mark', () => {
  expect(buildCsvReport([])).toMatch(/^\uFEFFSeries,/);
});

test.each(['=1+1', '+SUM(A1)', '-2+3', '@cmd', ' =1\n+1'])('the title %j stays text', (title) => {
  expect(getReportRow(buildComic({ title })).Story).toBe(`'${title}`);
});

test('issue -1 is written as it is', () => {
  expect(getReportRow(buildComic({ issueNumber: '-1' })).Issue).toBe('-1');
});

test('accents, quotes and commas in a series survive', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('ñ', 'a', '"', ',', ';', ' ', '\n') }),
      (text) => {
        expect(getReportRow(buildComic({ series: `É${text}` })).Series).toBe(`É${text}`);
      },
    ),
  );
});

test('an unconfirmed comic is marked', () => {
  expect(getReportRow(buildUnconfirmedComic()).Remarks).toBe(
    'Originality unconfirmed: $2,000 – $6,000 if original',
  );
});
