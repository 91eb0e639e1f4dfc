import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH } from '@/constants/layout';
import { MOTION_MS, RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { closeOverlay, dismissOverlay, presentOverlay } from '@/lib/overlay';

import { Button } from './button';
import { Row } from './flex';
import { ListRow, type ListRowProps } from './list-row';
import { Text } from './text';

interface SheetProps {
  title: string;
  dismissLabel?: 'Cancel' | 'Done';
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: MOTION_MS };

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: useColors().line }]} />
    </View>
  );
}

/** Pass it to `presentOverlay`. */
export function Sheet({ title, dismissLabel = 'Cancel', children }: SheetProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <View style={styles.container}>
      <BottomSheet
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={dismissOverlay}
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, { backgroundColor: useColors().raised }]}
        // By default the sheet is one "adjustable" element, which hides its rows from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <Row justify="space-between" gap="sm">
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <Button
              label={dismissLabel}
              tone="link"
              size="small"
              onPress={dismissOverlay}
              style={styles.dismiss}
            />
          </Row>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** Shows a sheet of rows. It closes when the user picks one. */
export function presentMenu(title: string, rows: ListRowProps[]): void {
  presentOverlay(
    <Sheet title={title}>
      {rows.map((row) => (
        <ListRow
          key={row.label}
          {...row}
          onPress={() => {
            closeOverlay();
            return row.onPress();
          }}
        />
      ))}
    </Sheet>,
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignItems: 'center', paddingVertical: SPACE.sm },
  handleBar: { width: 36, height: 5, borderRadius: RADIUS.full },
  content: { paddingHorizontal: SPACE.xl },
  dismiss: { marginRight: -SPACE.lg },
});
