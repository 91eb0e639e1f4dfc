import {
  type ConfidenceLevel,
  ERA_NAMES,
  FEATURE_NAMES,
  type Feature,
  formatComicName,
  formatCoverDate,
  getConfidenceLevel,
  getCurrentDetails,
  getOriginality,
  isKeyFeature,
} from '@spinetick/core';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ComponentProps, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/constants/theme';

import type { ComicProps } from './done-comic-loader';

const CONFIDENCE_TAGS: Record<ConfidenceLevel, ComponentProps<typeof Tag>> = {
  high: { text: 'High confidence', tone: 'good', icon: ShieldCheck },
  medium: { text: 'Medium confidence', tone: 'caution', icon: ShieldQuestionMark },
  low: { text: 'Low confidence', tone: 'destructive', icon: ShieldAlert },
};

function ConfidenceTag({ confidence }: { confidence: number }): ReactNode {
  const tag = CONFIDENCE_TAGS[getConfidenceLevel(confidence)];
  // Rounding down keeps 0.799 from reading "Medium confidence · 80%".
  const percent = Math.floor(Math.round(confidence * 10_000) / 100);
  return <Tag {...tag} text={`${tag.text} · ${percent}%`} />;
}

/** Short tags go first, so that they share a line with the era's. */
function compareNameLengths(first: Feature, second: Feature): number {
  return FEATURE_NAMES[first].length - FEATURE_NAMES[second].length;
}

/** A longer name is set in smaller type. */
const MAX_LARGE_NAME_LENGTH = 40;

export function IdentityHeading({
  comic,
  variant,
}: ComicProps & { variant: TextVariant }): ReactNode {
  const name = formatComicName(comic);
  return (
    <Column gap="xs">
      <Text
        role="heading"
        aria-level={2}
        variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : variant}
      >
        {name}
      </Text>
      <Text variant="detail" color="muted">
        {`${comic.publisher} · ${formatCoverDate(comic.coverDate)}`}
      </Text>
    </Column>
  );
}

/** Confidence, era and features, and why the comic is a key. */
export function IdentityTags({ comic }: ComicProps): ReactNode {
  const keyNote = getCurrentDetails(comic)?.keyNote;
  const originality = getOriginality(comic);

  return (
    <Column gap="sm">
      <Row wrap gap="xs">
        <ConfidenceTag confidence={comic.confidence} />
        <Tag text={`${ERA_NAMES[comic.era]} Age`} tone="accent" />
        {originality === 'reprint' && <Tag text="Reprint" tone="caution" />}
        {[...comic.features].sort(compareNameLengths).map((feature) => (
          <Tag
            key={feature}
            text={FEATURE_NAMES[feature]}
            tone={isKeyFeature(feature) ? 'highlight' : 'accent'}
          />
        ))}
        {comic.userCorrected && <Tag text="Corrected by you" tone="neutral" icon={Pencil} />}
      </Row>
      {Boolean(keyNote) && (
        <Text variant="detail">
          {originality === 'unconfirmed' ? `If original: ${keyNote}` : keyNote}
        </Text>
      )}
    </Column>
  );
}
