import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_HEIGHT, RADIUS, SPACE, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useNativeAnnouncement } from '@/hooks/use-native-announcement';

import { Column } from './flex';
import { Text } from './text';

interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

export function Input({ label, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text, backgroundColor: colors.control }, style]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useNativeAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="destructive">
      {message}
    </Text>
  );
}

export interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
}

/** An input with a visible label, and its hint or error below it. */
export function TextField({ hint, error, ...props }: TextFieldProps): ReactNode {
  const { destructive } = useColors();
  return (
    <Column gap="xs">
      <Text aria-hidden variant="detailStrong">
        {props.label}
      </Text>
      <Input style={error !== undefined && { borderColor: destructive }} {...props} />
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xxs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: 'transparent',
    fontFamily: TYPOGRAPHY.body.fontFamily,
    // Safari on iOS zooms the page when an input with smaller text takes focus.
    fontSize: 16,
  },
});
