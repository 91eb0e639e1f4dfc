import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { ComicSearch } from '@/hooks/use-comic-search';

/** Says so when the results are close matches, or are limited to one publisher. */
export function SearchOutcomeNote({ search }: { search: ComicSearch }): ReactNode {
  if (!search.list) return null;
  const { outcome, stats } = search.list;

  if (outcome.kind === 'close' && stats.comicCount > 0) {
    return (
      <Text variant="detailStrong" color="muted">
        No exact match. Close matches:
      </Text>
    );
  }

  if (outcome.kind !== 'publisher' || outcome.otherMatchCount === 0) return null;
  const { publisher, otherMatchCount } = outcome;
  return (
    <Row wrap justify="space-between">
      <Text variant="detailStrong" color="muted">
        Published by {publisher}
      </Text>
      <Button
        label={`Show ${otherMatchCount} other ${otherMatchCount === 1 ? 'match' : 'matches'}`}
        tone="link"
        size="small"
        onPress={search.showOtherMatches}
      />
    </Row>
  );
}
