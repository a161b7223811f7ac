import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface Size {
  width: number;
  height: number;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Pinch, double tap and pan for `content` centred in `container`. A vertical swipe dismisses it. */
export function useZoomGesture(content: Size, container: Size, onDismiss: () => void): ZoomGesture {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `targetScale` and the nearest offset that leaves no gap beside the content. */
  function animateTo(targetScale: number, x: number, y: number): void {
    'worklet';
    const maxX = Math.max(0, (content.width * targetScale - container.width) / 2);
    const maxY = Math.max(0, (content.height * targetScale - container.height) / 2);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
  }

  function animateIntoBounds(): void {
    'worklet';
    animateTo(clamp(scale.get(), 1, MAX_SCALE), offsetX.get(), offsetY.get());
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      // Keeps the point between the fingers stationary.
      const x = focalX - container.width / 2;
      const y = focalY - container.height / 2;
      offsetX.set(x + (offsetX.get() - x) * scaleChange);
      offsetY.set(y + (offsetY.get() - y) * scaleChange);
      scale.set(scale.get() * scaleChange);
    })
    .onEnd(animateIntoBounds);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      'worklet';
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        animateIntoBounds();
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateTo(
        targetScale,
        (container.width / 2 - x) * (targetScale - 1),
        (container.height / 2 - y) * (targetScale - 1),
      );
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomStyle };
}
