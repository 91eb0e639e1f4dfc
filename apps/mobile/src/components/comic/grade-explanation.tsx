import {
  type AnalysisDetails,
  formatGrade,
  MAX_GRADE,
  MIN_GRADE,
  type PhotoProblem,
} from '@spinetick/core';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import type { ComicProps } from './done-comic-loader';

const RETAKE_HINTS: Record<PhotoProblem, string> = {
  blur: 'It is blurred: hold the phone still.',
  glare: 'It has glare: turn the cover away from the light.',
  dark: 'It is dark: move to a window or use the torch.',
  cut_off: 'Part of the cover is cut off: get all four corners in.',
};

function toScalePercent(grade: number): number {
  return ((grade - MIN_GRADE) / (MAX_GRADE - MIN_GRADE)) * 100;
}

function GradeScale({ comic, details }: ComicProps & { details: AnalysisDetails }): ReactNode {
  const { line, accent, page } = useColors();
  const { gradeLow, gradeHigh } = details;
  const exactSource = details.slab ? 'From the slab’s label' : `Grade ${formatGrade(gradeLow)}`;
  const range =
    gradeLow === gradeHigh
      ? exactSource
      : `Likely ${formatGrade(gradeLow)} – ${formatGrade(gradeHigh)}`;

  return (
    <Column gap="sm">
      <View style={[styles.track, { backgroundColor: line }]}>
        <View
          style={[
            styles.range,
            {
              left: `${toScalePercent(gradeLow)}%`,
              right: `${100 - toScalePercent(gradeHigh)}%`,
              backgroundColor: accent,
            },
          ]}
        />
        <View
          style={[
            styles.marker,
            { left: `${toScalePercent(comic.grade)}%`, backgroundColor: accent, borderColor: page },
          ]}
        />
      </View>
      <Row justify="space-between" gap="sm">
        <Text variant="caption" color="muted">
          0.5 Poor
        </Text>
        <Text variant="caption" align="center">
          {range}
        </Text>
        <Text variant="caption" color="muted" align="right">
          10 Mint
        </Text>
      </Row>
    </Column>
  );
}

/** The likely range, the grading notes and the limits of grading from one photo. */
export function GradeExplanation({ comic }: ComicProps): ReactNode {
  const { details, estimate } = comic;
  const retakeHints = (details?.photoProblems ?? []).map((problem) => RETAKE_HINTS[problem]);

  return (
    <>
      {details && <GradeScale comic={comic} details={details} />}
      {comic.grade !== estimate.grade && (
        <Text variant="detailStrong">
          {`You graded it ${formatGrade(comic.grade)}. The estimate was ${formatGrade(estimate.grade)}.`}
        </Text>
      )}
      {comic.gradeNotes !== '' && <Text selectable>{comic.gradeNotes}</Text>}
      <Text variant="detail" color="muted">
        Assumes a complete, unrestored book. Only the front was seen.
      </Text>
      {retakeHints.length > 0 && (
        <Notice
          icon={Camera}
          title="A retake could sharpen this grade"
          message={retakeHints.join(' ')}
        />
      )}
    </>
  );
}

const MARKER_SIZE = 18;

const styles = StyleSheet.create({
  track: { height: 8, justifyContent: 'center', marginTop: SPACE.sm, borderRadius: RADIUS.full },
  range: { position: 'absolute', height: 8, opacity: 0.5, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.full,
  },
});
