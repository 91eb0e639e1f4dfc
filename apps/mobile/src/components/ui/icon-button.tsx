import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, type Tone } from '@/constants/theme';

import { Icon, IconCircle } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  color?: ColorName;
  /** Draws a filled circle behind the icon. */
  tone?: Tone;
}

export function IconButton({ icon, color, tone, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {tone ? <IconCircle icon={icon} tone={tone} /> : <Icon icon={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
