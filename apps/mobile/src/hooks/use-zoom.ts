import { useWindowDimensions, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_MS } from '@/constants/theme';
import { clamp } from '@/lib/geometry';

interface Zoom {
  /** Pinch to zoom, drag to pan, double-tap to toggle. */
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  toggleZoom: () => void;
}

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 6;

/** Limits a translation so that content of `length`, at `scale`, still covers the viewport. */
function limitOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms and pans a view that fills the window. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoom(): void {
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE, { duration: MOTION_MS }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    'worklet';
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  // Without averageTouches, Android follows one finger and the photo drifts during a pinch.
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(limitOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(limitOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).runOnJS(true).onEnd(toggleZoom);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width, scale.get()) },
      { translateY: limitOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle, toggleZoom };
}
