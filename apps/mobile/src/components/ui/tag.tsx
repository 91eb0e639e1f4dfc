import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';

interface TagProps {
  text: string;
  tone: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ text, tone, icon, style }: TagProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: useColors()[background] }, style]}>
      {icon && <Icon icon={icon} color={foreground} size={15} />}
      <Text variant="detailStrong" color={foreground}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + SPACE.xxs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.panel,
  },
});
