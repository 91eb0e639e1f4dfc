import { getMidpoint } from '@spinetick/core';

import { type Estimate, loadEstimates, loadSales } from './datasets';
import { fitGrowthRates } from './fit-growth-rates';
import { formatShare, sumValues } from './metric';
import { countSalesOutside } from './price-metrics';

const BREAKPOINT_GRADES = [7, 8, 8.5, 9];
const SPREADS = [2, 2.5, 3, 3.5, 4];

/** Formats the share of sales outside ranges whose high is exactly `spread` times their low. */
function formatMisses(estimates: Estimate[], spread: number): string {
  const missCounts = estimates.map(({ modelLow, modelHigh, sales }) => {
    const low = (2 * getMidpoint({ low: modelLow, high: modelHigh })) / (1 + spread);
    return countSalesOutside(sales, { low, high: low * spread });
  });
  return formatShare(sumValues(missCounts), estimates.flatMap(({ sales }) => sales).length);
}

const [pricesDirectory] = process.argv.slice(2);
if (!pricesDirectory) {
  console.error('Usage: npx tsx test/eval/run-fit.ts PRICES (a directory; see docs/accuracy.md)');
  process.exit(2);
}

for (const isSlabbed of [false, true]) {
  const sales = loadSales(pricesDirectory).filter(({ slabbed }) => slabbed === isSlabbed);
  console.log(`\n${isSlabbed ? 'Slabbed' : 'Raw'}: ${sales.length} sales`);
  for (const grade of BREAKPOINT_GRADES) {
    const { lower, upper, residual } = fitGrowthRates(sales, grade);
    console.log(
      `  ×${lower.toFixed(2)} a point up to ${grade.toFixed(1)}, ×${upper.toFixed(2)} above; residual ${residual.toFixed(4)}`,
    );
  }

  const estimates = loadEstimates(pricesDirectory).filter(({ slabbed }) => slabbed === isSlabbed);
  for (const spread of SPREADS) {
    console.log(`  high = ${spread} × low: ${formatMisses(estimates, spread)} sales outside`);
  }
}
