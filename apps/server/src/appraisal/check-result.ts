import type { Check } from '@spinetick/core';

/** How strongly a failed check argues against the identification. */
export type Severity = 'none' | 'minor' | 'moderate' | 'major';

export interface CheckResult extends Check {
  severity: Severity;
  /** A message for the model, set when the failure invalidates the reading's value. */
  finding?: string;
}

/** One `moderate` failure rules out high confidence, and one `major` failure forces low. */
const CONFIDENCE_FACTORS: Record<Severity, number> = {
  none: 1,
  minor: 0.92,
  moderate: 0.75,
  major: 0.45,
};

export function passCheck(text: string): CheckResult {
  return { passed: true, text, severity: 'none' };
}

export function failCheck(severity: Severity, text: string): CheckResult {
  return { passed: false, text, severity };
}

/** `finding` goes into a prompt, so it must not quote text from the cover or the reading. */
export function failValueCheck(text: string, finding: string): CheckResult {
  return { ...failCheck('major', text), finding };
}

export function adjustConfidence(confidence: number, checks: CheckResult[]): number {
  const factor = checks.reduce((product, check) => product * CONFIDENCE_FACTORS[check.severity], 1);
  return factor === 1 ? confidence : Math.floor(confidence * factor * 100) / 100;
}
