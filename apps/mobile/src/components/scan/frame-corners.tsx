import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Rect } from '@/lib/geometry';

const CORNER_POSITIONS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four yellow brackets in the corners of the parent. */
export function FrameCorners(): ReactNode {
  const borderColor = useColors().highlight;
  return CORNER_POSITIONS.map((position, index) => (
    <View key={index} style={[styles.corner, position, { borderColor }]} />
  ));
}

/** Dims the parent outside `frame`, and marks the frame's corners. */
export function FrameMask({ frame }: { frame: Rect }): ReactNode {
  const backgroundColor = useColors().scrim;
  const { x, y, width, height } = frame;
  const dimmedAreas: ViewStyle[] = [
    { top: 0, height: y, left: 0, right: 0 },
    { top: y + height, bottom: 0, left: 0, right: 0 },
    { top: y, height, left: 0, width: x },
    { top: y, height, left: x + width, right: 0 },
  ];

  return (
    <View style={[StyleSheet.absoluteFill, styles.mask]}>
      {dimmedAreas.map((area, index) => (
        <View key={index} style={[styles.area, area, { backgroundColor }]} />
      ))}
      <View
        style={[
          styles.area,
          {
            left: x - STROKE_WIDTH,
            top: y - STROKE_WIDTH,
            width: width + 2 * STROKE_WIDTH,
            height: height + 2 * STROKE_WIDTH,
          },
        ]}
      >
        <FrameCorners />
      </View>
    </View>
  );
}

const STROKE_WIDTH = 4;

const styles = StyleSheet.create({
  mask: { pointerEvents: 'none' },
  area: { position: 'absolute' },
  corner: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADIUS.field,
  },
});
