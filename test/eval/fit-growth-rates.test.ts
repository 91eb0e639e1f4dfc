import { expect, it } from 'vitest';

import { fitGrowthRates } from './fit-growth-rates';

it('recovers the rates that generated the sales, whatever each issue costs', () => {
  const sales = [50, 4000].flatMap((basePrice) =>
    [2, 4, 6.5, 8.5, 9, 9.4].map((grade) => ({
      series: 'Harbor Patrol',
      issueNumber: String(basePrice),
      grade,
      slabbed: false,
      priceUsd: basePrice * (grade > 8.5 ? 2 : 1.3) ** (grade - 8.5),
    })),
  );
  expect(fitGrowthRates(sales, 8.5)).toEqual({
    lower: expect.closeTo(1.3),
    upper: expect.closeTo(2),
    residual: expect.closeTo(0),
  });
});
