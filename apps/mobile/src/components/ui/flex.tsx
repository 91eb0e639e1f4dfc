import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';

export interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: FlexProps): ReactNode {
  const flexStyle: ViewStyle = {
    gap: gap && SPACE[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[flexStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
