import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useNavigationKind } from '@/hooks/use-window-layout';
import { navigateToTab } from '@/lib/navigation';

interface NavigationItemProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  role: 'tab' | 'button';
  isSelected: boolean;
}

export const COMICS_TAB = {
  role: 'tab',
  label: 'Comics',
  icon: LayoutGrid,
  onPress: () => navigateToTab('/'),
} as const;

export const COLLECTIONS_TAB = {
  role: 'tab',
  label: 'Collections',
  icon: Library,
  onPress: () => navigateToTab('/collections'),
} as const;

export function NavigationItem({ icon, isSelected, ...props }: NavigationItemProps): ReactNode {
  const kind = useNavigationKind();
  const { control } = useColors();
  const color = isSelected ? 'text' : 'muted';

  return (
    <Touchable
      aria-selected={props.role === 'tab' ? isSelected : undefined}
      style={[
        styles.item,
        styles[kind],
        isSelected && kind !== 'bar' && { backgroundColor: control },
      ]}
      {...props}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant={kind === 'sidebar' ? 'bodyStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={1.15}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: SPACE.xxs, borderRadius: RADIUS.cover },
  bar: { width: '28%', justifyContent: 'center' },
  rail: { paddingVertical: SPACE.sm },
  sidebar: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.md },
});
