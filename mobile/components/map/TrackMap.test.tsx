import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { FakeMap } from '@bunchline/test/fakes/device/map.ts';
import { renderComponent } from '@bunchline/test/support/app/renderComponent.tsx';

import { TrackMap } from './TrackMap.tsx';

const start = { lat: 45, lon: 6 };
const finish = { lat: 45.02, lon: 6.01 };

let map;
beforeEach(() => {
  map = new FakeMap();
  onlineManager.setOnline(true);
});

function renderMap(props = {}) {
  renderComponent(<TrackMap label="Map" track={[[start, finish]]} isInteractive {...props} />, {
    map,
  });
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
}

function renderLoadedTileMap(props = {}) {
  map.addKey();
  renderMap(props);
  fireEvent(screen.getByTestId('tile-map'), 'tilesLoaded');
  return screen.getByTestId('tile-map');
}

it('draws the track and its ends on the plain panel without a key', () => {
  renderMap();

  expect(screen.getByTestId('line-track')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^marker-(start|finish)$/)).toHaveLength(2);
});

it('marks no finish on a track that is being recorded', () => {
  renderMap({ riderPosition: finish });

  expect(screen.getByTestId('marker-rider')).toBeOnTheScreen();
  expect(screen.queryByTestId('marker-finish')).toBeNull();
});

it('shows a message when there is nothing to draw', () => {
  renderMap({ track: [] });

  expect(screen.getByText('No GPS track')).toBeOnTheScreen();
});

it('shows the plain panel until tiles have loaded', () => {
  map.addKey();
  renderMap();
  expect(screen.getByTestId('plain-panel')).toBeOnTheScreen();

  fireEvent(screen.getByTestId('tile-map'), 'tilesLoaded');

  expect(screen.queryByTestId('plain-panel')).toBeNull();
});

it('does not mount the tile map offline', () => {
  map.addKey();
  onlineManager.setOnline(false);
  renderMap();

  expect(screen.queryByTestId('tile-map')).toBeNull();
});

it('stops following the rider from a gesture until the map is recentred', () => {
  const tileMap = renderLoadedTileMap({ riderPosition: finish });

  fireEvent(tileMap, 'cameraGesture');
  expect(tileMap).toHaveProp('camera', null);

  fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));
  expect(tileMap.props.camera.center).toEqual(finish);
});
