import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, type Tone, TONES } from '@/constants/theme';

import { Button, type ButtonProps } from './button';
import { Row } from './flex';
import { Icon } from './icon';
import { Panel } from './panel';
import { Text } from './text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Extract<Tone, 'neutral' | 'accent' | 'caution' | 'destructive'>;
  actions?: ButtonProps[];
}

export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  actions = [],
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const isNeutral = tone === 'neutral';

  return (
    <Panel gap="xs" color={isNeutral ? 'panel' : background}>
      <Row gap="sm">
        <Icon icon={icon} color={foreground} size={18} />
        <Text variant="detailStrong" color={foreground}>
          {title}
        </Text>
      </Row>
      {message !== undefined && (
        <Text variant="detail" color={isNeutral ? 'muted' : foreground}>
          {message}
        </Text>
      )}
      {actions.length > 0 && (
        <Row wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} tone="link" size="small" {...action} />
          ))}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the labels of the padded buttons with the text above them.
  actions: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.xs, marginBottom: -SPACE.md },
});
