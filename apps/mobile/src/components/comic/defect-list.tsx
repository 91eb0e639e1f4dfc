import {
  type Defect,
  DEFECT_NAMES,
  type DefectSeverity,
  type DefectZone,
  type DoneComic,
  formatGrade,
  getDefectGradeCap,
} from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import type { ComicProps } from './done-comic-loader';

const SEVERITY_NAMES: Record<DefectSeverity, string> = {
  slight: 'Slight',
  moderate: 'Moderate',
  heavy: 'Heavy',
};

const ZONE_NAMES: Record<DefectZone, string> = {
  top_left: 'top left',
  top: 'top edge',
  top_right: 'top right',
  spine: 'along the spine',
  centre: 'centre',
  right: 'right edge',
  bottom_left: 'bottom left',
  bottom: 'bottom edge',
  bottom_right: 'bottom right',
};

export function DefectPin({ number }: { number: number }): ReactNode {
  const { highlight, onBadge } = useColors();
  return (
    <View style={[styles.pin, { backgroundColor: highlight, borderColor: onBadge }]}>
      <Text variant="detailStrong" color="onBadge" maxFontSizeMultiplier={1}>
        {number}
      </Text>
    </View>
  );
}

/** A slab's label and the user's own grade are not capped by defects. */
function isGradeCappedBy(comic: DoneComic, defect: Defect): boolean {
  const isEstimatedGrade = !comic.details?.slab?.grade && !comic.editedFields.includes('grade');
  return isEstimatedGrade && getDefectGradeCap(defect) === comic.grade;
}

export function DefectList({ comic }: ComicProps): ReactNode {
  const defects = comic.details?.defects ?? [];
  if (defects.length === 0) return null;

  return (
    <Column gap="md">
      {defects.map((defect, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <DefectPin number={index + 1} />
          <Column fill>
            <Text variant="detailStrong">{DEFECT_NAMES[defect.kind]}</Text>
            <Text variant="caption" color="muted">
              {`${SEVERITY_NAMES[defect.severity]} · ${ZONE_NAMES[defect.zone]}`}
            </Text>
            {isGradeCappedBy(comic, defect) && (
              <Text variant="caption" color="caution">
                {`Caps the grade at ${formatGrade(comic.grade)}`}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
});
