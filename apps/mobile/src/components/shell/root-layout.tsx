import { useValue } from '@legendapp/state/react';
import { useFonts } from 'expo-font';
import { Stack, usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/flex';
import { FONT_ASSETS } from '@/constants/theme';
import { startupStatus$ } from '@/data/startup';
import { settings$ } from '@/data/stores/settings';
import { useColors } from '@/hooks/use-colors';

import { OverlayOutlet } from './overlay-outlet';
import { StartupFailureScreen } from './problem-screens';
import { SideNavigation } from './side-navigation';

const FULL_SCREEN_PATH = /\/(onboarding|scan|paywall|photo)$/;

function RootNavigator(): ReactNode {
  const backgroundColor = useColors().page;
  const { left, right } = useSafeAreaInsets();
  const isOnboarded = useValue(settings$.disclaimerAccepted);
  const isFullScreen = FULL_SCREEN_PATH.test(usePathname());
  const isMotionReduced = useReducedMotion();

  // These screens only animate like modals. A native modal would cover the overlay and the toast.
  const modalOptions = { animation: isMotionReduced ? 'none' : 'slide_from_bottom' } as const;

  return (
    <Row fill align="stretch" style={{ backgroundColor, paddingLeft: left, paddingRight: right }}>
      {isOnboarded && !isFullScreen && <SideNavigation />}
      <Column fill role="main">
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor },
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="scan" options={modalOptions} />
            <Stack.Screen name="paywall" options={modalOptions} />
            <Stack.Screen name="comic/[id]/index" />
            <Stack.Screen name="comic/[id]/edit" />
            <Stack.Screen name="comic/[id]/chat" />
            <Stack.Screen name="comic/[id]/photo" options={modalOptions} />
            <Stack.Screen name="collection/[id]/index" />
            <Stack.Screen name="collection/[id]/add" />
            <Stack.Screen name="stats" />
            <Stack.Screen name="settings" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </Column>
      <OverlayOutlet />
    </Row>
  );
}

/** Holds the splash screen until the fonts and the library are ready. */
export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = useValue(startupStatus$);
  const isStarting = status === 'starting' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting]);

  if (isStarting) return null;
  return status === 'ready' ? <RootNavigator /> : <StartupFailureScreen failure={status} />;
}
