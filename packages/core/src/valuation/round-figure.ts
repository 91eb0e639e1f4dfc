/** Returns the distance between round figures near `amount`: 1 below 100, 10 below 1,000, etc. */
export function getFigureStep(amount: number): number {
  return amount < 100 ? 1 : 10 ** (Math.floor(Math.log10(amount)) - 1);
}

/** Rounds `amount` to a whole number of major units with at most two significant digits. */
export function roundFigure(amount: number): number {
  const step = getFigureStep(amount);
  return Math.round(amount / step) * step;
}
