import { buildAnalysis, buildComic, createTimestamp } from '@test-support/library-builder';
import { expect, test } from 'vitest';

import { getValueRange } from '../rules/value-range';
import { applyEdits, applyOriginalityAnswer } from './comic-edits';
import { getOriginality } from './comic-value';
import { isValueOutdated } from './estimate-staleness';
import { applyReestimate, getCorrection } from './reestimate';

const REPRINT = buildComic({ valueLow: 3, valueHigh: 15, details: { originality: 'reprint' } });

function reestimateComic(comic, overrides = {}) {
  return applyReestimate(comic, buildAnalysis(overrides), createTimestamp());
}

test('the correction holds the series, the issue and the typed identity fields', () => {
  const comic = applyEdits(buildComic(), { variant: 'Foil', grade: 7, valueLow: 1 });
  expect(getCorrection(comic)).toEqual({
    series: 'Harbor Patrol',
    issueNumber: '12',
    variant: 'Foil',
  });
});

test('a typed field is never overwritten', () => {
  const edits = { series: 'Dock Watch', characters: ['Mo'], grade: 7, valueLow: 7, valueHigh: 9 };
  const comic = reestimateComic(applyEdits(buildComic(), edits), {
    title: 'New story',
    currency: 'EUR',
  });
  expect(comic).toMatchObject({ ...edits, currency: 'USD', title: 'New story' });
});

test('the value of a corrected comic is no longer outdated', () => {
  const comic = reestimateComic(applyEdits(buildComic(), { issueNumber: '13' }), {
    issueNumber: '13',
  });
  expect(isValueOutdated(comic)).toBe(false);
});

test('an unchecked identity gains no confidence', () => {
  expect(reestimateComic(buildComic({ confidence: 0.4 })).confidence).toBe(0.4);
});

test('an overruled reprint gets the original’s value', () => {
  const comic = reestimateComic(applyOriginalityAnswer(REPRINT, 'original'));
  expect(getValueRange(comic)).toEqual({ low: 100, high: 300 });
});

test('clearing the answer afterwards returns to a reprint’s value', () => {
  const comic = reestimateComic(applyOriginalityAnswer(REPRINT, 'original'));
  expect(getValueRange(applyOriginalityAnswer(comic, null))).toEqual({ low: 3, high: 15 });
});

test('a corrected date does not turn a reprint into an original', () => {
  const comic = reestimateComic(applyEdits(REPRINT, { coverDate: '2019' }));
  expect(getOriginality(comic)).toBe('unconfirmed');
});

test('a doubt ends when the comic turns out to be another issue', () => {
  const comic = reestimateComic(applyEdits(REPRINT, { issueNumber: '99' }), { issueNumber: '99' });
  expect(getOriginality(comic)).toBe('no_reprint_signs');
});
