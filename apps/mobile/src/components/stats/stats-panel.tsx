import {
  describeOmissions,
  formatAverageGrade,
  formatCount,
  formatMoney,
  formatValueRange,
  type Stats,
} from '@spinetick/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { LabeledValue } from '@/components/ui/labeled-value';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { ComicList } from '@/data/library/comic-list';

import { openBreakdown } from './open-breakdown';

/** The totals of any set of comics, and what they leave out. */
export function StatsFigures({ stats }: { stats: Stats }): ReactNode {
  const omissions = describeOmissions(stats);
  return (
    <Column gap="sm" style={styles.figures}>
      <Row wrap gap="xs" align="flex-start">
        <LabeledValue
          label="Estimated value"
          value={formatMoney(stats.totalMidpoint, stats.currency)}
          caption={
            stats.averageValue === null
              ? 'Nothing priced'
              : formatValueRange(stats.total, stats.currency)
          }
          style={styles.figures}
        />
        <Row wrap gap="md" align="flex-start" style={styles.counts}>
          <LabeledValue label="Comics" value={stats.comicCount.toLocaleString('en-US')} />
          <LabeledValue label="Avg grade" value={formatAverageGrade(stats)} />
        </Row>
      </Row>
      {omissions.length > 0 && (
        <Text variant="caption" color="muted">
          {omissions.join('\n')}
        </Text>
      )}
    </Column>
  );
}

function describeStats(stats: Stats): string {
  const parts = [
    formatCount(stats.comicCount, 'comic'),
    `estimated value ${formatMoney(stats.totalMidpoint, stats.currency)}`,
    formatValueRange(stats.total, stats.currency),
    `average grade ${formatAverageGrade(stats)}`,
    ...describeOmissions(stats),
  ];
  return `Breakdown: ${parts.join(', ')}`;
}

/** The header of a list. A tap opens the breakdown of the listed comics under `title`. */
export function StatsPanel({
  list,
  title,
}: {
  list: ComicList | undefined;
  title: string;
}): ReactNode {
  if (!list) return <Panel style={styles.skeleton} />;
  return (
    <Touchable
      label={describeStats(list.stats)}
      onPress={() => openBreakdown({ title, filter: list.selection.filter })}
      style={styles.touchable}
    >
      <Panel>
        <StatsFigures stats={list.stats} />
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="muted" size={16} />
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, flexShrink: 1 },
  chevron: { position: 'absolute', top: 45, right: SPACE.md },
  counts: { flexShrink: 1 },
  touchable: { borderRadius: RADIUS.panel },
  skeleton: { height: 101 },
});
