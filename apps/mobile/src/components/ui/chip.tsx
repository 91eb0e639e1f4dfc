import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { Tag } from './tag';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> {
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
}

export function Chip({ isChecked, ...props }: ChipProps): ReactNode {
  return (
    <Touchable aria-checked={isChecked} style={styles.target} {...props}>
      <Tag text={props.label} tone={isChecked ? 'inverse' : 'neutral'} style={styles.capsule} />
    </Touchable>
  );
}

/** A line of chips that scrolls under the page's side padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: RADIUS.full },
  capsule: { justifyContent: 'center', minHeight: 34, paddingHorizontal: SPACE.md + SPACE.xxs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
