import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Titles and figures are large already, so they scale less than body text. */
const MAX_DISPLAY_FONT_SCALE = 1.4;
const MAX_BODY_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const typography = TYPOGRAPHY[variant];
  const isDisplayFont = typography.fontFamily === 'BarlowCondensed-Bold';

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayFont ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE}
      style={[styles.text, typography, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
