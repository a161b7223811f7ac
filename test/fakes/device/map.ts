import { createElement } from 'react';
import { View } from 'react-native';

import type { MapAdapter, TileMapProps } from '@bunchline/mobile/lib/native/map.tsx';

function FakeTileMap(props: TileMapProps) {
  return createElement(View, { ...props, testID: 'tile-map' });
}

/** A build without a Google Maps key, until `addKey` is called. */
export class FakeMap implements MapAdapter {
  TileMap: MapAdapter['TileMap'] = null;

  /** Maps then mount a view with the test id `tile-map`, which holds the map's props. */
  addKey() {
    this.TileMap = FakeTileMap;
  }
}
