import {
  measureBarcodes,
  measureDoubtedOriginals,
  measureGradeRanges,
  measureIdentity,
  measureLostConfidence,
  measureOvervaluedReprints,
  measureRefusals,
} from './cover-metrics';
import { type CoverCase, loadBlindGradeCases, loadCoverCases, loadEstimates } from './datasets';
import { formatCount, type Metric } from './metric';
import { measurePrices } from './price-metrics';
import { formatOutcome } from './report';
import {
  type CoverOutcome,
  type EvalServices,
  type Outcome,
  type PriceOutcome,
  runCoverCase,
  runPriceCase,
} from './run-cases';

export interface EvalOptions extends EvalServices {
  coversDirectory: string;
  pricesDirectory: string;
  printLine: (line: string) => void;
}

// Cases run one at a time: the pipeline drops a barcode that contention makes late.
async function runCoverCases(cases: CoverCase[], options: EvalOptions): Promise<CoverOutcome[]> {
  const outcomes: CoverOutcome[] = [];
  for (const coverCase of cases) {
    const outcome = await runCoverCase(coverCase, options);
    options.printLine(`${coverCase.label.file}  ${formatOutcome(outcome)}`);
    outcomes.push(outcome);
  }
  return outcomes;
}

async function runPriceCases(options: EvalOptions): Promise<PriceOutcome[]> {
  const outcomes: PriceOutcome[] = [];
  for (const estimate of loadEstimates(options.pricesDirectory)) {
    const outcome = await runPriceCase(estimate, options);
    options.printLine(`${formatOutcome(outcome)}; sold for ${estimate.sales.join(', ')}`);
    outcomes.push(outcome);
  }
  return outcomes;
}

/** Without this row, a model that never answers would meet most targets. */
function measureErrors(outcomes: Outcome[]): Metric {
  const count = outcomes.filter(({ error }) => error).length;
  return {
    name: 'Analyses that failed',
    bare: '',
    checked: formatCount(count, outcomes.length),
    target: 'none',
    isMet: count === 0,
  };
}

/** Sends every case through the pipeline, printing a line for each, and returns the metrics. */
export async function evaluatePipeline(options: EvalOptions): Promise<Metric[]> {
  const { coversDirectory, liveModel, printLine } = options;

  printLine('\nCovers: bare reading | Spinetick');
  const covers = await runCoverCases(loadCoverCases(coversDirectory), options);

  printLine('\nGraded books, grade hidden: bare reading | Spinetick');
  const gradeCases = loadBlindGradeCases(coversDirectory).filter(
    ({ recordedReading }) => liveModel ?? recordedReading,
  );
  const grades = await runCoverCases(gradeCases, options);

  printLine('\nPriced books: recorded estimate | Spinetick');
  const prices = await runPriceCases(options);

  return [
    measureIdentity(covers),
    measureRefusals(covers),
    measureOvervaluedReprints(covers),
    measureDoubtedOriginals(covers),
    measureLostConfidence(covers),
    ...measurePrices(prices),
    ...measureGradeRanges(grades),
    ...measureBarcodes(covers),
    measureErrors([...covers, ...grades, ...prices]),
  ];
}
