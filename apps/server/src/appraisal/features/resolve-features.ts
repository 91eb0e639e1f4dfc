import { type Feature, FEATURES, isKeyFeature } from '@spinetick/core';

import type { CheckResult } from '../check-result';
import type { Evidence } from '../evidence';
import { checkEdition } from './check-edition';
import { checkPriceVariant } from './check-price-variant';
import { checkPrintVariant } from './check-print-variant';
import type { FeatureResult } from './feature-result';

export interface ResolvedFeatures {
  features: Feature[];
  variant: string | null;
  checks: CheckResult[];
}

function runFeatureRules(evidence: Evidence, isReprint: boolean): FeatureResult[] {
  const { reading, correction } = evidence;
  if (correction.features) return [{ features: correction.features }];
  if (isReprint) {
    // A reprint is neither a key nor a price variant, and its value rests on no flag.
    return [checkEdition(evidence), checkPrintVariant(evidence)].map(({ features }) => ({
      features,
    }));
  }
  return [
    { features: reading.features.filter(isKeyFeature) },
    checkEdition(evidence),
    checkPriceVariant(evidence),
    checkPrintVariant(evidence),
  ];
}

/** A typed variant outranks a rule's, which outranks the model's. Null means that there is none. */
function resolveVariant(
  { correction, reading }: Evidence,
  results: FeatureResult[],
): string | null {
  if (correction.variant !== undefined) return correction.variant;
  const ruleVariant = results.find(({ variant }) => variant !== undefined)?.variant;
  return ruleVariant === undefined ? reading.variant : ruleVariant;
}

/** Returns the features and variant that the evidence supports, or those that the user typed. */
export function resolveFeatures(
  evidence: Evidence,
  { isReprint }: { isReprint: boolean },
): ResolvedFeatures {
  const results = runFeatureRules(evidence, isReprint);
  const features = results.flatMap((result) => result.features);

  return {
    features: FEATURES.filter((feature) => features.includes(feature)),
    variant: resolveVariant(evidence, results),
    checks: results.flatMap((result) => result.check ?? []),
  };
}
