import { formatComicName } from '@spinetick/core';

import type { Sale } from './datasets';
import { sumValues } from './metric';

export interface GrowthFit {
  /** The price multiplier per grade point below the breakpoint. */
  lower: number;
  /** The price multiplier per grade point above the breakpoint. */
  upper: number;
  /** The root mean square residual of the logarithm of the price. */
  residual: number;
}

/** Returns `getValue` of each sale, less its mean over the sales of the same issue. */
function centerByIssue(sales: Sale[], getValue: (sale: Sale) => number): number[] {
  const valuesByIssue = new Map<string, number[]>();
  for (const sale of sales) {
    const issue = formatComicName(sale);
    valuesByIssue.set(issue, [...(valuesByIssue.get(issue) ?? []), getValue(sale)]);
  }
  return [...valuesByIssue.values()].flatMap((values) => {
    const mean = sumValues(values) / values.length;
    return values.map((value) => value - mean);
  });
}

function getDotProduct(left: number[], right: number[]): number {
  return sumValues(left.map((value, index) => value * (right[index] ?? 0)));
}

/** Least squares of log price on grade, with one intercept per issue and a slope on each side. */
export function fitGrowthRates(sales: Sale[], breakpointGrade: number): GrowthFit {
  const below = centerByIssue(sales, ({ grade }) => Math.min(grade, breakpointGrade));
  const above = centerByIssue(sales, ({ grade }) => Math.max(grade, breakpointGrade));
  const logPrices = centerByIssue(sales, ({ priceUsd }) => Math.log(priceUsd));

  // Solves the 2 × 2 normal equations by Cramer's rule.
  const belowSquared = getDotProduct(below, below);
  const aboveSquared = getDotProduct(above, above);
  const belowAbove = getDotProduct(below, above);
  const belowPrice = getDotProduct(below, logPrices);
  const abovePrice = getDotProduct(above, logPrices);
  const determinant = belowSquared * aboveSquared - belowAbove ** 2;
  const lowerSlope = (belowPrice * aboveSquared - abovePrice * belowAbove) / determinant;
  const upperSlope = (abovePrice * belowSquared - belowPrice * belowAbove) / determinant;

  const squaredError =
    getDotProduct(logPrices, logPrices) - lowerSlope * belowPrice - upperSlope * abovePrice;
  return {
    lower: Math.exp(lowerSlope),
    upper: Math.exp(upperSlope),
    residual: Math.sqrt(Math.max(squaredError, 0) / sales.length),
  };
}
