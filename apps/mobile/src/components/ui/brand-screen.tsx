import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_SHEET_WIDTH } from '@/constants/layout';
import { MIN_HEIGHT, SPACE } from '@/constants/theme';
import { clamp } from '@/lib/geometry';

import { BrandBanner } from './brand';
import { Screen, ScreenBody, ScreenFooter } from './screen';

interface BrandScreenProps {
  title: string;
  /** The height that the body and the footer need. The banner takes what the window has left. */
  contentHeight: number;
  footer: ReactNode;
  /** A control that is positioned over the banner. */
  bannerControl?: ReactNode;
  children: ReactNode;
}

const MAX_BANNER_HEIGHT = 440;

/** The layout of Onboarding and Paywall: the brand banner, a narrow body and a fixed footer. */
export function BrandScreen({
  title,
  contentHeight,
  footer,
  bannerControl,
  children,
}: BrandScreenProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen title={title} isEdgeToEdge>
      <StatusBar style="dark" />
      <BrandBanner
        height={clamp(height - contentHeight * fontScale, MIN_HEIGHT.bar, MAX_BANNER_HEIGHT)}
      />
      {bannerControl}
      <ScreenBody maxWidth={MAX_SHEET_WIDTH} contentContainerStyle={styles.body}>
        {children}
      </ScreenBody>
      <ScreenFooter maxWidth={MAX_SHEET_WIDTH}>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
});
