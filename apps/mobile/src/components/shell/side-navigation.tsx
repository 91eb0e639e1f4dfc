import { router, usePathname } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openScanner } from '@/components/scan/open-scanner';
import { BrandMark } from '@/components/ui/brand';
import { Button } from '@/components/ui/button';
import { CaptionedButton } from '@/components/ui/captioned-button';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { NAVIGATION_WIDTHS } from '@/constants/layout';
import { RADIUS, SPACE } from '@/constants/theme';
import { queryCollections } from '@/data/collections/collection-repository';
import { useColors } from '@/hooks/use-colors';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNavigationKind } from '@/hooks/use-window-layout';

import { COLLECTIONS_TAB, COMICS_TAB, NavigationItem } from './navigation-item';

const MAX_SHORTCUT_COUNT = 8;

function CollectionShortcuts(): ReactNode {
  const collections = useLiveQuery(queryCollections()) ?? [];
  const pathname = usePathname();

  return collections.slice(0, MAX_SHORTCUT_COUNT).map(({ id, name }) => (
    <Touchable
      key={id}
      label={`Go to ${name}`}
      onPress={() => router.navigate(`/collection/${id}`)}
      style={styles.shortcut}
    >
      <Text
        variant="detailStrong"
        color={pathname.includes(id) ? 'accentText' : 'muted'}
        numberOfLines={1}
      >
        {name}
      </Text>
    </Touchable>
  ));
}

/** The rail on tablets and the sidebar on wider windows. It renders nothing on a phone. */
export function SideNavigation(): ReactNode {
  const kind = useNavigationKind();
  const pathname = usePathname();
  const borderRightColor = useColors().line;
  const { top, bottom } = useSafeAreaInsets();
  if (kind === 'bar') return null;

  const isSidebar = kind === 'sidebar';
  const isInSettings = pathname === '/settings';
  const isInCollections = pathname.startsWith('/collection');

  return (
    <ScrollView
      role="navigation"
      style={[styles.container, { width: NAVIGATION_WIDTHS[kind], borderRightColor }]}
      contentContainerStyle={[
        styles.content,
        isSidebar && styles.sidebarContent,
        { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.lg },
      ]}
    >
      <Row gap="sm" justify={isSidebar ? 'flex-start' : 'center'}>
        <BrandMark size={32} />
        {isSidebar && <Text variant="heading">Spinetick</Text>}
      </Row>
      {isSidebar ? (
        <Button label="Scan" icon={ScanLine} onPress={openScanner} />
      ) : (
        <CaptionedButton label="Scan" icon={ScanLine} tone="primary" onPress={openScanner} />
      )}
      <Column style={styles.destinations}>
        <Column role="tablist" gap="xs">
          <NavigationItem {...COMICS_TAB} isSelected={!isInSettings && !isInCollections} />
          <NavigationItem {...COLLECTIONS_TAB} isSelected={isInCollections} />
        </Column>
        {isSidebar && <CollectionShortcuts />}
      </Column>
      <NavigationItem
        role="button"
        label="Settings"
        icon={Settings}
        isSelected={isInSettings}
        onPress={() => router.navigate('/settings')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0, borderRightWidth: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.sm },
  sidebarContent: { paddingHorizontal: SPACE.lg },
  destinations: { flexGrow: 1 },
  shortcut: { justifyContent: 'center', paddingLeft: 46, borderRadius: RADIUS.cover },
});
