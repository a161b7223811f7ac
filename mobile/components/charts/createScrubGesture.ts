import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

interface ScrubHandlers {
  /** `x` is the distance from the left edge of the detector's view. */
  onDrag: (x: number) => void;
  onTap: (x: number) => void;
}

/** A tap or a horizontal drag. A drag that starts vertically is left to the scroll view. */
export function createScrubGesture({ onDrag, onTap }: ScrubHandlers): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onDrag(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTap(x));
  return Gesture.Race(drag, tap);
}
