import { formatCount, formatMoney, formatRunGaps, MAX_GRADE } from '@spinetick/core';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ColumnChart } from '@/components/ui/column-chart';
import { Column, Row } from '@/components/ui/flex';
import { Panel, Section } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { GradeCount, Run, ValueGroup } from '@/data/library/breakdown';

interface ExpandableSectionProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

const INITIAL_ITEM_COUNT = 6;

/** Shows the first items, and more on request. It renders nothing for an empty list. */
function ExpandableSection<Item>({
  title,
  items,
  renderItem,
}: ExpandableSectionProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Panel gap="lg">
        {items.slice(0, visibleCount).map(renderItem)}
        {items.length > visibleCount && (
          <Button
            label="Show more"
            tone="link"
            size="small"
            onPress={() => setVisibleCount(visibleCount * 4)}
          />
        )}
      </Panel>
    </Section>
  );
}

interface ValueBarsProps {
  title: string;
  groups: ValueGroup[];
  currency: string;
}

export function ValueBars({ title, groups, currency }: ValueBarsProps): ReactNode {
  const maxValue = Math.max(...groups.map((group) => group.totalMidpoint), Number.MIN_VALUE);
  return (
    <ExpandableSection
      title={title}
      items={groups}
      renderItem={({ name, comicCount, totalMidpoint }) => (
        <Column key={name} gap="xs">
          <Row justify="space-between" gap="sm">
            <Column fill>
              <Text variant="detailStrong">
                {name}
                <Text
                  variant="detail"
                  color="muted"
                >{` · ${formatCount(comicCount, 'comic')}`}</Text>
              </Text>
            </Column>
            <Text variant="badge">{formatMoney(totalMidpoint, currency)}</Text>
          </Row>
          <ProgressBar fraction={totalMidpoint / maxValue} />
        </Column>
      )}
    />
  );
}

export function GradeSpread({ gradeCounts }: { gradeCounts: GradeCount[] }): ReactNode {
  const columns = Array.from({ length: MAX_GRADE + 1 }, (_, gradePoint) => {
    const value = gradeCounts.find((count) => count.gradePoint === gradePoint)?.comicCount ?? 0;
    return {
      axisLabel: gradePoint === 0 ? '0.5' : String(gradePoint),
      valueLabel: value > 0 ? String(value) : '',
      value,
      isHighlighted: value > 0,
    };
  });
  const description = columns
    .filter(({ value }) => value > 0)
    .map(({ axisLabel, value }) => `${formatCount(value, 'comic')} in grade ${axisLabel}`);

  return (
    <Section title="Spread of grades">
      <ColumnChart description={description.join(', ')} columns={columns} />
    </Section>
  );
}

export function RunGaps({ runs }: { runs: Run[] }): ReactNode {
  return (
    <ExpandableSection
      title="Gaps in your runs"
      items={runs}
      renderItem={({ series, volumeYear, issueCount, gaps }) => (
        <Column key={`${series}:${volumeYear}`}>
          <Text variant="bodyStrong">
            {volumeYear === null ? series : `${series} (${volumeYear})`}
          </Text>
          <Text variant="detail" color="muted">
            {`${formatCount(issueCount, 'issue')}, ${formatRunGaps(gaps)}`}
          </Text>
        </Column>
      )}
    />
  );
}
