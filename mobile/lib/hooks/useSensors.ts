import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { BluetoothStatus, ScanError } from '#mobile/lib/native/bluetooth.ts';
import type { NamedSensor } from '#mobile/lib/services/sensors/sensorStore.ts';

import { useAccount } from './useAccount.ts';
import { useIsScreenVisible } from './useIsScreenVisible.ts';

export function useBluetoothStatus(): BluetoothStatus {
  return useStore(useAccount().sensors.store, (state) => state.bluetoothStatus);
}

export function usePairedSensors(): NamedSensor[] {
  return useStore(useAccount().sensors.settings, (settings) => settings.pairedSensors);
}

/** Keeps the paired sensors connected while the screen is visible. */
export function useSensorConnections(): void {
  const { sensors } = useAccount();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? sensors.acquireConnections() : undefined), [isVisible, sensors]);
}

interface SensorScan {
  isScanning: boolean;
  discoveredSensors: NamedSensor[];
  scanError: ScanError | null;
  restartScan: () => void;
}

/** Asks for the Bluetooth permission, then scans while the screen is visible. */
export function useSensorScan(): SensorScan {
  const { sensors, reportError } = useAccount();
  const discoveredSensors = useStore(sensors.store, (state) => state.discoveredSensors);
  const scanError = useStore(sensors.store, (state) => state.scanError);
  const isVisible = useIsScreenVisible();
  const canScan = useBluetoothStatus() === 'ready' && isVisible;
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    sensors.requestPermission().catch(reportError);
  }, [reportError, sensors]);
  useEffect(() => (canScan ? sensors.startScan() : undefined), [canScan, restartCount, sensors]);

  return {
    isScanning: canScan && !scanError,
    discoveredSensors,
    scanError,
    restartScan: () => setRestartCount(restartCount + 1),
  };
}
