import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Column, Row } from './flex';
import { IconCircle } from './icon';
import { Text } from './text';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function FeatureRow({ icon, title, message }: FeatureRowProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <IconCircle icon={icon} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
