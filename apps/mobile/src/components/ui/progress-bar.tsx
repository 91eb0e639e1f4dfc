import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const { line, accent } = useColors();
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(fraction * 100),
      } as const)
    : {};

  return (
    <View style={[styles.track, { backgroundColor: line }]} {...accessibilityProps}>
      <View style={[styles.track, { width: `${fraction * 100}%`, backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.full, overflow: 'hidden' },
});
