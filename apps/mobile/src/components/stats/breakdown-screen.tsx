import { useValue } from '@legendapp/state/react';
import { ERA_NAMES, ESTIMATE_DISCLAIMER, formatMoney } from '@spinetick/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';

import { ComicRow } from '@/components/library/comic-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Spinner } from '@/components/ui/icon';
import { LabeledValue } from '@/components/ui/labeled-value';
import { Panel, Section } from '@/components/ui/panel';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { type Breakdown, queryBreakdown } from '@/data/library/breakdown';
import { settings$ } from '@/data/stores/settings';
import { useLiveQuery } from '@/hooks/use-live-query';

import { GradeSpread, RunGaps, ValueBars } from './breakdown-sections';
import { breakdownScope$ } from './open-breakdown';
import { StatsFigures } from './stats-panel';

function BreakdownContent({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const { stats, byEra, byPublisher, gradeCounts, mostValuable, incompleteRuns } = breakdown;
  const { currency, averageValue } = stats;
  const eraGroups = byEra.map((group) => ({ ...group, name: `${ERA_NAMES[group.name]} Age` }));

  if (stats.doneCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="Nothing to chart yet"
        message="Charts appear once a comic here has been priced."
      />
    );
  }

  return (
    <>
      <Panel gap="md">
        <StatsFigures stats={stats} />
        <LabeledValue
          label="Average value"
          variant="heading"
          value={averageValue === null ? '–' : formatMoney(averageValue, currency)}
        />
      </Panel>
      <ValueBars title="Value by era" groups={eraGroups} currency={currency} />
      <ValueBars title="Value by publisher" groups={byPublisher} currency={currency} />
      <GradeSpread gradeCounts={gradeCounts} />
      {mostValuable.length > 0 && (
        <Section title="Most valuable">
          {mostValuable.map((comic) => (
            <ComicRow key={comic.id} comic={comic} />
          ))}
        </Section>
      )}
      <RunGaps runs={incompleteRuns} />
      <Text variant="caption" color="muted">
        {ESTIMATE_DISCLAIMER}
      </Text>
    </>
  );
}

export function BreakdownScreen(): ReactNode {
  const { title, filter } = useValue(breakdownScope$);
  const breakdown = useLiveQuery(queryBreakdown(filter, useValue(settings$.currency)));

  return (
    <Screen title="Breakdown">
      <Header title="Breakdown" />
      <ScreenBody>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {breakdown ? <BreakdownContent breakdown={breakdown} /> : <Spinner size="large" />}
      </ScreenBody>
    </Screen>
  );
}
