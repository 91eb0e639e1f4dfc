import {
  formatGrade,
  formatValueRange,
  getGradeAbbreviation,
  getIfOriginalRange,
  getValueRange,
  getValueTier,
  hasTypedValue,
  isValueOutdated,
  SHORT_DISCLAIMER,
  type ValueTier,
} from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { LabeledValue } from '@/components/ui/labeled-value';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import type { ComicProps } from './done-comic-loader';

const TIER_SENTENCES: Record<ValueTier, string> = {
  common: 'A common comic: good to read or keep, but not worth much to sell.',
  notable: 'Worth a closer look: check recent sales before you sell or give it away.',
  valuable: 'Worth a professional’s look: protect it, and get an opinion before you sell.',
};

/** A longer range is set in smaller type, to stay on one line on a phone. */
const MAX_LARGE_RANGE_LENGTH = 15;

function ValueFigures({ comic }: ComicProps): ReactNode {
  const range = formatValueRange(getValueRange(comic), comic.currency);
  const ifOriginalRange = getIfOriginalRange(comic);
  const isTyped = hasTypedValue(comic);

  if (ifOriginalRange) {
    return (
      <>
        <LabeledValue
          label={`${isTyped ? 'Your value' : 'If a reprint'} · ${comic.currency}`}
          value={range}
          variant="heading"
        />
        <LabeledValue
          label={`If original · ${comic.estimate.currency}`}
          value={formatValueRange(ifOriginalRange, comic.estimate.currency)}
          variant="heading"
          caption={SHORT_DISCLAIMER}
        />
      </>
    );
  }

  return (
    <LabeledValue
      label={`${isTyped ? 'Your value' : 'Estimated value'} · ${comic.currency}`}
      value={range}
      variant={range.length > MAX_LARGE_RANGE_LENGTH ? 'heading' : 'title'}
      caption={isTyped ? 'Entered by you, not an appraisal' : SHORT_DISCLAIMER}
    />
  );
}

/** The grade beside the value, drawn like a slab's label, and what the value means for a beginner. */
export function ValueBlock({ comic }: ComicProps): ReactNode {
  const { text } = useColors();
  const isValueSettled = !getIfOriginalRange(comic) && !isValueOutdated(comic);
  const tier = isValueSettled ? getValueTier(getValueRange(comic), comic.currency) : null;

  return (
    <Column gap="sm">
      <Row
        role="group"
        aria-label="Grade and value"
        align="stretch"
        style={[styles.block, { borderColor: text }]}
      >
        <Column align="center" justify="center" style={[styles.grade, { backgroundColor: text }]}>
          <Row wrap gap="xs" align="baseline" justify="center">
            <Text variant="hero" color="page">
              {formatGrade(comic.grade)}
            </Text>
            <Text variant="badge" color="page">
              {getGradeAbbreviation(comic.grade)}
            </Text>
          </Row>
          <Text variant="detailStrong" color="page" align="center">
            {comic.conditionLabel}
          </Text>
        </Column>
        <Column fill gap="md" justify="center" style={styles.value}>
          <ValueFigures comic={comic} />
        </Column>
      </Row>
      {tier && <Text variant="detail">{TIER_SENTENCES[tier]}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderWidth: 2, borderRadius: RADIUS.field, overflow: 'hidden' },
  grade: { minWidth: 100, maxWidth: '42%', padding: SPACE.md, paddingTop: SPACE.sm },
  value: { padding: SPACE.md },
});
