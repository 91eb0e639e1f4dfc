import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_HEIGHT, RADIUS, SPACE, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, Spinner } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'disabled' | 'style'
> {
  /** `link` has accent text and no background. */
  tone?: Tone | 'link';
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shares a row's free space with its siblings. */
  grow?: boolean;
}

/** While the promise from `onPress` is pending, the button shows a spinner and ignores presses. */
export function Button({
  label,
  onPress,
  tone = 'primary',
  size = 'regular',
  icon,
  grow,
  style,
  disabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const [isBusy, setIsBusy] = useState(false);
  const foreground = tone === 'link' ? 'accentText' : TONES[tone].foreground;
  const backgroundColor = tone === 'link' ? undefined : colors[TONES[tone].background];

  async function handlePress(): Promise<void> {
    if (isBusy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsBusy(true);
    await result.finally(() => setIsBusy(false));
  }

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, styles[size], grow && styles.grow, { backgroundColor }, style]}
    >
      {isBusy && <Spinner color={foreground} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} size={size === 'small' ? 16 : 20} />}
      <Text
        variant={size === 'small' ? 'detailStrong' : 'button'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.full,
  },
  regular: { minHeight: MIN_HEIGHT.mainButton, paddingHorizontal: SPACE.lg + SPACE.xxs },
  small: { paddingHorizontal: SPACE.lg },
  grow: { flexGrow: 1 },
});
