import type { CoverReading } from '../reading';

export const LATER_PRINTING_WORDING =
  /\b(second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|later|2nd|3rd|\d+th)[ -]print/i;

const LARGE_FORMAT_WORDING =
  /\b(treasury|magazine|tabloid|collectors?'?s? edition|graphic novel|giant)\b/i;

/** Returns the printed edition wording together with the model's name for the variant. */
export function getEditionText(reading: CoverReading): string {
  return `${reading.printed.editionWording ?? ''}\n${reading.variant ?? ''}`;
}

export function namesLaterPrinting(reading: CoverReading): boolean {
  return LATER_PRINTING_WORDING.test(getEditionText(reading));
}

/** Treasuries, magazines and giants cost more than the ordinary comics of their year. */
export function isLargeFormat(reading: CoverReading): boolean {
  return LARGE_FORMAT_WORDING.test(`${reading.series}\n${getEditionText(reading)}`);
}
