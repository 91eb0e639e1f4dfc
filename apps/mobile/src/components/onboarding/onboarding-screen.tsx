import type { ReactNode } from 'react';

import { BrandScreen } from '@/components/ui/brand-screen';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { updateSettings } from '@/data/stores/settings';
import { requestCameraPermissionsAsync } from '@/lib/camera-permission';

import { Disclosures } from './disclosures';

/** The root navigator switches to the library once the disclaimer is accepted. */
async function completeOnboarding(): Promise<void> {
  await updateSettings({ disclaimerAccepted: true });
  await requestCameraPermissionsAsync();
}

export function OnboardingScreen(): ReactNode {
  return (
    <BrandScreen
      title="Welcome"
      contentHeight={570}
      footer={<Button label="I understand" onPress={completeOnboarding} />}
    >
      <Column gap="xs">
        <Text variant="overline" color="muted">
          Spinetick
        </Text>
        <Text role="heading" variant="display">
          {'One photo. Name,\ngrade and value.'}
        </Text>
      </Column>
      <Disclosures />
    </BrandScreen>
  );
}
