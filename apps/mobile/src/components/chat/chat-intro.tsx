import { formatGrade, formatValueRange, getValueRange } from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ComicName } from '@/components/comic/comic-name';
import { CoverImage } from '@/components/comic/cover-image';
import type { ComicProps } from '@/components/comic/done-comic-loader';
import { Column, Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/theme';

/** The comic that the chat is about, and what the expert can and cannot see. */
export function ChatIntro({ comic }: ComicProps): ReactNode {
  const value = formatValueRange(getValueRange(comic), comic.currency);
  return (
    <>
      <Panel style={styles.panel}>
        <Row gap="md">
          <CoverImage photoPath={comic.photoPath} style={styles.cover} />
          <Column fill>
            <ComicName comic={comic} variant="bodyStrong" />
            <Text variant="caption" color="muted">
              {`${formatGrade(comic.grade)} ${comic.conditionLabel} · ${value}`}
            </Text>
          </Column>
        </Row>
      </Panel>
      <Text variant="caption" color="muted" align="center">
        The expert is an AI. It knows this result, but sees neither your photo nor live sales.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.md },
  cover: { width: 36, borderRadius: RADIUS.badge },
});
