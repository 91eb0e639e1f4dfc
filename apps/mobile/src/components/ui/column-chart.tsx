import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column, Row } from './flex';
import { Panel } from './panel';
import { Text } from './text';

export interface ChartColumn {
  axisLabel: string;
  valueLabel: string;
  value: number;
  isHighlighted: boolean;
}

interface ColumnChartProps {
  /** The chart's content in words, for screen readers. */
  description: string;
  columns: ChartColumn[];
}

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

export function ColumnChart({ description, columns }: ColumnChartProps): ReactNode {
  const { accent, line } = useColors();
  const maxValue = Math.max(...columns.map(({ value }) => value), Number.MIN_VALUE);

  return (
    <Panel accessible role="img" aria-label={description}>
      <Row align="flex-end">
        {columns.map(({ axisLabel, valueLabel, value, isHighlighted }) => {
          const labelProps = {
            variant: 'caption',
            color: isHighlighted ? 'text' : 'muted',
            align: 'center',
            maxFontSizeMultiplier: 1,
            style: styles.label,
          } as const;
          const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
          return (
            <Column key={axisLabel} fill gap="xs" align="center">
              <Text {...labelProps}>{valueLabel}</Text>
              <View
                style={[styles.bar, { height, backgroundColor: isHighlighted ? accent : line }]}
              />
              <Text {...labelProps}>{axisLabel}</Text>
            </Column>
          );
        })}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { width: '84%', borderRadius: RADIUS.badge },
  // A label may be wider than its column; neighbouring labels sit at different heights.
  label: { width: 56, maxWidth: 56, fontSize: 11 },
});
