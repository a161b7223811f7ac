import type { MapStyleElement } from 'react-native-maps';

import { DARK_COLORS } from './palette.ts';

/** The same in both schemes, so that a marker stands out on any tile. */
export const MARKER_COLORS = { light: '#FFFFFF', dark: '#141117', start: '#12A150' };

const HIDDEN_FEATURES: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

/** Google Maps styles. Both are muted, so that tracks and routes lead. */
export const MAP_STYLES: Record<'light' | 'dark', MapStyleElement[]> = {
  light: [{ stylers: [{ saturation: -35 }] }, ...HIDDEN_FEATURES],
  dark: [
    { elementType: 'geometry', stylers: [{ color: DARK_COLORS.surfaceContainer }] },
    { elementType: 'labels.text.fill', stylers: [{ color: DARK_COLORS.onSurfaceTertiary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: DARK_COLORS.background }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: DARK_COLORS.outline }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#1B2A22' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#0F1C2E' }] },
    ...HIDDEN_FEATURES,
  ],
};
