import { useState, type ReactNode } from 'react';

import { MAP_STYLES } from '#mobile/constants/mapStyle.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { PlainPanel, type PlainPanelProps } from './PlainPanel.tsx';

/** Google Maps reports no tile errors, so the plain panel covers it until tiles have loaded. */
export function MapSurface(props: PlainPanelProps): ReactNode {
  const {
    lines,
    markers,
    padding,
    automaticCamera,
    isCameraManual,
    isInteractive,
    onPress,
    onCameraGesture,
  } = props;
  const { TileMap } = useServices().native.map;
  const { scheme } = useTheme();
  const isOnline = useIsOnline();
  const [hasTiles, setHasTiles] = useState(false);

  return (
    <>
      {TileMap && (isOnline || hasTiles) && (
        <TileMap
          lines={lines}
          markers={markers.map((marker) => ({ ...marker, id: `${marker.id}-${scheme}` }))}
          padding={padding}
          isInteractive={isInteractive}
          initialCamera={automaticCamera}
          // Android never reports loaded tiles while the camera keeps moving.
          camera={hasTiles && !isCameraManual ? automaticCamera : null}
          mapStyle={MAP_STYLES[scheme]}
          onPress={onPress}
          onTilesLoaded={() => setHasTiles(true)}
          onCameraGesture={onCameraGesture}
        />
      )}
      {!hasTiles && <PlainPanel {...props} />}
    </>
  );
}
