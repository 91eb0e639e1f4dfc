import { getCurrentDetails } from '@spinetick/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

import type { ComicProps } from './done-comic-loader';

export function ChecksSection({ comic }: ComicProps): ReactNode {
  const checks = getCurrentDetails(comic)?.checks ?? [];
  if (checks.length === 0) return null;

  return (
    <Section title="How we checked">
      <Column gap="sm">
        {checks.map(({ passed, text }, index) => (
          <Row key={index} gap="sm" align="flex-start">
            <View accessible role="img" aria-label={passed ? 'Passed' : 'Warning'}>
              <Icon
                icon={passed ? CircleCheck : TriangleAlert}
                color={passed ? 'good' : 'caution'}
                size={19}
              />
            </View>
            <Text variant="detail">{text}</Text>
          </Row>
        ))}
      </Column>
    </Section>
  );
}
