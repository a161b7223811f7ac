import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameSensor, type SensorType } from '@bunchline/core/sensors/sensorTypes.ts';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { usePairedSensors } from '#mobile/lib/hooks/useSensors.ts';
import type { NamedSensor } from '#mobile/lib/services/sensors/sensorStore.ts';

import { PairedSensorRow } from './PairedSensorRow.tsx';
import { SensorAvatar } from './SensorAvatar.tsx';

interface SensorTypeGroupProps {
  type: SensorType;
  discoveredSensors: NamedSensor[];
  onPressPaired: (sensor: NamedSensor) => void;
}

/** The paired sensors of one type, then the others of that type in range. */
export function SensorTypeGroup({
  type,
  discoveredSensors,
  onPressPaired,
}: SensorTypeGroupProps): ReactNode {
  const { t } = useTranslation('sensors');
  const { settings } = useAccount().sensors;
  const pairedSensors = usePairedSensors().filter((sensor) => sensor.type === type);
  const unpairedSensors = discoveredSensors.filter(
    (sensor) =>
      sensor.type === type && !pairedSensors.some((paired) => isSameSensor(paired, sensor)),
  );

  return (
    <ListGroup title={t(`types.${type}.title`)}>
      {pairedSensors.map((sensor) => (
        <PairedSensorRow
          key={sensor.deviceId}
          sensor={sensor}
          onPress={() => onPressPaired(sensor)}
        />
      ))}
      {unpairedSensors.map((sensor) => {
        const name = sensor.name ?? t('unnamedSensor');
        return (
          <ListRow
            key={sensor.deviceId}
            title={name}
            accessibilityLabel={t('connectLabel', { name })}
            leading={<SensorAvatar type={type} />}
            trailing={
              <Text variant="label" color="primary">
                {t('connect')}
              </Text>
            }
            accessory="none"
            onPress={() => settings.pairSensor(sensor)}
          />
        );
      })}
      {pairedSensors.length + unpairedSensors.length === 0 && (
        <ListRow
          title={t('noneFound')}
          subtitle={t(`types.${type}.hint`)}
          leading={<SensorAvatar type={type} />}
        />
      )}
    </ListGroup>
  );
}
