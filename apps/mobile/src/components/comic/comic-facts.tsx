import { describeSlab, formatCoverDate } from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { LabeledValue } from '@/components/ui/labeled-value';
import { SPACE } from '@/constants/theme';
import { queryCollections } from '@/data/collections/collection-repository';
import { queryMemberCounts } from '@/data/collections/memberships';
import { useColors } from '@/hooks/use-colors';
import { useLiveQuery } from '@/hooks/use-live-query';

import type { ComicProps } from './done-comic-loader';

export function ComicFacts({ comic }: ComicProps): ReactNode {
  const collections = useLiveQuery(queryCollections()) ?? [];
  const memberCounts = useLiveQuery(queryMemberCounts([comic.id]));
  const collectionNames = collections
    .filter(({ id }) => memberCounts?.has(id))
    .map(({ name }) => name);
  const slab = comic.details?.slab;

  const facts = [
    { label: 'Publisher', value: comic.publisher, style: styles.half },
    { label: 'Cover date', value: formatCoverDate(comic.coverDate), style: styles.half },
    { label: 'Story', value: comic.title || 'Unknown', style: styles.half },
    { label: 'Variant', value: comic.variant || 'None', style: styles.half },
    { label: 'Characters', value: comic.characters.join(', '), style: styles.full },
    { label: 'Slab', value: slab ? describeSlab(slab) : '', style: styles.full },
    { label: 'In collections', value: collectionNames.join(', '), style: styles.full },
  ];

  return (
    <Row wrap align="flex-start" style={[styles.facts, { borderColor: useColors().line }]}>
      {facts
        .filter(({ value }) => value !== '')
        .map((fact) => (
          <LabeledValue key={fact.label} variant="body" {...fact} />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: SPACE.md, paddingVertical: SPACE.lg, borderTopWidth: 1, borderBottomWidth: 1 },
  half: { width: '50%', paddingRight: SPACE.md },
  full: { width: '100%' },
});
