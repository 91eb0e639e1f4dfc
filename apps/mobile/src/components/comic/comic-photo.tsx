import { type Defect, DEFECT_ZONES } from '@spinetick/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Row } from '@/components/ui/flex';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';

import { CoverImage } from './cover-image';
import { DefectPin } from './defect-list';
import type { ComicProps } from './done-comic-loader';

/** Aligns the pins of a cell with the nearest edge of the cover, by row or column index. */
const ALIGNMENTS = ['flex-start', 'center', 'flex-end'] as const;

function DefectPins({ defects }: { defects: Defect[] }): ReactNode {
  return (
    <Row wrap aria-hidden style={[StyleSheet.absoluteFill, styles.grid]}>
      {DEFECT_ZONES.map((zone, zoneIndex) => (
        <Row
          key={zone}
          wrap
          justify={ALIGNMENTS[zoneIndex % 3]}
          style={[styles.zone, { alignContent: ALIGNMENTS[Math.floor(zoneIndex / 3)] }]}
        >
          {defects.map(
            (defect, index) => defect.zone === zone && <DefectPin key={index} number={index + 1} />,
          )}
        </Row>
      ))}
    </Row>
  );
}

interface ComicPhotoProps extends ComicProps {
  hasPins?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole photo. A tap opens it full screen. */
export function ComicPhoto({ comic, hasPins, style }: ComicPhotoProps): ReactNode {
  return (
    <Touchable
      label={hasPins ? 'View photo and its defects' : 'View photo'}
      onPress={() => router.push(`/comic/${comic.id}/photo`)}
      style={[styles.photo, style]}
    >
      <CoverImage photoPath={comic.photoPath} size="full">
        {hasPins && <DefectPins defects={comic.details?.defects ?? []} />}
      </CoverImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.cover },
  grid: { padding: SPACE.xs },
  zone: { width: '33.3%', height: '33.3%' },
});
