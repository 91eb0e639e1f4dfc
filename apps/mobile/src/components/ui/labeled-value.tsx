import type { ReactNode } from 'react';

import type { TextVariant } from '@/constants/theme';

import { Column, type FlexProps } from './flex';
import { Text } from './text';

interface LabeledValueProps extends FlexProps {
  label: string;
  value: string;
  variant?: TextVariant;
  caption?: string;
}

export function LabeledValue({
  label,
  value,
  variant = 'figure',
  caption,
  ...props
}: LabeledValueProps): ReactNode {
  return (
    <Column gap="xxs" {...props}>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
      {caption !== undefined && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </Column>
  );
}
