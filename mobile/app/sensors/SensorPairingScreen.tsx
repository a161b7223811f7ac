import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SENSOR_TYPES } from '@bunchline/core/sensors/sensorTypes.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { BluetoothNotice, ScanErrorNotice } from '#mobile/components/sensors/SensorNotices.tsx';
import { SensorTypeGroup } from '#mobile/components/sensors/SensorTypeGroup.tsx';
import { WheelCircumferenceGroup } from '#mobile/components/sensors/WheelCircumferenceGroup.tsx';
import { ActionSheet, type SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useSensorConnections, useSensorScan } from '#mobile/lib/hooks/useSensors.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import type { NamedSensor } from '#mobile/lib/services/sensors/sensorStore.ts';

export function SensorPairingScreen(): ReactNode {
  const { t } = useTranslation('sensors');
  const { colors } = useTheme();
  const { settings } = useAccount().sensors;
  const { isScanning, discoveredSensors, scanError, restartScan } = useSensorScan();
  const [selectedSensor, setSelectedSensor] = useState<NamedSensor>();
  useSensorConnections();

  function createForgetAction(sensor: NamedSensor): SheetAction {
    return {
      label: t('forget'),
      description: t('forgetDescription'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => settings.forgetSensor(sensor),
    };
  }

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          subtitle={isScanning ? t('scanning') : undefined}
          actions={isScanning && <ActivityIndicator aria-hidden color={colors.primary} />}
        />
      }
    >
      <BluetoothNotice />
      {scanError && <ScanErrorNotice error={scanError} onRetry={restartScan} />}
      {SENSOR_TYPES.map((type) => (
        <SensorTypeGroup
          key={type}
          type={type}
          discoveredSensors={discoveredSensors}
          onPressPaired={setSelectedSensor}
        />
      ))}
      {isScanning && <Notice tone="neutral" message={t('troubleshooting')} />}
      <WheelCircumferenceGroup />
      <ActionSheet
        isVisible={selectedSensor !== undefined}
        onClose={() => setSelectedSensor(undefined)}
        title={selectedSensor?.name ?? t('unnamedSensor')}
        actions={selectedSensor ? [createForgetAction(selectedSensor)] : []}
      />
    </Screen>
  );
}
