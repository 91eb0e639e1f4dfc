import { formatCoverDate } from '@spinetick/core';

import { failCheck, failValueCheck, passCheck } from '../check-result';
import { isWithinRange, overlapsRange } from '../cover/date-range';
import { type Evidence, hasBarcode } from '../evidence';
import type { FeatureResult } from './feature-result';
import { PRICE_VARIANTS, type PriceVariant, TEST_MARKET_VARIANTS } from './price-variants';

const PRICE_VARIANT_WORDING = /price|¢|\bcents?\b|\d ?c\b|pence|canadian|australian|\bUK\b/i;

function matchesIssue(variant: PriceVariant, { reading, publisher }: Evidence): boolean {
  const matchesPublisher = variant.publisher === undefined || variant.publisher === publisher?.name;
  return matchesPublisher && overlapsRange(reading.coverDate, variant.dates);
}

function matchesCover(variant: PriceVariant, evidence: Evidence): boolean {
  const { reading, prices } = evidence;
  const mayHaveBarcode = hasBarcode(evidence) || reading.printed.barcodeBox === 'hidden';
  if (variant.requiresBarcode && !mayHaveBarcode) return false;
  return prices.length === 1 && prices.every(variant.matchesPrice);
}

function rejectClaim(reason: string, { reading }: Evidence): FeatureResult {
  return {
    features: [],
    variant: PRICE_VARIANT_WORDING.test(reading.variant ?? '') ? null : undefined,
    check: failValueCheck(
      `Not a price variant: ${reason}. The value may be too high`,
      `This copy is not a price variant: ${reason}. Check the cover date, and value it as the regular edition.`,
    ),
  };
}

function checkClaim(evidence: Evidence): FeatureResult {
  const { reading, prices } = evidence;
  const coverDate = formatCoverDate(reading.coverDate);
  if (prices.length > 1) return rejectClaim('the cover prints several prices together', evidence);

  const candidates = PRICE_VARIANTS.filter((variant) => matchesIssue(variant, evidence));
  if (candidates.length === 0) {
    return rejectClaim(`none is known from this publisher for ${coverDate}`, evidence);
  }
  if (prices.length === 0) {
    const text = 'The cover price isn’t legible, so the price variant is unconfirmed';
    return { features: ['price_variant'], check: failCheck('moderate', text) };
  }

  const match = candidates.find((variant) => matchesCover(variant, evidence));
  if (!match) return rejectClaim(`the cover matches none from ${coverDate}`, evidence);
  const text = `Price and date fit the ${match.name} price variant`;
  return { features: ['price_variant'], check: passCheck(text) };
}

/** Points out a valuable variant without flagging it, since the model did not value it as one. */
function checkOmission(evidence: Evidence): FeatureResult {
  const match = TEST_MARKET_VARIANTS.find(
    (variant) =>
      isWithinRange(evidence.reading.coverDate, variant.dates) &&
      matchesIssue(variant, evidence) &&
      matchesCover(variant, evidence),
  );
  if (!match) return { features: [] };
  const text = `This may be the scarce ${match.name} price variant, which sells for more`;
  return { features: [], check: failCheck('minor', text) };
}

/** Keeps `price_variant` only where the publisher, date and printed price allow it. */
export function checkPriceVariant(evidence: Evidence): FeatureResult {
  const isClaimed = evidence.reading.features.includes('price_variant');
  return isClaimed ? checkClaim(evidence) : checkOmission(evidence);
}
