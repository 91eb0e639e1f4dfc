import { useValue } from '@legendapp/state/react';
import { format } from 'date-fns/format';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';

import { openPaywall } from '@/components/paywall/open-paywall';
import { PLAN_NAMES } from '@/components/paywall/plan-option';
import { formatFreeScansLeft } from '@/components/scan/scan-wording';
import { presentMessage } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { entitlement$, isPremium } from '@/data/stores/entitlement';
import { useScansLeft } from '@/hooks/use-scan-state';

export function SubscriptionSettings(): ReactNode {
  const activeEntitlement = useValue(() => (isPremium() ? entitlement$.get() : null));
  const scansLeft = useScansLeft();

  return (
    <RowGroup title="Subscription">
      {activeEntitlement?.activeUntil && activeEntitlement.plan !== 'none' ? (
        <ListRow
          icon={Crown}
          label={`Premium · ${PLAN_NAMES[activeEntitlement.plan]}`}
          detail={`Active until ${format(activeEntitlement.activeUntil, 'd MMMM yyyy')}`}
          onPress={() =>
            presentMessage(
              'Your plan',
              'Change or cancel it under Subscriptions in your app store account.',
            )
          }
        />
      ) : (
        <ListRow
          icon={Crown}
          label="Get Premium"
          detail={
            scansLeft === undefined ? 'Free plan' : `Free plan · ${formatFreeScansLeft(scansLeft)}`
          }
          onPress={openPaywall}
        />
      )}
    </RowGroup>
  );
}
