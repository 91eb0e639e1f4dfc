import { foldText } from '@spinetick/core';

/** Publishers' lines that reproduce an older comic under its original cover. */
const REPRINT_LINES = [
  'Facsimile',
  'Famous First Edition',
  'Marvel Milestone',
  'True Believers',
  'Dollar Comics',
  'Millennium Edition',
];

export function findReprintLine(text: string): string | null {
  const foldedText = foldText(text);
  return REPRINT_LINES.find((name) => foldedText.includes(foldText(name))) ?? null;
}
