import type { Settings } from '@spinetick/core';
import { Appearance } from 'react-native';

/** Applies the theme to what the system draws: the keyboard, pickers and share sheets. */
export function applySystemAppearance(theme: Settings['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
