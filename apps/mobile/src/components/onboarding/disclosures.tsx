import { ESTIMATE_DISCLAIMER, INDEPENDENCE_STATEMENT, PRIVACY_STATEMENT } from '@spinetick/core';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { FeatureRow } from '@/components/ui/feature-row';
import { Column } from '@/components/ui/flex';

export function Disclosures(): ReactNode {
  return (
    <Column gap="lg">
      <FeatureRow icon={Scale} title="Estimates, not appraisals" message={ESTIMATE_DISCLAIMER} />
      <FeatureRow
        icon={Smartphone}
        title="Your library stays on this device"
        message={PRIVACY_STATEMENT}
      />
      <FeatureRow icon={ShieldCheck} title="Independent" message={INDEPENDENCE_STATEMENT} />
    </Column>
  );
}
