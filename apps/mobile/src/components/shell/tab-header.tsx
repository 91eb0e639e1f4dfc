import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_HEIGHT, SPACE } from '@/constants/theme';
import { useNavigationKind } from '@/hooks/use-window-layout';

/** The bar of a tab. It holds Settings when there is no side navigation to do so. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const hasBottomBar = useNavigationKind() === 'bar';
  return (
    <Row wrap justify="space-between" style={[styles.bar, hasBottomBar && styles.compactBar]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Row>
        {children}
        {hasBottomBar && (
          <IconButton label="Settings" icon={Settings} onPress={() => router.push('/settings')} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_HEIGHT.bar,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    alignContent: 'center',
  },
  compactBar: { paddingRight: SPACE.xs },
});
