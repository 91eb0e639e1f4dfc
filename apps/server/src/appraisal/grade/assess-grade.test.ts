import { type Defect, ESTIMATED_GRADE_STEPS, MAX_RAW_GRADE } from '@spinetick/core';
import { describe, expect, it } from 'vitest';

import { appraiseTestReading } from '@test-support/reading-builder';

const HEAVY_TEAR: Defect = { kind: 'tear', severity: 'heavy', zone: 'top' };
const WRITING: Defect = { kind: 'writing', severity: 'moderate', zone: 'centre' };
const LABEL = { company: 'CGC', grade: 9.8, certificate: '1234567001' };
const RAW_GRADES = ESTIMATED_GRADE_STEPS.filter((grade) => grade <= MAX_RAW_GRADE);

describe('a raw comic', () => {
  it.each([
    [0, 0.5],
    [7.3, 7],
    [9.5, 9.4],
    [9.8, 9.4],
  ])('read as %d is graded %d', (grade, expected) => {
    expect(appraiseTestReading({ grade }).grade).toBe(expected);
  });

  it('is capped by its worst defect', () => {
    expect(appraiseTestReading({ grade: 9, defects: [WRITING, HEAVY_TEAR] })).toMatchObject({
      grade: 3,
      conditionLabel: 'Good',
      failedChecks: ['Grade lowered to 3.0 for the heavy tear'],
    });
  });

  it('loses value with a capped grade', () => {
    const capped = appraiseTestReading({ grade: 7, defects: [HEAVY_TEAR] });
    expect(capped.valueHigh).toBeLessThan(appraiseTestReading({ grade: 7 }).valueHigh / 2);
  });

  it('is not capped by a creator’s autograph', () => {
    const appraisal = appraiseTestReading({
      grade: 9.2,
      defects: [WRITING],
      gradeNotes: 'No wear, and signed by the artist.',
    });
    expect(appraisal).toMatchObject({ grade: 9.2, details: { defects: [] } });
  });

  it.each(['A previous owner’s signature.', 'Pen marks, not an autograph.'])(
    'is capped by writing described as "%s"',
    (gradeNotes) => {
      expect(appraiseTestReading({ grade: 9.2, defects: [WRITING], gradeNotes }).grade).toBe(8);
    },
  );

  it('ignores a label that the model reports without a slab', () => {
    expect(appraiseTestReading({ holder: 'bag', slab: LABEL })).toMatchObject({
      grade: 5,
      details: { slab: null },
    });
  });
});

describe('a slab', () => {
  it('takes the grade of its label, whatever the defects', () => {
    expect(
      appraiseTestReading({ holder: 'slab', slab: LABEL, defects: [HEAVY_TEAR] }),
    ).toMatchObject({
      grade: 9.8,
      details: { gradeLow: 9.8, gradeHigh: 9.8, slab: LABEL },
    });
  });

  it('loses value when its label is below the model’s grade', () => {
    const matching = appraiseTestReading({ holder: 'slab', slab: LABEL, grade: 9.8 });
    const lower = appraiseTestReading({ holder: 'slab', slab: { ...LABEL, grade: 6 }, grade: 9.8 });
    expect(lower.valueHigh).toBeLessThan(matching.valueHigh);
  });

  it.each([null, 98])('with the label grade %s is graded as a raw comic', (grade) => {
    expect(
      appraiseTestReading({ holder: 'slab', slab: { ...LABEL, grade }, grade: 9.8 }),
    ).toMatchObject({
      grade: 9.4,
      details: { slab: { grade: null } },
    });
  });
});

describe('the likely range', () => {
  it.each(RAW_GRADES)('contains the grade %d', (grade) => {
    const { gradeLow, gradeHigh } = appraiseTestReading({ grade }).details;
    expect(gradeLow).toBeLessThanOrEqual(grade);
    expect(gradeHigh).toBeGreaterThan(grade);
  });

  it.each(RAW_GRADES)('around %d is wider for a poor photo', (grade) => {
    const clear = appraiseTestReading({ grade }).details;
    const blurred = appraiseTestReading({ grade, photoProblems: ['blur'] }).details;
    expect(blurred.gradeHigh - blurred.gradeLow).toBeGreaterThan(clear.gradeHigh - clear.gradeLow);
  });

  it('extends above a cap', () => {
    expect(appraiseTestReading({ defects: [HEAVY_TEAR] }).details.gradeHigh).toBeGreaterThan(3);
  });
});

describe('a corrected grade', () => {
  it('is not capped', () => {
    expect(
      appraiseTestReading({ defects: [HEAVY_TEAR] }, { correction: { grade: 9.5 } }).grade,
    ).toBe(9.5);
  });

  it('moves the value', () => {
    const corrected = appraiseTestReading({}, { correction: { grade: 7 } });
    expect(corrected.valueHigh).toBeGreaterThan(appraiseTestReading().valueHigh);
  });
});
