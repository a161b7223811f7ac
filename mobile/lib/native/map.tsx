import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapMarker,
  type MapStyleElement,
} from 'react-native-maps';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Position } from '@bunchline/core/geo/haversine.ts';

const CAMERA_ANIMATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** `center` is in the middle of the padded area. At `zoom` 0 the world is 256 pt wide. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface LineOverlay {
  id: string;
  segments: readonly (readonly Position[])[];
  color: string;
  width: number;
}

export interface MarkerOverlay {
  id: string;
  position: Position;
  /** Centred on `position`. It is rasterised once, so a new appearance needs a new `id`. */
  symbol: ReactNode;
}

/** Lines and markers are in drawing order. */
export interface MapScene {
  lines: LineOverlay[];
  markers: MarkerOverlay[];
  padding: EdgeInsets;
  isInteractive: boolean;
  onPress?: (position: Position) => void;
}

export interface TileMapProps extends MapScene {
  initialCamera: MapCamera;
  /** With null, the camera stays where it is. */
  camera: MapCamera | null;
  mapStyle: MapStyleElement[];
  onTilesLoaded: () => void;
  onCameraGesture: () => void;
}

export interface MapAdapter {
  /** Null in a build without a Google Maps key, where mounting the map would crash natively. */
  TileMap: ComponentType<TileMapProps> | null;
}

function convertPosition({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertPosition(center), zoom, heading: 0, pitch: 0 };
}

function GoogleLine({
  segments,
  color,
  width,
  zIndex,
}: LineOverlay & { zIndex: number }): ReactNode {
  // On iOS, a polyline whose coordinates become empty keeps its previous path.
  return segments
    .filter((segment) => segment.length >= 2)
    .map((segment, index) => (
      <Polyline
        key={index}
        coordinates={segment.map(convertPosition)}
        strokeColor={color}
        strokeWidth={width}
        lineCap="round"
        lineJoin="round"
        zIndex={zIndex}
      />
    ));
}

function GoogleMarker({ position, symbol, zIndex }: MarkerOverlay & { zIndex: number }): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={convertPosition(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      // Tracking rasterises the symbol on every frame.
      tracksViewChanges={false}
      onLayout={() => markerRef.current?.redraw()}
    >
      {symbol}
    </Marker>
  );
}

function GoogleMap({
  lines,
  markers,
  padding,
  isInteractive,
  initialCamera,
  camera,
  mapStyle,
  onPress,
  onTilesLoaded,
  onCameraGesture,
}: TileMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && camera) {
      mapRef.current?.animateCamera(convertCamera(camera), { duration: CAMERA_ANIMATION_MS });
    }
  }, [isReady, camera]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={convertCamera(initialCamera)}
      customMapStyle={mapStyle}
      mapPadding={isReady ? padding : undefined}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      onMapLoaded={onTilesLoaded}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) {
          onCameraGesture();
        }
      }}
      style={StyleSheet.absoluteFill}
    >
      {lines.map((line, index) => (
        <GoogleLine key={line.id} {...line} zIndex={index} />
      ))}
      {markers.map((marker, index) => (
        <GoogleMarker key={marker.id} {...marker} zIndex={index} />
      ))}
    </MapView>
  );
}

export function createMapAdapter(hasGoogleMapsKey: Record<'ios' | 'android', boolean>): MapAdapter {
  return { TileMap: Platform.select(hasGoogleMapsKey) ? GoogleMap : null };
}
