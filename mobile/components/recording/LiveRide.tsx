import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TeamBar } from '#mobile/components/groupRide/TeamBar.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useBottomInset } from '#mobile/components/layout/useBottomInset.ts';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { GUTTER, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useGroupRide } from '#mobile/lib/hooks/useGroupRide.ts';
import { useRecording, useRecordingSettings } from '#mobile/lib/hooks/useRecording.ts';

import { MapPage, TilesPage } from './LivePages.tsx';
import { LiveRideHeader } from './LiveRideHeader.tsx';
import { LiveRideWarning } from './LiveRideWarning.tsx';
import { RideControls } from './RideControls.tsx';

const HEADER_HEIGHT = SPACING.xs + SIZES.touchTarget + SPACING.sm;
const CONTROLS_HEIGHT = SIZES.rideControl + 2 * SPACING.md;
const TEAM_BAR_HEIGHT = SIZES.rideControl + SPACING.sm;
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
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const { keepsScreenAwake } = useRecordingSettings();
  const isIndoor = useRecording((state) => state.details?.isIndoor);
  const isGroupRide = useGroupRide(({ event, shareId }) => event !== null || shareId !== null);
  const showsTeamBar = isGroupRide && !isIndoor;
  const [isMapEnlarged, setIsMapEnlarged] = useState(false);
  const barsHeight = HEADER_HEIGHT + (showsTeamBar ? TEAM_BAR_HEIGHT : 0) + CONTROLS_HEIGHT;
  const pageHeight = height - topInset - bottomInset - barsHeight;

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
      {showsTeamBar && <TeamBar />}
      <LiveRideWarning />
      {isMapEnlarged ? <MapPage height={pageHeight} /> : <TilesPage height={pageHeight} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: 0 },
  narrowContent: { paddingHorizontal: SPACING.sm },
});
