import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getActiveSegment } from '@bunchline/core/recorder/rideGuide.ts';
import type { ReadingName } from '@bunchline/core/sensors/readings.ts';
import {
  getHrZoneIndex,
  getHrZoneLowerBounds,
  getPowerZoneIndex,
} from '@bunchline/core/training/zones.ts';
import { HEART_RATE_ZONE_COLORS, POWER_ZONE_COLORS } from '#mobile/constants/dataColors.ts';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';

import { ComplianceIndicator } from './guide/ComplianceIndicator.tsx';
import { Tile } from './Tile.tsx';
import { ZoneScale } from './ZoneScale.tsx';

// Each tile subscribes to its own value, so that a reading renders no other part of the screen.

function useSensorReading(name: ReadingName): number | undefined {
  return useStore(useAccount().sensors.store, (state) => state.readings[name]);
}

function PowerTile({ size }: { size: 'large' | 'huge' }): ReactNode {
  const { t } = useTranslation('recording');
  const { formatPower } = useFormatters();
  const { ftpW } = useCurrentUser();
  const readingW = useSensorReading('powerW');
  // Beside the compliance indicator, the figure is the one that the indicator judges.
  const meanPowerW = useRecording((state) =>
    size === 'huge' && getActiveSegment(state) ? state.recentPowerW : null,
  );
  const showsMean = readingW !== undefined && meanPowerW !== null;
  const powerW = showsMean ? meanPowerW : readingW;
  const zone =
    powerW === undefined || ftpW === null
      ? null
      : { index: getPowerZoneIndex(powerW, ftpW), colors: POWER_ZONE_COLORS };
  return (
    <Tile
      label={t('tiles.power')}
      shortLabel={showsMean ? t('tiles.meanPower') : undefined}
      {...formatPower(powerW)}
      zone={zone}
      size={size}
    >
      {zone && size === 'huge' && <ZoneScale zone={zone} />}
    </Tile>
  );
}

function HeartRateTile(): ReactNode {
  const { t } = useTranslation('recording');
  const { formatHeartRate } = useFormatters();
  const { restHr, maxHr } = useCurrentUser();
  const hr = useSensorReading('hr');
  const zone =
    hr === undefined || restHr === null || maxHr === null
      ? null
      : {
          index: getHrZoneIndex(hr, getHrZoneLowerBounds(restHr, maxHr)),
          colors: HEART_RATE_ZONE_COLORS,
        };
  return (
    <Tile
      label={t('tiles.heartRate')}
      shortLabel={t('tiles.heartRateShort')}
      {...formatHeartRate(hr)}
      zone={zone}
    />
  );
}

function CadenceTile(): ReactNode {
  const { t } = useTranslation('recording');
  const { formatCadence } = useFormatters();
  const cad = useSensorReading('cad');
  return <Tile label={t('tiles.cadence')} {...formatCadence(cad)} />;
}

function SpeedTile(): ReactNode {
  const { t } = useTranslation('recording');
  const { formatSpeed } = useFormatters();
  const speedMs = useRecording((state) => state.speedMs);
  return <Tile label={t('tiles.speed')} {...formatSpeed(speedMs)} />;
}

function DistanceTile(): ReactNode {
  const { t } = useTranslation('recording');
  const { formatDistance } = useFormatters();
  const distanceM = useRecording((state) => state.distanceM);
  return <Tile label={t('tiles.distance')} {...formatDistance(distanceM)} />;
}

function TimeTile(): ReactNode {
  const { t } = useTranslation('recording');
  const { formatClock } = useFormatters();
  const durationS = useRecording((state) => state.durationS);
  return <Tile label={t('tiles.time')} value={formatClock(durationS)} relativeWidth={1.35} />;
}

/** Two rows for a column layout, in which they grow. */
export function ReadingTiles(): ReactNode {
  return (
    <>
      <View style={[styles.row, styles.growing]}>
        <PowerTile size="huge" />
        <ComplianceIndicator />
      </View>
      <View style={[styles.row, styles.growing]}>
        <SpeedTile />
        <HeartRateTile />
        <CadenceTile />
      </View>
    </>
  );
}

export function TotalTiles(): ReactNode {
  return (
    <View style={[styles.row, styles.growing]}>
      <TimeTile />
      <DistanceTile />
    </View>
  );
}

/** The row that stays above the enlarged map. */
export function MapTiles(): ReactNode {
  return (
    <View style={styles.row}>
      <PowerTile size="large" />
      <SpeedTile />
      <DistanceTile />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  growing: { flexGrow: 1 },
});
