import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useRecording, useRecordingSettings } from '#mobile/lib/hooks/useRecording.ts';

import { LiveRideHeader } from './LiveRideHeader.tsx';
import { LiveRideMap } from './RideMaps.tsx';
import { LiveRideWarning } from './LiveRideWarning.tsx';
import { RideControls } from './RideControls.tsx';
import { AllTiles, MapTiles } from './RideTiles.tsx';

/** A shorter window has room for the map only when the rider enlarges it. */
const MIN_HEIGHT_FOR_MAP = 700;
/** A narrower window gives half of its gutters to the tiles. */
const MIN_WIDTH_FOR_GUTTERS = 360;

function KeepAwake(): ReactNode {
  // Releasing the lock rejects if Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The handlebar display of a ride in progress. */
export function LiveRide(): ReactNode {
  const { t } = useTranslation('recording');
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const { keepsScreenAwake } = useRecordingSettings();
  const isIndoor = useRecording((state) => state.details?.isIndoor);
  const [isMapEnlarged, setIsMapEnlarged] = useState(false);
  const isMapShown = !isIndoor && (isMapEnlarged || height >= MIN_HEIGHT_FOR_MAP);

  return (
    <Screen
      isPadded={false}
      contentStyle={[styles.content, width < MIN_WIDTH_FOR_GUTTERS && styles.narrowContent]}
      footer={<RideControls />}
    >
      {keepsScreenAwake && isFocused && <KeepAwake />}
      <LiveRideHeader>
        {!isIndoor && (
          <IconButton
            icon={isMapEnlarged ? 'grid-outline' : 'map-outline'}
            label={t(isMapEnlarged ? 'controls.showTiles' : 'controls.showMap')}
            onPress={() => setIsMapEnlarged(!isMapEnlarged)}
          />
        )}
      </LiveRideHeader>
      <LiveRideWarning />
      {isMapEnlarged ? <MapTiles /> : <AllTiles />}
      {isMapShown && (
        <Card isPadded={false} style={styles.map}>
          <LiveRideMap isInteractive={isMapEnlarged} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: 0 },
  narrowContent: { paddingHorizontal: SPACING.sm },
  map: { flexGrow: 4, minHeight: 96 },
});
