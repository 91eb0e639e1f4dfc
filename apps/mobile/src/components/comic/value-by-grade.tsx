import {
  formatCompactMoney,
  formatGrade,
  getCurrentDetails,
  getOriginality,
  getValueByGrade,
  hasTypedValue,
  isValueOutdated,
} from '@spinetick/core';
import type { ReactNode } from 'react';

import { ColumnChart } from '@/components/ui/column-chart';
import { Section } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

import type { ComicProps } from './done-comic-loader';

/** Renders nothing while the estimate does not describe the comic's value. */
export function ValueByGrade({ comic }: ComicProps): ReactNode {
  if (hasTypedValue(comic) || isValueOutdated(comic) || getOriginality(comic) === 'unconfirmed') {
    return null;
  }

  const valueNotes = getCurrentDetails(comic)?.valueNotes;
  const columns = getValueByGrade(comic).map(({ grade, midpoint }) => ({
    axisLabel: formatGrade(grade),
    valueLabel: formatCompactMoney(midpoint, comic.currency),
    value: midpoint,
    isHighlighted: grade === comic.grade,
  }));
  const description = columns.map(
    ({ axisLabel, valueLabel }) => `${valueLabel} in grade ${axisLabel}`,
  );

  return (
    <Section title="Value by grade">
      <ColumnChart description={description.join(', ')} columns={columns} />
      {Boolean(valueNotes) && <Text selectable>{valueNotes}</Text>}
    </Section>
  );
}
