import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from 'expo-router/ui';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openScanner } from '@/components/scan/open-scanner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { MIN_HEIGHT, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useNavigationKind } from '@/hooks/use-window-layout';

import { COLLECTIONS_TAB, COMICS_TAB, NavigationItem } from './navigation-item';

function BottomBar(): ReactNode {
  const borderTopColor = useColors().line;
  const paddingBottom = useSafeAreaInsets().bottom;
  const isComicsTab = useTabTrigger({ name: 'comics' }).trigger?.isFocused ?? true;

  // Scan is centered over the tab list, because a tab list may contain only tabs.
  return (
    <View role="navigation" style={[styles.bar, { borderTopColor, paddingBottom }]}>
      <Row justify="center" style={styles.content}>
        <Row role="tablist" align="stretch" justify="space-between" style={StyleSheet.absoluteFill}>
          <NavigationItem {...COMICS_TAB} isSelected={isComicsTab} />
          <NavigationItem {...COLLECTIONS_TAB} isSelected={!isComicsTab} />
        </Row>
        <Button label="Scan" icon={ScanLine} onPress={openScanner} style={styles.scan} />
      </Row>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const hasBottomBar = useNavigationKind() === 'bar';
  return (
    <Tabs>
      <TabSlot style={styles.slot} />
      {hasBottomBar && <BottomBar />}
      <TabList style={styles.routeList}>
        <TabTrigger name="comics" href="/" />
        <TabTrigger name="collections" href="/collections" />
      </TabList>
    </Tabs>
  );
}

const styles = StyleSheet.create({
  slot: { flexShrink: 1, flexBasis: 0 },
  // The TabList only declares the routes; BottomBar and SideNavigation draw the tabs.
  routeList: { display: 'none' },
  bar: { borderTopWidth: 1 },
  content: { minHeight: MIN_HEIGHT.bar, paddingVertical: SPACE.sm },
  scan: { minWidth: 116 },
});
