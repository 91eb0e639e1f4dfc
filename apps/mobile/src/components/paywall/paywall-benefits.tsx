import { FREE_QUESTION_LIMIT, FREE_SCAN_LIMIT } from '@spinetick/core';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import { FeatureRow } from '@/components/ui/feature-row';
import { Text } from '@/components/ui/text';
import { useScansLeft } from '@/hooks/use-scan-state';

export function PaywallBenefits(): ReactNode {
  const hasScansLeft = useScansLeft() !== 0;
  return (
    <>
      <Text role="heading" variant="display">
        Price the whole box
      </Text>
      <FeatureRow
        icon={ScanLine}
        title="Unlimited scans"
        message={
          hasScansLeft
            ? `Your first ${FREE_SCAN_LIMIT} scans are free.`
            : `You have used your ${FREE_SCAN_LIMIT} free scans.`
        }
      />
      <FeatureRow
        icon={MessageCircle}
        title="Unlimited expert questions"
        message={`Beyond the ${FREE_QUESTION_LIMIT} free ones for each comic.`}
      />
      <FeatureRow
        icon={Layers}
        title="No ads, no account"
        message="Your library is yours either way."
      />
    </>
  );
}
