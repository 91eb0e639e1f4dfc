import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './button';
import { Column } from './flex';
import { IconCircle } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown above the title, for a state without an `icon`. */
  illustration?: ReactNode;
  /** The first action is the main one. */
  actions?: ButtonProps[];
}

/** A centered message that says what happened and what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  actions = [],
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      {icon ? <IconCircle icon={icon} tone={tone} diameter={72} /> : illustration}
      <Column gap="sm" style={styles.content}>
        <Text role="heading" aria-level={2} variant="figure" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} tone={index === 0 ? 'primary' : 'neutral'} {...action} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACE.xl },
  content: { width: '100%', maxWidth: 360 },
  actions: { width: '100%', maxWidth: 280 },
});
