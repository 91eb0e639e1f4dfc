import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrameCorners } from '@/components/scan/frame-corners';
import { openScanner } from '@/components/scan/open-scanner';
import { startImport } from '@/components/settings/transfer-flows';
import { BrandMark } from '@/components/ui/brand';
import { EmptyState } from '@/components/ui/empty-state';
import { COVER_ASPECT_RATIO } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function EmptyLibrary(): ReactNode {
  return (
    <EmptyState
      illustration={
        <View style={[styles.frame, { backgroundColor: useColors().panel }]}>
          <BrandMark size={64} />
          <FrameCorners />
        </View>
      }
      title="Scan your first cover"
      message="One photo of the front gives you the comic’s name, grade and value."
      actions={[
        { label: 'Scan', icon: ScanLine, onPress: openScanner },
        { label: 'Restore a backup', tone: 'link', size: 'small', onPress: startImport },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 128,
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
