import {
  type ConfidenceLevel,
  ERA_NAMES,
  FEATURE_NAMES,
  FEATURES,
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

export function IdentitySummary({
  comic,
  titleVariant,
}: ComicProps & { titleVariant: TextVariant }): ReactNode {
  const keyNote = getCurrentDetails(comic)?.keyNote;
  const originality = getOriginality(comic);

  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant={titleVariant}>
          {formatComicName(comic)}
        </Text>
        <Text variant="detail" color="muted">
          {`${comic.publisher} · ${formatCoverDate(comic.coverDate)}`}
        </Text>
      </Column>
      <Row wrap gap="xs">
        <ConfidenceTag confidence={comic.confidence} />
        <Tag text={`${ERA_NAMES[comic.era]} Age`} tone="accent" />
        {originality === 'reprint' && <Tag text="Reprint" tone="caution" />}
        {FEATURES.filter((feature) => comic.features.includes(feature)).map((feature) => (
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
