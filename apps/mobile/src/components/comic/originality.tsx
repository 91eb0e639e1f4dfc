import {
  applyOriginalityAnswer,
  type DoneComic,
  getCoverYear,
  getOriginality,
  getValueRange,
  isValuable,
  type OriginalityAnswer,
} from '@spinetick/core';
import Copy from 'lucide-react-native/icons/copy';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchCheck from 'lucide-react-native/icons/search-check';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FeatureRow } from '@/components/ui/feature-row';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { updateDoneComic } from '@/data/comics/comic-repository';
import { closeOverlay, presentOverlay } from '@/lib/overlay';
import { postToast } from '@/lib/toast';

import type { ComicProps } from './done-comic-loader';

const TITLE = 'Original or reprint?';

function saveAnswer(comicId: string, answer: OriginalityAnswer | null): Promise<void> {
  return updateDoneComic(comicId, (comic) => applyOriginalityAnswer(comic, answer));
}

async function submitAnswer(comic: DoneComic, answer: OriginalityAnswer | null): Promise<void> {
  await saveAnswer(comic.id, answer);
  closeOverlay();
  postToast(answer === null ? 'Answer cleared' : `Marked as ${answer}`, {
    label: 'Undo',
    onPress: () => saveAnswer(comic.id, comic.originalityAnswer),
  });
}

function OriginalityChecklist({ comic }: ComicProps): ReactNode {
  // The cover date of a comic that was read as a reprint may be the reprint's own.
  const originalYear =
    comic.details?.originality === 'reprint'
      ? 'the first printing’s year'
      : getCoverYear(comic.coverDate);

  return (
    <Column gap="md">
      <FeatureRow
        icon={ScanBarcode}
        title="Turn it over"
        message="A barcode or a modern price on the back points to a reprint."
      />
      <FeatureRow
        icon={TextSearch}
        title="Read the small print inside"
        message={`It is on the first page or inside the cover. A date after ${originalYear} means a reprint.`}
      />
      <FeatureRow
        icon={Ruler}
        title="Feel the paper"
        message="Old comics are on dull newsprint. Glossy white pages, or an odd page size, point to a reprint."
      />
      <Row wrap gap="sm">
        <Button
          grow
          label="It’s an original"
          tone="inverse"
          size="small"
          onPress={() => submitAnswer(comic, 'original')}
        />
        <Button
          grow
          label="It’s a reprint"
          tone="inverse"
          size="small"
          onPress={() => submitAnswer(comic, 'reprint')}
        />
      </Row>
      {comic.originalityAnswer !== null && (
        <Button
          label="Clear my answer"
          tone="link"
          size="small"
          onPress={() => submitAnswer(comic, null)}
        />
      )}
    </Column>
  );
}

/** The open question of an unconfirmed comic. */
export function OriginalityQuestion({ comic }: ComicProps): ReactNode {
  if (getOriginality(comic) !== 'unconfirmed') return null;
  return (
    <Panel gap="md">
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {TITLE}
        </Text>
        <Text variant="detail" color="muted">
          It looks very fresh for its age, and a reprint can look the same from the front. Totals
          count it as a reprint until you answer.
        </Text>
      </Column>
      <OriginalityChecklist comic={comic} />
    </Panel>
  );
}

/** The current verdict, and the way to overrule it. */
export function OriginalityNotice({ comic }: ComicProps): ReactNode {
  const originality = getOriginality(comic);
  if (originality === 'unconfirmed') return null;

  function presentChecklist(): void {
    presentOverlay(
      <Sheet title={TITLE}>
        <OriginalityChecklist comic={comic} />
      </Sheet>,
    );
  }

  if (comic.originalityAnswer !== null) {
    return (
      <Notice
        icon={SearchCheck}
        title={
          originality === 'original'
            ? 'You marked this as an original'
            : 'You marked this as a reprint'
        }
        actions={[{ label: 'Change answer', onPress: presentChecklist }]}
      />
    );
  }

  const checklistAction = { label: 'Check in three steps', onPress: presentChecklist };
  if (originality === 'reprint') {
    return (
      <Notice
        icon={Copy}
        tone="caution"
        title="Valued as a reprint"
        message="If we got that wrong, you can overrule it."
        actions={[checklistAction]}
      />
    );
  }

  const isWorthChecking = !comic.details?.slab && isValuable(getValueRange(comic), comic.currency);
  return (
    <Notice
      icon={SearchCheck}
      title={comic.details ? 'No signs of a reprint' : 'Valued as an original'}
      message={isWorthChecking ? 'A front cover can’t prove it’s an original.' : undefined}
      actions={[
        isWorthChecking
          ? checklistAction
          : { label: 'Is it a reprint?', onPress: presentChecklist },
      ]}
    />
  );
}
