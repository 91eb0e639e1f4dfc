import { Color } from 'expo-router';
import { Platform } from 'react-native';

import type { Colors } from '@/constants/theme';

const ANDROID_12_API_LEVEL = 31;

export function hasWallpaperColors(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

/** Maps Android's dynamic palette, for the system's current scheme, onto the non-status colors. */
export function readWallpaperColors(): Partial<Colors> {
  const palette = Color.android.dynamic;
  return {
    page: String(palette.surface),
    panel: String(palette.surfaceContainerLow),
    raised: String(palette.surfaceContainerLow),
    control: String(palette.surfaceContainerHigh),
    line: String(palette.outlineVariant),
    text: String(palette.onSurface),
    muted: String(palette.onSurfaceVariant),
    accent: String(palette.primary),
    onAccent: String(palette.onPrimary),
    accentText: String(palette.primary),
    accentTint: String(palette.secondaryContainer),
  };
}
