import { formatGrade, formatValueRange, getValueRange } from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ComicName } from '@/components/comic/comic-name';
import { CoverImage } from '@/components/comic/cover-image';
import { ScanActionButton } from '@/components/scan/scan-action';
import { SCAN_STATE_WORDING } from '@/components/scan/scan-wording';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COVER_ASPECT_RATIO } from '@/constants/layout';
import { RADIUS, SPACE } from '@/constants/theme';
import type { ComicSummary, DoneSummary, UnfinishedSummary } from '@/data/library/comic-summaries';
import { useScanState } from '@/hooks/use-scan-state';
import { openComic } from '@/lib/navigation';

import { describeSummary, formatMidpoint, getReviewLabel } from './summary-wording';

export const COMIC_ROW_HEIGHT = 66;

function RowTouchable({
  comic,
  label,
  children,
}: {
  comic: ComicSummary;
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Touchable label={label} onPress={() => openComic(comic.id)} style={styles.row}>
      <CoverImage photoPath={comic.photoPath} style={styles.cover} />
      {children}
    </Touchable>
  );
}

function DoneRow({ comic }: { comic: DoneSummary }): ReactNode {
  const reviewLabel = getReviewLabel(comic);
  return (
    <RowTouchable comic={comic} label={describeSummary(comic)}>
      <Row fill wrap justify="flex-end" style={styles.columns}>
        <Column style={styles.identity}>
          <ComicName comic={comic} variant="bodyStrong" />
          <Text variant="caption" color="muted">
            {`${comic.publisher} · grade\u00a0${formatGrade(comic.grade)}`}
          </Text>
          {reviewLabel !== null && (
            <Text variant="caption" color="caution">
              {reviewLabel}
            </Text>
          )}
        </Column>
        <Column align="flex-end" style={styles.value}>
          <Text variant="heading">{formatMidpoint(comic)}</Text>
          <Text variant="caption" color="muted" align="right">
            {formatValueRange(getValueRange(comic), comic.currency)}
          </Text>
        </Column>
      </Row>
    </RowTouchable>
  );
}

function UnfinishedRow({ comic }: { comic: UnfinishedSummary }): ReactNode {
  const state = useScanState(comic.status);
  const { caption } = SCAN_STATE_WORDING[state];
  return (
    <>
      <RowTouchable comic={comic} label={`Photo: ${caption}`}>
        <Text variant="bodyStrong" color={state === 'failed' ? 'destructive' : 'muted'}>
          {caption}
        </Text>
      </RowTouchable>
      <ScanActionButton comicId={comic.id} state={state} />
    </>
  );
}

/** `children` are controls at the trailing edge. */
export function ComicRow({
  comic,
  children,
}: {
  comic: ComicSummary;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row>
      {comic.status === 'done' ? <DoneRow comic={comic} /> : <UnfinishedRow comic={comic} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.badge,
  },
  cover: { width: COMIC_ROW_HEIGHT * COVER_ASPECT_RATIO, borderRadius: RADIUS.badge },
  columns: { columnGap: SPACE.sm },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  value: { maxWidth: '100%' },
});
