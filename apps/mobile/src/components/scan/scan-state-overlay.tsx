import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/flex';
import { IconCircle, Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ScanState } from '@/hooks/use-scan-state';

import { SCAN_STATE_WORDING } from './scan-wording';

/** Dims the cover of an unfinished scan and shows its state. */
export function ScanStateOverlay({
  state,
  caption,
}: {
  state: ScanState;
  caption?: string;
}): ReactNode {
  const { icon, tone } = SCAN_STATE_WORDING[state];
  return (
    <Column
      gap="sm"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {state === 'analyzing' ? (
        <Spinner color="badge" size="large" />
      ) : (
        <IconCircle icon={icon} tone={tone} />
      )}
      {caption !== undefined && (
        <Text variant="detailStrong" color="badge" align="center">
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Dark enough for white text over a white cover.
  overlay: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
});
