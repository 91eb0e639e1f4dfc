import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { Column } from './flex';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type CheckedState = boolean | 'mixed';

export function CheckIndicator({ checked }: { checked: CheckedState }): ReactNode {
  if (!checked) return <Icon icon={Circle} color="muted" />;
  return <Icon icon={checked === 'mixed' ? CircleMinus : CircleCheck} color="accentText" />;
}

export interface ListRowProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> {
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: CheckedState;
  icon?: LucideIcon;
  detail?: string;
  isDestructive?: boolean;
}

/** A row of a menu or a settings group. */
export function ListRow({
  checked,
  icon,
  detail,
  isDestructive,
  ...props
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'destructive' : 'text';
  return (
    <Touchable aria-checked={checked} accessibilityHint={detail} style={styles.row} {...props}>
      {icon && <Icon icon={icon} color={color} />}
      <Column fill>
        <Text variant="bodyStrong" color={color}>
          {props.label}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {checked !== undefined && <CheckIndicator checked={checked} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    minHeight: 52,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.badge,
  },
});
