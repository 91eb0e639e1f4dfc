import { foldText, getConfidenceLevel, getSeriesKey } from '@spinetick/core';

import type { Label } from './datasets';
import { formatCount, formatShare, type Metric, sumValues } from './metric';
import type { CoverOutcome } from './run-cases';

// The targets are stated here and not imported, so that changing a rule cannot move its target.
const VALUABLE_USD = 400;
const FIRST_RECENT_YEAR = 1985;
const MIN_BARCODE_PHOTO_EDGE = 1200;
const UPC_LENGTH = 12;

type Identity = { series: string; issueNumber: string } | null;

/** "Human Torch Comics" and "The Human Torch" are spellings of one series. */
function getSpellingKey(series: string): string {
  return getSeriesKey(series.replace(/ comics$/i, ''));
}

export function matchesLabel(identity: Identity, label: Label): boolean {
  if (identity === null || label.series === null) return false;
  return (
    getSpellingKey(identity.series) === getSpellingKey(label.series) &&
    foldText(identity.issueNumber) === foldText(label.issueNumber ?? '')
  );
}

function isValuedHighly(answer: { valueHigh: number } | null): boolean {
  return answer !== null && answer.valueHigh >= VALUABLE_USD;
}

function isConfident(answer: { confidence: number } | null): boolean {
  return answer !== null && getConfidenceLevel(answer.confidence) === 'high';
}

function isOldReprint({ label }: CoverOutcome): boolean {
  return label.looksLikeDigitalOrReprint && label.year !== null && label.year < FIRST_RECENT_YEAR;
}

export function measureIdentity(outcomes: CoverOutcome[]): Metric {
  const covers = outcomes.filter(({ label }) => label.series !== null);
  const bareCount = covers.filter(({ reading, label }) => matchesLabel(reading, label)).length;
  const count = covers.filter(({ analysis, label }) => matchesLabel(analysis, label)).length;
  return {
    name: 'Series and issue right',
    bare: formatCount(bareCount, covers.length),
    checked: formatCount(count, covers.length),
    target: 'no fewer',
    isMet: count >= bareCount,
  };
}

export function measureRefusals(outcomes: CoverOutcome[]): Metric {
  const nonCovers = outcomes.filter(({ label, error }) => label.series === null && !error);
  const bareCount = nonCovers.filter(({ reading }) => reading === null).length;
  const count = nonCovers.filter(({ analysis }) => analysis === null).length;
  return {
    name: 'Photos of no front cover refused',
    bare: formatCount(bareCount, nonCovers.length),
    checked: formatCount(count, nonCovers.length),
    target: 'no fewer',
    isMet: count >= bareCount,
  };
}

export function measureOvervaluedReprints(outcomes: CoverOutcome[]): Metric {
  const reprints = outcomes.filter(isOldReprint);
  const bareCount = reprints.filter(({ reading }) => isValuedHighly(reading)).length;
  const count = reprints.filter(({ analysis }) => isValuedHighly(analysis)).length;
  return {
    name: 'Reprinted art from before 1985 valued at $400 or more',
    bare: formatCount(bareCount, reprints.length),
    checked: formatCount(count, reprints.length),
    target: 'none',
    isMet: count === 0,
  };
}

export function measureDoubtedOriginals(outcomes: CoverOutcome[]): Metric {
  const others = outcomes
    .filter((outcome) => !isOldReprint(outcome))
    .filter(({ reading }) => reading?.holder !== 'slab' && isValuedHighly(reading));
  const bareCount = others.filter(({ reading }) => reading?.isReprint).length;
  const count = others.filter(
    ({ analysis }) => analysis?.details.originality !== 'no_reprint_signs',
  ).length;
  return {
    name: 'Other unslabbed books of $400 or more doubted',
    bare: formatCount(bareCount, others.length),
    checked: formatCount(count, others.length),
    target: 'at most 2',
    isMet: count <= 2,
  };
}

export function measureLostConfidence(outcomes: CoverOutcome[]): Metric {
  const confident = outcomes.filter(
    ({ reading, label }) => matchesLabel(reading, label) && isConfident(reading),
  );
  const count = confident.filter(({ analysis }) => !isConfident(analysis)).length;
  return {
    name: 'Right, confident answers pushed below high confidence',
    bare: '',
    checked: formatShare(count, confident.length),
    target: 'at most 5%',
    isMet: count <= confident.length * 0.05,
  };
}

export function measureGradeRanges(outcomes: CoverOutcome[]): Metric[] {
  const ranges = outcomes.flatMap(({ analysis, label }) =>
    analysis && label.grade !== null ? { ...analysis.details, trueGrade: label.grade } : [],
  );
  const count = ranges.filter(
    ({ gradeLow, gradeHigh, trueGrade }) => trueGrade >= gradeLow && trueGrade <= gradeHigh,
  ).length;
  const totalWidth = sumValues(ranges.map(({ gradeLow, gradeHigh }) => gradeHigh - gradeLow));
  const meanWidth = totalWidth / Math.max(ranges.length, 1);
  return [
    {
      name: 'True grade inside the likely range',
      bare: '',
      checked: formatShare(count, outcomes.length),
      target: 'at least 80%',
      isMet: count >= outcomes.length * 0.8,
    },
    {
      name: 'Mean width of the likely range',
      bare: '',
      checked: meanWidth.toFixed(2),
      target: 'at most 2.5',
      isMet: meanWidth <= 2.5,
    },
  ];
}

export function measureBarcodes(outcomes: CoverOutcome[]): Metric[] {
  const reads = outcomes.flatMap(({ label, analysis }) => {
    if (label.barcode === null) return [];
    const isLarge = Math.max(label.width, label.height) >= MIN_BARCODE_PHOTO_EDGE;
    return { expected: label.barcode, actual: analysis?.details.barcode ?? '', isLarge };
  });
  const largeReads = reads.filter(
    ({ expected, isLarge }) => isLarge && expected.length > UPC_LENGTH,
  );
  const completeCount = largeReads.filter(({ expected, actual }) => actual === expected).length;
  const decodedReads = reads.filter(({ actual }) => actual !== '');
  const wrongCount = decodedReads.filter(
    ({ expected, actual }) => !expected.startsWith(actual),
  ).length;
  return [
    {
      name: 'Barcodes read with add-on, at 1,200 px or more',
      bare: '',
      checked: formatCount(completeCount, largeReads.length),
      target: 'at least 10 in 12',
      isMet: completeCount * 12 >= largeReads.length * 10,
    },
    {
      name: 'Barcodes read wrongly, at any size',
      bare: '',
      checked: formatCount(wrongCount, decodedReads.length),
      target: 'none',
      isMet: wrongCount === 0,
    },
  ];
}
