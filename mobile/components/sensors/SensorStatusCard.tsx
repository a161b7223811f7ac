import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSensorKey } from '@bunchline/core/sensors/sensorTypes.ts';
import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { usePairedSensors, useSensorConnections } from '#mobile/lib/hooks/useSensors.ts';

import { PairedSensorRow } from './PairedSensorRow.tsx';
import { BluetoothNotice } from './SensorNotices.tsx';

/** The paired sensors before a ride. It connects them, and opens the pairing screen. */
export function SensorStatusCard(): ReactNode {
  const { t } = useTranslation('sensors');
  const navigation = useNavigation();
  const pairedSensors = usePairedSensors();
  const hasSensors = pairedSensors.length > 0;
  useSensorConnections();

  const openPairing = (): void => navigation.navigate('SensorPairing');

  return (
    <>
      {hasSensors && <BluetoothNotice />}
      <ListGroup>
        {pairedSensors.map((sensor) => (
          <PairedSensorRow key={getSensorKey(sensor)} sensor={sensor} onPress={openPairing} />
        ))}
        <ListRow
          title={t(hasSensors ? 'card.manage' : 'card.pair')}
          subtitle={hasSensors ? undefined : t('card.pairDescription')}
          leading={<IconAvatar icon="bluetooth" tone="primary" />}
          onPress={openPairing}
        />
      </ListGroup>
    </>
  );
}
