import type { Feature } from '@spinetick/core';

import type { CheckResult } from '../check-result';

/** One rule's verdict on the features that it is responsible for. */
export interface FeatureResult {
  /** Those of the rule's features that the copy has. */
  features: Feature[];
  check?: CheckResult;
  /** Replaces the reading's `variant` unless undefined. */
  variant?: string | null;
}
