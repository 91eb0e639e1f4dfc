import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';

import { COVER_ASPECT_RATIO } from '@/constants/layout';
import { capturePhoto } from '@/data/photos/photo-sources';
import type { CapturedPhoto } from '@/hooks/use-lot-shots';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { getFrameCrop } from '@/lib/crop';
import { centerRect, fitSize, type Rect, scaleSize, type Size } from '@/lib/geometry';

import { FrameMask } from './frame-corners';

export interface ViewfinderHandle {
  /** Resolves with the photo and the crop that the guide frame marks on it. */
  takePhoto(): Promise<CapturedPhoto>;
}

interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

/** The guide frame leaves room for the crop's margin, because iOS crops a photo to the preview. */
const FRAME_FRACTION = 0.88;

/** A wider preview would hide the top and bottom of a 3:4 sensor, and cost resolution. */
const MAX_ASPECT_RATIO = 3 / 4;

function getGuideFrame(viewfinder: Size): Rect {
  const frameSize = fitSize(
    { width: COVER_ASPECT_RATIO, height: 1 },
    scaleSize(viewfinder, FRAME_FRACTION),
  );
  return centerRect(frameSize, viewfinder);
}

/**
 * A phone orients a photo by gravity and the preview by the screen. They disagree when rotation is
 * locked or the phone is held flat, and the guide frame then marks the wrong pixels.
 */
function isRotatedFromPreview(photo: Size): boolean {
  const isLandscape = ({ width, height }: Size): boolean => width > height;
  return Platform.OS !== 'web' && isLandscape(photo) !== isLandscape(Dimensions.get('screen'));
}

export function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [bounds, measureBounds] = useMeasuredSize();
  const size = bounds && {
    width: Math.min(bounds.width, bounds.height * MAX_ASPECT_RATIO),
    height: bounds.height,
  };
  const isFocused = useIsFocused();

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current || !size) throw new Error('takePhoto() was called before onReady.');
      const source = await capturePhoto(cameraRef.current);
      if (isRotatedFromPreview(source)) return { source };
      return { source, crop: getFrameCrop(getGuideFrame(size), size, source) };
    },
  }));

  return (
    <View onLayout={measureBounds} style={styles.container}>
      <View style={[styles.viewfinder, size]}>
        {isFocused && (
          <CameraView
            ref={cameraRef}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={onReady}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        {size && <FrameMask frame={getGuideFrame(size)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  viewfinder: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
