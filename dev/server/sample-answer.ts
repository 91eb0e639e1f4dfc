import {
  type Analysis,
  type ChatRequest,
  formatComicName,
  formatCoverDate,
  formatGrade,
  formatValueRange,
  getValueRange,
  isValuable,
} from '@spinetick/core';

export const SAMPLE_ANSWER_NOTICE = 'Sample answer: no model is connected.';

interface Topic {
  pattern: RegExp;
  buildAnswer: (comic: Analysis) => string;
}

function formatValue(comic: Analysis): string {
  return formatValueRange(getValueRange(comic), comic.currency);
}

/** The first topic whose `pattern` matches the question answers it. */
const TOPICS: Topic[] = [
  {
    pattern: /reprint|original|facsimile/i,
    buildAnswer: (comic) =>
      `Look for a barcode on the back, and for glossy white paper. Then read the small print inside: the date there should be ${formatCoverDate(comic.coverDate)}. A later one means a later printing.`,
  },
  {
    pattern: /verify|certificate/i,
    buildAnswer: (comic) =>
      `Enter the label's certificate number on the grading company's website. It should come back as ${formatComicName(comic)} in ${formatGrade(comic.grade)}.`,
  },
  {
    pattern: /graded|slab|professional/i,
    buildAnswer: (comic) =>
      isValuable(comic.details?.ifOriginal ?? getValueRange(comic), comic.currency)
        ? `Probably, if it is an original. Buyers of ${formatComicName(comic)} pay more for a copy that a grading company has checked for missing pages and restoration.`
        : `Probably not. At ${formatValue(comic)}, the fee and shipping would use up most of what grading adds.`,
  },
  {
    pattern: /grade|condition|defect/i,
    buildAnswer: (comic) =>
      `This copy is estimated at ${formatGrade(comic.grade)}, ${comic.conditionLabel}. ${comic.gradeNotes} The back and the pages could still change that.`,
  },
  {
    pattern: /\bkey\b|first appearance/i,
    buildAnswer: (comic) =>
      comic.details?.keyNote ??
      `The scan gives no reason to call ${formatComicName(comic)} a key issue.`,
  },
  {
    pattern: /newsstand|variant|edition/i,
    buildAnswer: (comic) =>
      `Scarcer editions earn a premium mostly in high grade. The estimate of ${formatValue(comic)} is for this edition in ${formatGrade(comic.grade)}.`,
  },
  {
    pattern: /\bstor(e|age|ing)|protect|\bbag/i,
    buildAnswer: (comic) =>
      `Keep ${formatComicName(comic)} in a polyester sleeve with an acid-free board, upright in a box, somewhere cool, dry and dark. Never repair it with tape.`,
  },
  {
    pattern: /value|worth|price|sell|market/i,
    buildAnswer: (comic) =>
      `The estimate is ${formatValue(comic)} in ${comic.conditionLabel} condition. I can't see live sales, so use Check marketplace for current prices. ${comic.details?.valueNotes ?? ''}`,
  },
];

function buildOverview(comic: Analysis): string {
  return `This is ${formatComicName(comic)} from ${comic.publisher}, dated ${formatCoverDate(comic.coverDate)}. I only cover comics and collecting: ask about its grade, value or storage.`;
}

export function buildSampleAnswer({ comic, text }: ChatRequest): string {
  const buildAnswer =
    TOPICS.find(({ pattern }) => pattern.test(text))?.buildAnswer ?? buildOverview;
  return `${buildAnswer(comic).trim()}\n\n${SAMPLE_ANSWER_NOTICE}`;
}
