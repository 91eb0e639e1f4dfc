import { ESTIMATED_GRADE_STEPS, MIN_GRADE } from '@spinetick/core';

export interface GradeRange {
  gradeLow: number;
  gradeHigh: number;
}

/** No photo can suggest a grade above this. */
const MAX_LIKELY_GRADE = 9.8;

/** Margins are in grade steps. The model overgrades worn comics and undergrades the best. */
function getMargins(grade: number): { below: number; above: number } {
  if (grade >= 9.2) return { below: 2, above: 3 };
  if (grade >= 7.5) return { below: 1, above: 4 };
  if (grade >= 5) return { below: 2, above: 3 };
  if (grade >= 3) return { below: 4, above: 1 };
  return { below: 3, above: 2 };
}

/** `grade` must be one of `ESTIMATED_GRADE_STEPS`. A poor photo adds a step on each side. */
export function getLikelyRange(
  grade: number,
  { isPoorPhoto }: { isPoorPhoto: boolean },
): GradeRange {
  const steps = ESTIMATED_GRADE_STEPS.filter((step) => step <= MAX_LIKELY_GRADE);
  const index = steps.indexOf(grade);
  const { below, above } = getMargins(grade);
  const extraSteps = isPoorPhoto ? 1 : 0;
  return {
    gradeLow: steps[index - below - extraSteps] ?? MIN_GRADE,
    gradeHigh: steps[index + above + extraSteps] ?? MAX_LIKELY_GRADE,
  };
}
