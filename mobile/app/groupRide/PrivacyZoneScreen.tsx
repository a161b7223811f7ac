import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import { getZoneOutline, PRIVACY_RADIUS_M } from '@bunchline/core/groupRide/privacy.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { TrackMap } from '#mobile/components/map/TrackMap.tsx';
import { LocationAccessNotice } from '#mobile/components/recording/PermissionNotices.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useGroupRideSettings } from '#mobile/lib/hooks/useGroupRide.ts';
import { useLocationAccess, useWatchedFix } from '#mobile/lib/hooks/useRideReadiness.ts';

/** Accepts a Wi-Fi fix indoors, but not an approximate one, whose zone could miss the rider's home. */
const MAX_CENTER_ACCURACY_M = 100;

/** With `startsSharing`, it is the offer before the first share, and either answer turns sharing on. */
export function PrivacyZoneScreen({
  route,
}: StaticScreenProps<{ startsSharing: boolean }>): ReactNode {
  const { startsSharing } = route.params;
  const { t } = useTranslation('groupRide', { keyPrefix: 'zone' });
  const navigation = useNavigation();
  const { groupRide } = useAccount();
  const { zoneCenter } = useGroupRideSettings();
  const radius = useFormatters().formatElevation(PRIVACY_RADIUS_M).text;
  const fix = useWatchedFix(useLocationAccess());
  const [tappedCenter, setTappedCenter] = useState<Position | null>(null);
  const ownPosition = (fix?.accuracyM ?? Infinity) <= MAX_CENTER_ACCURACY_M ? fix : null;
  const center = tappedCenter ?? zoneCenter ?? ownPosition;

  function saveZone(newCenter: Position | null): void {
    groupRide.settings.setState({
      zoneCenter: newCenter && { lat: newCenter.lat, lon: newCenter.lon },
      hasDecidedOnZone: true,
    });
    if (startsSharing) {
      groupRide.startSharing();
    }
    navigation.goBack();
  }

  const outline = center ? getZoneOutline(center) : undefined;
  const footer = (
    <>
      <Button
        label={t(startsSharing ? 'saveAndShare' : 'save')}
        size="large"
        isDisabled={!center}
        onPress={() => saveZone(center)}
      />
      {(startsSharing || zoneCenter) && (
        <Button
          label={t(startsSharing ? 'shareWithout' : 'remove')}
          variant="text"
          onPress={() => saveZone(null)}
        />
      )}
    </>
  );
  return (
    <Screen header={<Header title={t('title')} />} footer={footer}>
      <Text>{t('explanation', { radius })}</Text>
      {!ownPosition && <LocationAccessNotice />}
      <Card isPadded={false} style={styles.map}>
        <TrackMap
          label={t('mapLabel')}
          outline={outline}
          focusPositions={outline}
          markers={fix ? [{ id: 'rider', kind: 'rider', position: fix }] : undefined}
          emptyMessage={t('noPosition')}
          isInteractive
          onPress={setTappedCenter}
          style={StyleSheet.absoluteFill}
        />
        {ownPosition && center !== ownPosition && (
          <Button
            label={t('useOwnPosition')}
            icon="locate"
            variant="secondary"
            size="small"
            onPress={() => setTappedCenter(ownPosition)}
            style={styles.ownPosition}
          />
        )}
      </Card>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('storage')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 200 },
  ownPosition: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
