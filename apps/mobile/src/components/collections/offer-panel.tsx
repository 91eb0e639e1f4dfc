import { computeOffer, formatMoney, type Stats } from '@spinetick/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { LabeledValue } from '@/components/ui/labeled-value';
import { Panel } from '@/components/ui/panel';
import { updateCollection } from '@/data/collections/collection-repository';
import { clamp } from '@/lib/geometry';

import type { CollectionProps } from './collection-loader';

const PERCENT_STEP = 5;

/** Renders nothing until the offer is turned on in the collection's menu. */
export function OfferPanel({ collection, stats }: CollectionProps & { stats: Stats }): ReactNode {
  const { id, offerPercent } = collection;
  if (offerPercent === null) return null;

  const changePercent = (delta: number): Promise<void> =>
    updateCollection(id, { offerPercent: clamp(offerPercent + delta, PERCENT_STEP, 100) });

  return (
    <Panel>
      <Row gap="sm">
        <LabeledValue
          fill
          aria-live="polite"
          label={`Offer at ${offerPercent}%`}
          value={formatMoney(computeOffer(stats, offerPercent), stats.currency)}
        />
        <IconButton
          label="Lower the offer"
          icon={Minus}
          tone="accent"
          disabled={offerPercent <= PERCENT_STEP}
          onPress={() => changePercent(-PERCENT_STEP)}
        />
        <IconButton
          label="Raise the offer"
          icon={Plus}
          tone="accent"
          disabled={offerPercent >= 100}
          onPress={() => changePercent(PERCENT_STEP)}
        />
      </Row>
    </Panel>
  );
}
