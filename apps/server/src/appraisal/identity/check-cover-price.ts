import { type CheckResult, failCheck, passCheck } from '../check-result';
import { formatCoverPrice, getUsPrice } from '../cover/cover-price';
import { getPriceYears } from '../cover/price-years';
import { isLargeFormat } from '../cover/wording';
import type { Evidence } from '../evidence';

/** Returns null for a price that is unusual for the cover year but possible. */
export function checkCoverPrice({ reading, coverYear, prices }: Evidence): CheckResult | null {
  const price = getUsPrice(prices);
  const years = price === null ? null : getPriceYears(price);
  if (price === null || years === null) return null;

  const subject = `${formatCoverPrice(price)} cover price`;
  const [firstUsualYear, lastUsualYear] = years.usual;
  if (coverYear >= firstUsualYear && coverYear <= lastUsualYear) {
    return passCheck(`${subject} fits ${coverYear}`);
  }

  const [firstPossibleYear, lastPossibleYear] = years.possible;
  if (coverYear > lastPossibleYear) {
    return failCheck('moderate', `${subject} is too low for ${coverYear}`);
  }
  if (coverYear < firstPossibleYear && !isLargeFormat(reading)) {
    return failCheck('moderate', `${subject} is too high for ${coverYear}`);
  }
  return null;
}
