import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_HEIGHT } from '@/constants/theme';
import { getSpaceKeyProps } from '@/lib/space-key';
import { runAction } from '@/lib/toast';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** The accessible name. */
  label: string;
  /** A rejected promise is shown to the user as a toast. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a name, a role, a 44-point target and pressed feedback. */
export function Touchable({
  label,
  onPress,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const handlePress = (): void => void runAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      {...getSpaceKeyProps(handlePress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_HEIGHT.control, minHeight: MIN_HEIGHT.control },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
