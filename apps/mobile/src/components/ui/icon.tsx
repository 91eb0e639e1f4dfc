import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  diameter?: number;
}

export function IconCircle({ icon, tone = 'accent', diameter = 44 }: IconCircleProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon icon={icon} color={TONES[tone].foreground} size={Math.round(diameter * 0.45)} />
    </View>
  );
}

export function Spinner({
  color = 'muted',
  size,
}: {
  color?: ColorName;
  size?: 'large';
}): ReactNode {
  return <ActivityIndicator aria-label="Working" color={useColors()[color]} size={size} />;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
