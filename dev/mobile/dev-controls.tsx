import { useValue } from '@legendapp/state/react';
import { formatComicName } from '@spinetick/core';
import Crown from 'lucide-react-native/icons/crown';
import Library from 'lucide-react-native/icons/library';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { presentMenu } from '@/components/ui/sheet';
import { startupStatus$ } from '@/data/startup';
import { checkPremium } from '@/data/stores/entitlement';
import { settings$ } from '@/data/stores/settings';
import { useColors } from '@/hooks/use-colors';

import { SAMPLE_COVERS } from '../covers/sample-covers';
import { loadSampleLibrary, scanSampleCover } from './sample-library';
import { getNextReply, NEXT_REPLIES, setNextReply } from './stand-in-backend';
import { readStoreState, STORE_BEHAVIORS, updateStoreState } from './stand-in-billing';

const PLANS = { none: 'Free', weekly: 'Weekly', yearly: 'Yearly' };

function presentChoices<Value extends string>(
  title: string,
  labels: Record<Value, string>,
  currentValue: Value,
  onChoose: (value: Value) => unknown,
): void {
  const values = Object.keys(labels) as Value[];
  presentMenu(
    title,
    values.map((value) => ({
      role: 'radio',
      label: labels[value],
      checked: value === currentValue,
      onPress: () => onChoose(value),
    })),
  );
}

function presentSampleCovers(): void {
  presentMenu(
    'Scan a sample cover',
    SAMPLE_COVERS.map(({ id, reading }) => ({
      label: reading.subject === 'front_cover' ? formatComicName(reading) : 'A mug',
      onPress: () => scanSampleCover(id),
    })),
  );
}

async function presentDevControls(): Promise<void> {
  const store = await readStoreState();
  presentMenu('Dev controls', [
    {
      icon: ScanLine,
      label: 'Scan a sample cover',
      detail: 'No comic or camera needed',
      onPress: presentSampleCovers,
    },
    {
      icon: Library,
      label: 'Load the sample library',
      detail: 'Twelve invented comics',
      onPress: loadSampleLibrary,
    },
    {
      icon: Crown,
      label: 'Plan',
      detail: PLANS[store.plan],
      onPress: () =>
        presentChoices('Plan', PLANS, store.plan, (plan) =>
          updateStoreState({ plan }).then(checkPremium),
        ),
    },
    {
      icon: Store,
      label: 'Store',
      detail: STORE_BEHAVIORS[store.behavior],
      onPress: () =>
        presentChoices('Store', STORE_BEHAVIORS, store.behavior, (behavior) =>
          updateStoreState({ behavior }),
        ),
    },
    {
      icon: Server,
      label: 'Next reply',
      detail: NEXT_REPLIES[getNextReply()],
      onPress: () => presentChoices('Next reply', NEXT_REPLIES, getNextReply(), setNextReply),
    },
  ]);
}

/** A bar below the app. It takes its own space, so it covers nothing. */
export function DevControlsBar(): ReactNode {
  const backgroundColor = useColors().highlight;
  const isAppOpen = useValue(
    () => startupStatus$.get() === 'ready' && settings$.disclaimerAccepted.get(),
  );
  if (!isAppOpen) return null;

  return (
    <View
      role="contentinfo"
      style={{ backgroundColor, paddingBottom: initialWindowMetrics?.insets.bottom }}
    >
      <Button
        label="Dev controls"
        icon={Wrench}
        tone="highlight"
        size="small"
        onPress={presentDevControls}
      />
    </View>
  );
}
