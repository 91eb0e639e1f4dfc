import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclosures } from '@/components/onboarding/disclosures';
import { Header } from '@/components/ui/header';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';

import { DataSettings } from './data-settings';
import { DisplaySettings } from './display-settings';
import { SubscriptionSettings } from './subscription-settings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <Header title="Settings" />
      <ScreenBody>
        <SubscriptionSettings />
        <DisplaySettings />
        <DataSettings />
        <RowGroup title="About">
          <View style={styles.disclosures}>
            <Disclosures />
          </View>
        </RowGroup>
        <Text variant="caption" color="muted" align="center">
          Spinetick {Constants.expoConfig?.version}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclosures: { paddingVertical: SPACE.md },
});
