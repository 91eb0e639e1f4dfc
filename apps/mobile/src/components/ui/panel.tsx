import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column, type FlexProps } from './flex';
import { Text } from './text';

export function Panel({
  color = 'panel',
  style,
  ...props
}: FlexProps & { color?: ColorName }): ReactNode {
  return (
    <Column style={[styles.panel, { backgroundColor: useColors()[color] }, style]} {...props} />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg, borderRadius: RADIUS.panel },
  section: { paddingTop: SPACE.sm },
});
