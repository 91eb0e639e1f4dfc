import type { PlanId, StoreEntitlement } from '@spinetick/core';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandScreen } from '@/components/ui/brand-screen';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Spinner } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { getServices } from '@/data/services';
import { type PurchaseOutcome, settlePurchase } from '@/data/stores/purchase';
import { usePlans } from '@/hooks/use-plans';
import { announceText } from '@/lib/announce';
import { navigateBack } from '@/lib/navigation';
import { postToast } from '@/lib/toast';

import { closePaywallAndContinue } from './open-paywall';
import { PaywallBenefits } from './paywall-benefits';
import { PlanOption } from './plan-option';

const PROBLEM_MESSAGES: Record<Exclude<PurchaseOutcome, 'active'>, string> = {
  cancelled: 'Purchase cancelled. You weren’t charged.',
  failed: 'The purchase didn’t go through. Check your payment method and try again.',
  inactive: 'Nothing to restore: this store account has no active plan.',
  unreachable: 'The store can’t be reached. Check your connection and try again.',
};

export function PaywallScreen(): ReactNode {
  const { billing } = getServices();
  const { top } = useSafeAreaInsets();
  const [plansState, reloadPlans] = usePlans(billing);
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('yearly');
  const [problem, setProblem] = useState<string>();
  const plans = Array.isArray(plansState) ? plansState : [];
  const selectedPlan = plans.find((plan) => plan.id === preferredPlanId) ?? plans[0];

  async function awaitStore(request: Promise<StoreEntitlement>): Promise<void> {
    setProblem(undefined);
    const outcome = await settlePurchase(request);
    if (outcome === 'active') {
      postToast('Premium is on. Thank you!');
      closePaywallAndContinue();
    } else {
      setProblem(PROBLEM_MESSAGES[outcome]);
      announceText(PROBLEM_MESSAGES[outcome]);
    }
  }

  const closeButton = (
    <IconButton
      label="Close"
      icon={X}
      tone="highlight"
      onPress={navigateBack}
      style={[styles.close, { marginTop: top }]}
    />
  );
  const footer = billing && (
    <>
      {problem !== undefined && <Notice icon={Info} tone="caution" title={problem} />}
      <Button
        label="Subscribe"
        disabled={!selectedPlan}
        onPress={() => selectedPlan && awaitStore(billing.purchase(selectedPlan.id))}
      />
      <Button
        label="Restore"
        tone="link"
        size="small"
        onPress={() => awaitStore(billing.restore())}
      />
    </>
  );

  return (
    <BrandScreen title="Premium" contentHeight={670} bannerControl={closeButton} footer={footer}>
      <PaywallBenefits />
      {!billing && (
        <Notice
          icon={Store}
          title="Plans can’t be bought in this build"
          message="It isn’t connected to an app store. Viewing, editing, collections and export keep working."
        />
      )}
      {billing && plansState === 'loading' && <Spinner size="large" />}
      {plansState === 'unreachable' && (
        <Notice
          icon={WifiOff}
          tone="caution"
          title={PROBLEM_MESSAGES.unreachable}
          actions={[{ label: 'Retry', onPress: reloadPlans }]}
        />
      )}
      {selectedPlan && (
        <Column role="radiogroup" aria-label="Plan" gap="md">
          {plans.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              onSelect={setPreferredPlanId}
            />
          ))}
          <Text variant="caption" color="muted" align="center">
            Renews until you cancel it in your app store account.
          </Text>
        </Column>
      )}
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
});
