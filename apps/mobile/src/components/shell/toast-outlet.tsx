import { useValue } from '@legendapp/state/react';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { MAX_SHEET_WIDTH } from '@/constants/layout';
import { MIN_HEIGHT, RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { hideToast, toast$ } from '@/lib/toast';

const EDGE_OFFSET = MIN_HEIGHT.bar + SPACE.xl;

export function ToastOutlet(): ReactNode {
  const toast = useValue(toast$);
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const pathname = usePathname();
  if (!toast) return null;

  // On the camera, a toast at the bottom would cover the shutter.
  const position =
    pathname === '/scan' ? { top: top + EDGE_OFFSET } : { bottom: bottom + EDGE_OFFSET };
  const { message, action } = toast;

  return (
    <View style={[styles.container, position, !action && styles.inert]}>
      <Row
        role="status"
        aria-live="off"
        gap="md"
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Text variant="detailStrong" color="page" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            tone="highlight"
            size="small"
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  toast: {
    flexShrink: 1,
    maxWidth: MAX_SHEET_WIDTH,
    padding: SPACE.xs,
    borderRadius: RADIUS.sheet + SPACE.xxs,
  },
  message: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
