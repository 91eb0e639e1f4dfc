import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/flex';
import { MAX_SHEET_WIDTH } from '@/constants/layout';
import { SPACE } from '@/constants/theme';

interface CaptureLayoutProps {
  controls: ReactNode;
  children: ReactNode;
}

/** Puts `controls` below the image in portrait and beside it in landscape. */
export function CaptureLayout({ controls, children }: CaptureLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isLandscape = width > height;

  return (
    <View
      style={[styles.container, { flexDirection: isLandscape ? 'row' : 'column', paddingBottom }]}
    >
      <Column fill gap="sm">
        {children}
      </Column>
      <Column gap="sm" style={[styles.controls, isLandscape && styles.sideControls]}>
        {controls}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    padding: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  sideControls: { width: 280 },
});
