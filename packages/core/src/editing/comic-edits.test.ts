import { buildComic, buildUnconfirmedComic } from '@test-support/library-builder';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { GRADE_STEPS } from '../rules/grade';
import { getValueRange } from '../rules/value-range';
import {
  applyAlternative,
  applyEdits,
  applyOriginalityAnswer,
  clearTypedValue,
} from './comic-edits';
import { getIfOriginalRange, getValueByGrade } from './comic-value';
import { isValueOutdated } from './estimate-staleness';

describe('editing', () => {
  test('era and label follow the date and the grade', () => {
    const comic = applyEdits(buildComic(), { coverDate: '1975', grade: 9.4 });
    expect(comic).toMatchObject({
      era: 'bronze',
      conditionLabel: 'Near Mint',
      userCorrected: true,
    });
  });

  test('a higher grade raises the value', () => {
    expect(applyEdits(buildComic(), { grade: 8 }).valueLow).toBeGreaterThan(100);
  });

  test('the value does not drift over any sequence of grades', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...GRADE_STEPS)), (grades) => {
        const comic = [...grades, 5].reduce(
          (current, grade) => applyEdits(current, { grade }),
          buildComic(),
        );
        expect(getValueRange(comic)).toEqual({ low: 100, high: 300 });
      }),
    );
  });

  test('a typed value stays when the grade changes', () => {
    const comic = applyEdits(applyEdits(buildComic(), { valueLow: 7, valueHigh: 9 }), { grade: 9 });
    expect(getValueRange(comic)).toEqual({ low: 7, high: 9 });
  });

  test('a reversed value is swapped', () => {
    expect(getValueRange(applyEdits(buildComic(), { valueLow: 900 }))).toEqual({
      low: 300,
      high: 900,
    });
  });

  test('clearing a typed value restores the estimate', () => {
    const comic = clearTypedValue(applyEdits(buildComic(), { valueLow: 7 }));
    expect(getValueRange(comic)).toEqual({ low: 100, high: 300 });
  });

  test('the curve has seven grades and passes through the comic’s value', () => {
    fc.assert(
      fc.property(fc.constantFrom(...GRADE_STEPS), (grade) => {
        const comic = applyEdits(buildComic(), { grade });
        const curve = getValueByGrade(comic);
        expect(curve).toHaveLength(7);
        expect(curve).toContainEqual({ grade, midpoint: (comic.valueLow + comic.valueHigh) / 2 });
      }),
    );
  });
});

describe('an outdated value', () => {
  test('follows a new identity', () => {
    expect(isValueOutdated(applyEdits(buildComic(), { issueNumber: '13' }))).toBe(true);
  });

  test('follows the choice of a runner-up', () => {
    const alternative = { series: 'Harbor Patrol', issueNumber: '21', year: 1965 };
    expect(isValueOutdated(applyAlternative(buildComic(), alternative))).toBe(true);
  });

  test('does not follow a new spelling', () => {
    const comic = applyEdits(buildComic(), {
      series: 'The Harbor-Patrol',
      publisher: 'Lighthouse',
    });
    expect(isValueOutdated(comic)).toBe(false);
  });
});

describe('the originality answer', () => {
  test('"reprint" never raises a value', () => {
    const comic = applyOriginalityAnswer(buildComic({ valueLow: 1, valueHigh: 2 }), 'reprint');
    expect(getValueRange(comic)).toEqual({ low: 1, high: 2 });
  });

  test('"reprint" removes the key flag from typed features', () => {
    const comic = applyEdits(buildComic({ features: ['key_issue'] }), {
      features: ['key_issue', 'direct'],
    });
    expect(applyOriginalityAnswer(comic, 'reprint').features).toEqual(['direct']);
  });

  test('"original" gives an unconfirmed comic the original’s value', () => {
    const comic = applyOriginalityAnswer(buildUnconfirmedComic(), 'original');
    expect(getValueRange(comic)).toEqual({ low: 2000, high: 6000 });
  });

  test('"reprint" overrules a comic without reprint signs', () => {
    const comic = applyOriginalityAnswer(
      buildComic({ features: ['key_issue', 'direct'] }),
      'reprint',
    );
    expect(comic).toMatchObject({ valueLow: 3, valueHigh: 15, features: ['direct'] });
  });

  test('"original" on a comic read as a reprint asks for a re-estimate', () => {
    const reprint = buildComic({ details: { originality: 'reprint' } });
    expect(isValueOutdated(applyOriginalityAnswer(reprint, 'original'))).toBe(true);
  });

  test('can be changed any number of times and then cleared', () => {
    const comic = buildUnconfirmedComic();
    fc.assert(
      fc.property(fc.array(fc.constantFrom('original', 'reprint')), (answers) => {
        expect(
          [...answers, null].reduce(
            (current, answer) => applyOriginalityAnswer(current, answer),
            comic,
          ),
        ).toEqual(comic);
      }),
    );
  });

  test('the original’s range follows a new grade while it is open', () => {
    const comic = applyEdits(buildUnconfirmedComic(), { grade: 4 });
    expect(getIfOriginalRange(comic).high).toBeLessThan(6000);
  });
});
