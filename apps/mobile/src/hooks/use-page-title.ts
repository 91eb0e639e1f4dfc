import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Sets the browser tab's title while the screen is focused. */
export function usePageTitle(title: string): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS === 'web' && isFocused) document.title = `${title} · Spinetick`;
  }, [isFocused, title]);
}
