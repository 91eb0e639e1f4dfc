import { useValue } from '@legendapp/state/react';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { COLORS } from '@/constants/theme';
import { settings$ } from '@/data/stores/settings';
import { ColorsContext } from '@/hooks/use-colors';
import { applySystemAppearance } from '@/lib/appearance';
import { hasWallpaperColors, readWallpaperColors } from '@/lib/wallpaper-colors';

/** Resolves the theme once, and provides it with gestures and keyboard tracking. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const theme = useValue(settings$.theme);
  const isDynamicColorOn = useValue(settings$.dynamicColor);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  // The wallpaper palette follows the system scheme, which adopts `theme` one render later.
  const usesWallpaper = isDynamicColorOn && hasWallpaperColors() && scheme === systemScheme;
  const colors = usesWallpaper ? { ...COLORS[scheme], ...readWallpaperColors() } : COLORS[scheme];

  useEffect(() => applySystemAppearance(theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView>
        <KeyboardProvider>{children}</KeyboardProvider>
      </GestureHandlerRootView>
    </ColorsContext>
  );
}
