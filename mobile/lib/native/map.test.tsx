import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMapAdapter } from './map.tsx';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const start = { lat: 45, lon: 6 };
const camera = { center: start, zoom: 15 };

function renderMap(props, mapHandle = {}) {
  const { TileMap } = createMapAdapter({ ios: true, android: true });
  render(<TileMap lines={[]} markers={[]} initialCamera={camera} camera={null} {...props} />, {
    createNodeMock: () => mapHandle,
  });
  return screen.root;
}

it('offers no map when only the other platform has a key', () => {
  expect(createMapAdapter({ ios: true, android: true, [Platform.OS]: false }).TileMap).toBeNull();
});

it('uses Google Maps', () => {
  expect(renderMap({})).toHaveProp('provider', 'google');
});

it('draws a polyline for each segment that has at least two points', () => {
  const segments = [[start, { lat: 46, lon: 7 }], [start], []];

  const polylines = renderMap({ lines: [{ id: 'track', segments }] }).findAllByType('Polyline');

  expect(polylines.map(({ props }) => props.coordinates)).toEqual([
    [
      { latitude: 45, longitude: 6 },
      { latitude: 46, longitude: 7 },
    ],
  ]);
});

it('moves the camera only once the map is ready', () => {
  const animateCamera = jest.fn();
  const map = renderMap({ camera }, { animateCamera });
  expect(animateCamera).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');

  expect(animateCamera.mock.lastCall[0]).toMatchObject({ center: { latitude: 45 }, zoom: 15 });
});

it('tells a gesture from a camera animation', () => {
  const onCameraGesture = jest.fn();
  const map = renderMap({ onCameraGesture });

  fireEvent(map, 'regionChangeStart', {}, { isGesture: false });
  fireEvent(map, 'regionChangeStart', {}, { isGesture: true });

  expect(onCameraGesture).toHaveBeenCalledTimes(1);
});

it('reports the position of a press', () => {
  const onPress = jest.fn();
  const coordinate = { latitude: 46, longitude: 7 };

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { coordinate } });

  expect(onPress).toHaveBeenCalledWith({ lat: 46, lon: 7 });
});
