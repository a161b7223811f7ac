import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import type { MapCamera } from '#mobile/lib/native/map.tsx';

import { unprojectPoint, ZOOM_RANGE } from './projection.ts';

export interface PanelCameraOptions {
  automaticCamera: MapCamera;
  isCameraManual: boolean;
  isInteractive: boolean;
  onCameraGesture: () => void;
}

/** Pans and zooms the plain panel. */
export function usePanelCamera({
  automaticCamera,
  isCameraManual,
  isInteractive,
  onCameraGesture,
}: PanelCameraOptions): { camera: MapCamera; gesture: ComposedGesture } {
  const [manualCamera, setManualCamera] = useState(automaticCamera);
  const camera = isCameraManual ? manualCamera : automaticCamera;

  function handleStart(): void {
    setManualCamera(camera);
    onCameraGesture();
  }

  const pan = Gesture.Pan()
    .enabled(isInteractive)
    .runOnJS(true)
    .averageTouches(true)
    .onStart(handleStart)
    .onChange(({ changeX, changeY }) =>
      setManualCamera((current) => ({
        ...current,
        center: unprojectPoint({ x: -changeX, y: -changeY }, current),
      })),
    );
  const pinch = Gesture.Pinch()
    .enabled(isInteractive)
    .runOnJS(true)
    .onStart(handleStart)
    .onChange(({ scaleChange }) =>
      setManualCamera((current) => ({
        ...current,
        zoom: clamp(current.zoom + Math.log2(scaleChange), ZOOM_RANGE.min, ZOOM_RANGE.max),
      })),
    );
  return { camera, gesture: Gesture.Simultaneous(pan, pinch) };
}
