import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { READING_NAMES, type SensorReadings } from '@bunchline/core/sensors/readings.ts';
import { getSensorKey } from '@bunchline/core/sensors/sensorTypes.ts';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useBluetoothStatus } from '#mobile/lib/hooks/useSensors.ts';
import type { Formatters } from '#mobile/lib/i18n/formatters.ts';
import type { NamedSensor } from '#mobile/lib/services/sensors/sensorStore.ts';

import { SensorAvatar } from './SensorAvatar.tsx';

const LOW_BATTERY_PCT = 15;

const STATUS_TONES = {
  notConnected: 'neutral',
  searching: 'neutral',
  connected: 'success',
  battery: 'success',
  lowBattery: 'warning',
} as const;

function getStatus(
  isBluetoothReady: boolean,
  isConnected: boolean,
  batteryPct: number | null,
): keyof typeof STATUS_TONES {
  if (!isConnected) {
    return isBluetoothReady ? 'searching' : 'notConnected';
  }
  if (batteryPct === null) {
    return 'connected';
  }
  return batteryPct <= LOW_BATTERY_PCT ? 'lowBattery' : 'battery';
}

function formatReadings(readings: SensorReadings, formatters: Formatters): string[] {
  const formattersByReading = {
    powerW: formatters.formatPower,
    hr: formatters.formatHeartRate,
    cad: formatters.formatCadence,
    speedMs: formatters.formatSpeed,
  };
  return READING_NAMES.filter((name) => readings[name] !== undefined).map(
    (name) => formattersByReading[name](readings[name]).text,
  );
}

interface PairedSensorRowProps {
  sensor: NamedSensor;
  onPress: () => void;
}

/** A paired sensor with its connection state, battery level and live values. */
export function PairedSensorRow({ sensor, onPress }: PairedSensorRowProps): ReactNode {
  const { t } = useTranslation(['sensors', 'format']);
  const { store } = useAccount().sensors;
  const readings = useStore(
    store,
    useShallow((state) => state.readingsBySensor[getSensorKey(sensor)]),
  );
  const batteryPct = useStore(store, (state) => state.batteryPctByDevice[sensor.deviceId] ?? null);
  const status = getStatus(useBluetoothStatus() === 'ready', readings !== undefined, batteryPct);
  const [mainValue, ...otherValues] = formatReadings(readings ?? {}, useFormatters());

  return (
    <ListRow
      title={sensor.name ?? t('unnamedSensor')}
      subtitle={t(`status.${status}`, { batteryPct })}
      leading={<SensorAvatar type={sensor.type} tone={STATUS_TONES[status]} />}
      trailing={
        <View>
          <Text variant="figureSmall" align="right">
            {mainValue ?? t('format:missingValue')}
          </Text>
          {otherValues.map((value, index) => (
            <Text key={index} variant="caption" color="onSurfaceTertiary" align="right" isTabular>
              {value}
            </Text>
          ))}
        </View>
      }
      accessory="none"
      onPress={onPress}
    />
  );
}
