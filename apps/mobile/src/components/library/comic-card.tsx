import { formatGrade } from '@spinetick/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ComicName } from '@/components/comic/comic-name';
import { CoverImage } from '@/components/comic/cover-image';
import { ScanActionButton } from '@/components/scan/scan-action';
import { ScanStateOverlay } from '@/components/scan/scan-state-overlay';
import { SCAN_STATE_WORDING } from '@/components/scan/scan-wording';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { type ColorName, RADIUS, SPACE } from '@/constants/theme';
import type { ComicSummary, DoneSummary, UnfinishedSummary } from '@/data/library/comic-summaries';
import { useColors } from '@/hooks/use-colors';
import { useScanState } from '@/hooks/use-scan-state';

import { describeSummary, formatMidpoint, getReviewLabel } from './summary-wording';

export const CAPTION_HEIGHT = 44;

interface CardProps<Summary> extends Pick<TouchableProps, 'onPress' | 'onLongPress'> {
  comic: Summary;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
}

interface CoverBadgeProps {
  text: string;
  color?: ColorName;
  background: ColorName;
  style: StyleProp<ViewStyle>;
}

function CoverBadge({ text, color = 'onBadge', background, style }: CoverBadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }, style]}>
      <Text variant="badge" color={color}>
        {text}
      </Text>
    </View>
  );
}

function CardTouchable({
  isSelected,
  children,
  ...props
}: TouchableProps & { isSelected?: boolean }): ReactNode {
  const { accent, scrim, badge } = useColors();
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      style={styles.card}
      {...props}
    >
      {children}
      {isSelectable && (
        <View
          style={[
            styles.checkbox,
            { borderColor: badge, backgroundColor: isSelected ? accent : scrim },
          ]}
        >
          {isSelected && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
      )}
    </Touchable>
  );
}

function DoneCard({ comic, ...props }: CardProps<DoneSummary>): ReactNode {
  const reviewLabel = getReviewLabel(comic);
  const isConfirmedKey = comic.isKey === 1 && comic.isUnconfirmed === 0;

  return (
    <CardTouchable label={describeSummary(comic)} {...props}>
      <CoverImage photoPath={comic.photoPath}>
        <CoverBadge text={formatGrade(comic.grade)} background="badge" style={styles.bottomLeft} />
        {isConfirmedKey && (
          <CoverBadge text="KEY" background="highlight" style={styles.bottomRight} />
        )}
        {reviewLabel !== null && (
          <CoverBadge
            text={reviewLabel}
            color="caution"
            background="cautionTint"
            style={styles.topLeft}
          />
        )}
      </CoverImage>
      <View style={styles.caption}>
        <ComicName comic={comic} variant="detailStrong" />
        <Text variant="detail" color="muted">
          {formatMidpoint(comic)}
        </Text>
      </View>
    </CardTouchable>
  );
}

function UnfinishedCard({ comic, ...props }: CardProps<UnfinishedSummary>): ReactNode {
  const state = useScanState(comic.status);
  const { caption } = SCAN_STATE_WORDING[state];

  return (
    <>
      <CardTouchable label={`Photo: ${caption}`} {...props}>
        <CoverImage photoPath={comic.photoPath}>
          <ScanStateOverlay state={state} caption={caption} />
        </CoverImage>
      </CardTouchable>
      <View style={styles.scanAction}>
        <ScanActionButton comicId={comic.id} state={state} />
      </View>
    </>
  );
}

export function ComicCard({ comic, ...props }: CardProps<ComicSummary>): ReactNode {
  return comic.status === 'done' ? (
    <DoneCard comic={comic} {...props} />
  ) : (
    <UnfinishedCard comic={comic} {...props} />
  );
}

const BADGE_INSET = 5;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.cover },
  caption: { minHeight: CAPTION_HEIGHT, paddingTop: SPACE.xs + SPACE.xxs },
  scanAction: { minHeight: CAPTION_HEIGHT },
  badge: {
    position: 'absolute',
    paddingHorizontal: SPACE.xs + SPACE.xxs,
    borderRadius: RADIUS.badge,
  },
  topLeft: { top: BADGE_INSET, left: BADGE_INSET },
  bottomLeft: { bottom: BADGE_INSET, left: BADGE_INSET },
  bottomRight: { bottom: BADGE_INSET, right: BADGE_INSET },
  checkbox: {
    position: 'absolute',
    top: BADGE_INSET,
    right: BADGE_INSET,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
});
