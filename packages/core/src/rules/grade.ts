/** Every grade that a comic can hold, ascending. */
export const GRADE_STEPS: readonly number[] = [
  0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.2, 9.4, 9.5, 9.6, 9.8,
  9.9, 10,
];

/** The trade has no 9.5: edits and imports may hold it, estimates never do. */
export const ESTIMATED_GRADE_STEPS: readonly number[] = GRADE_STEPS.filter((step) => step !== 9.5);

export const MIN_GRADE = 0.5;
export const MAX_GRADE = 10;

/** The highest grade that one photo of an unslabbed comic can support. */
export const MAX_RAW_GRADE = 9.4;

const CONDITIONS = [
  { label: 'Poor', minGrade: 0.5 },
  { label: 'Fair', minGrade: 1 },
  { label: 'Good', minGrade: 2 },
  { label: 'Very Good', minGrade: 3.5 },
  { label: 'Fine', minGrade: 5.5 },
  { label: 'Very Fine', minGrade: 7.5 },
  { label: 'Very Fine/Near Mint', minGrade: 9 },
  { label: 'Near Mint', minGrade: 9.2 },
  { label: 'Near Mint/Mint', minGrade: 9.8 },
  { label: 'Mint', minGrade: 9.9 },
] as const;

export type ConditionLabel = (typeof CONDITIONS)[number]['label'];

export const CONDITION_LABELS: ConditionLabel[] = CONDITIONS.map(({ label }) => label);

// prettier-ignore
const GRADE_ABBREVIATIONS: Record<number, string> = {
  0.5: 'PR', 1: 'FR', 1.5: 'FR/GD', 2: 'GD', 2.5: 'GD+', 3: 'GD/VG', 3.5: 'VG−', 4: 'VG',
  4.5: 'VG+', 5: 'VG/FN', 5.5: 'FN−', 6: 'FN', 6.5: 'FN+', 7: 'FN/VF', 7.5: 'VF−', 8: 'VF',
  8.5: 'VF+', 9: 'VF/NM', 9.2: 'NM−', 9.4: 'NM', 9.6: 'NM+', 9.8: 'NM/M', 9.9: 'M', 10: 'Gem Mint',
};

/** Rounds `grade` down to an entry of `steps`; a value below every step becomes `MIN_GRADE`. */
export function roundDownGrade(
  grade: number,
  steps: readonly number[] = ESTIMATED_GRADE_STEPS,
): number {
  return steps.filter((step) => step <= grade).at(-1) ?? MIN_GRADE;
}

export function getConditionLabel(grade: number): ConditionLabel {
  return CONDITIONS.filter(({ minGrade }) => minGrade <= grade).at(-1)?.label ?? 'Poor';
}

/** Returns the trade's abbreviation for `grade`, such as "VG+" for 4.5. */
export function getGradeAbbreviation(grade: number): string {
  return GRADE_ABBREVIATIONS[roundDownGrade(grade)] ?? '';
}

export function formatGrade(grade: number): string {
  return grade === MAX_GRADE ? '10' : grade.toFixed(1);
}
