import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACE } from '@/constants/theme';
import type { PhotoDraft } from '@/data/photos/photo-draft';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { CROP_CORNERS, type CropCorner, toPixelRect } from '@/lib/crop';
import { centerRect, fitSize, rotateSize, type Size } from '@/lib/geometry';

import { FrameMask } from './frame-corners';

interface CropEditorProps {
  draft: PhotoDraft;
  /** `deltaX` and `deltaY` are fractions of the image's size. */
  onMoveCorner: (corner: CropCorner, deltaX: number, deltaY: number) => void;
}

const HANDLE_SIZE = 56;

function CropCanvas({
  draft,
  onMoveCorner,
  bounds,
}: CropEditorProps & { bounds: Size }): ReactNode {
  const { source, rotation, crop } = draft;

  // The image is inset by half a handle, so that each handle lies inside the touchable bounds.
  const imageBounds = { width: bounds.width - HANDLE_SIZE, height: bounds.height - HANDLE_SIZE };
  const size = fitSize(rotateSize(source, rotation), imageBounds);
  const { x, y } = centerRect(size, bounds);

  return (
    <>
      <View style={[styles.imageArea, size, { left: x, top: y }]}>
        <View style={[rotateSize(size, rotation), { transform: [{ rotate: `${rotation}deg` }] }]}>
          <Image
            source={{ uri: source.uri }}
            accessible
            accessibilityLabel="Your photo"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <FrameMask frame={toPixelRect(crop, size)} />
      </View>
      {CROP_CORNERS.map((corner) => {
        const handleId = `crop-handle-${corner.vertical}-${corner.horizontal}`;
        const pan = Gesture.Pan()
          .runOnJS(true)
          .minDistance(0)
          .onChange(({ changeX, changeY }) =>
            onMoveCorner(corner, changeX / size.width, changeY / size.height),
          );
        const position = {
          left: x + crop[corner.horizontal] * size.width - HANDLE_SIZE / 2,
          top: y + crop[corner.vertical] * size.height - HANDLE_SIZE / 2,
        };
        return (
          <GestureDetector key={handleId} gesture={pan}>
            <View testID={handleId} collapsable={false} style={[styles.handle, position]} />
          </GestureDetector>
        );
      })}
    </>
  );
}

export function CropEditor(props: CropEditorProps): ReactNode {
  const [bounds, measureBounds] = useMeasuredSize();
  return (
    <View onLayout={measureBounds} style={styles.editor}>
      {bounds && <CropCanvas bounds={bounds} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, marginHorizontal: SPACE.sm },
  imageArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  handle: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE, cursor: 'pointer' },
});
