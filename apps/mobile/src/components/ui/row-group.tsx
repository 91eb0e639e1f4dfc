import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Column } from './flex';
import { Panel } from './panel';
import { Text } from './text';

/** A titled panel of list rows. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={2} variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      <Panel style={styles.panel}>{children}</Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  panel: { paddingVertical: SPACE.xs },
});
