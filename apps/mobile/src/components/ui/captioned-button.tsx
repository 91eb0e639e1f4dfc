import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_HEIGHT, RADIUS, SPACE, type Tone } from '@/constants/theme';

import { IconCircle } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface CaptionedButtonProps extends TouchableProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** A round button with its label below it. */
export function CaptionedButton({
  icon,
  tone = 'neutral',
  style,
  ...props
}: CaptionedButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <IconCircle icon={icon} tone={tone} diameter={MIN_HEIGHT.mainButton} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACE.xs, borderRadius: RADIUS.cover },
});
