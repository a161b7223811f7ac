import type { Clock } from '@bunchline/core/clock.ts';
import { parseBatteryPct } from '@bunchline/core/sensors/packets.ts';
import {
  BATTERY_CHARACTERISTIC,
  MEASUREMENT_CHARACTERISTICS,
  type Sensor,
  type SensorType,
} from '@bunchline/core/sensors/sensorTypes.ts';
import type { BluetoothAdapter } from '#mobile/lib/native/bluetooth.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

const RETRY_INTERVAL_MS = 5000;

export interface ConnectionDependencies {
  bluetooth: BluetoothAdapter;
  clock: Clock;
  /** Whether the running scan has found the device. */
  isInRange: (deviceId: string) => boolean;
  onConnected: (sensor: Sensor) => void;
  onDisconnected: (sensor: Sensor) => void;
  onPacket: (sensor: Sensor, packet: Uint8Array) => void;
  onBatteryLevel: (deviceId: string, batteryPct: number | null) => void;
}

/** The one connection to a device, which all of its sensor types share. */
export class DeviceConnection {
  private readonly deviceId: string;
  private readonly dependencies: ConnectionDependencies;
  private readonly monitors = new Map<SensorType, Unsubscribe>();
  private sensorTypes: SensorType[] = [];
  private state: 'disconnected' | 'connecting' | 'connected' | 'disconnecting' = 'disconnected';
  /** Reset by a packet, so that a connection which worked is retried without delay. */
  private lastAttemptAtMs = -Infinity;
  private unsubscribeFromDisconnection?: Unsubscribe;

  constructor(deviceId: string, dependencies: ConnectionDependencies) {
    this.deviceId = deviceId;
    this.dependencies = dependencies;
  }

  /** Connects and monitors `sensorTypes`. An empty list disconnects. */
  setSensorTypes(sensorTypes: SensorType[]): void {
    this.sensorTypes = sensorTypes;
    if (sensorTypes.length === 0) {
      this.lastAttemptAtMs = -Infinity;
    }
    if (this.state === 'connected') {
      this.updateMonitors();
    } else if (this.state === 'connecting' && sensorTypes.length === 0) {
      void this.dependencies.bluetooth.disconnectDevice(this.deviceId);
    } else {
      this.connectIfDue(this.dependencies.clock.getTimeMs());
    }
  }

  connectIfDue(timeMs: number): void {
    const isDue = Math.abs(timeMs - this.lastAttemptAtMs) >= RETRY_INTERVAL_MS;
    if (isDue && this.state === 'disconnected' && this.sensorTypes.length > 0) {
      this.lastAttemptAtMs = timeMs;
      void this.openConnection();
    }
  }

  private async openConnection(): Promise<void> {
    const { bluetooth, isInRange } = this.dependencies;
    this.state = 'connecting';
    try {
      await bluetooth.connectDevice(this.deviceId, { isInRange: isInRange(this.deviceId) });
    } catch {
      // After a failed service discovery the device is still connected.
      await this.closeConnection();
      return;
    }
    this.state = 'connected';
    this.unsubscribeFromDisconnection = bluetooth.subscribeToDisconnection(
      this.deviceId,
      () => void this.closeConnection(),
    );
    this.updateMonitors();
    await this.readBatteryLevel();
  }

  private async closeConnection(): Promise<void> {
    const { bluetooth, clock } = this.dependencies;
    this.state = 'disconnecting';
    this.unsubscribeFromDisconnection?.();
    this.stopMonitorsExcept([]);
    await bluetooth.disconnectDevice(this.deviceId);
    this.state = 'disconnected';
    this.connectIfDue(clock.getTimeMs());
  }

  private updateMonitors(): void {
    if (this.sensorTypes.length === 0) {
      void this.closeConnection();
      return;
    }
    this.stopMonitorsExcept(this.sensorTypes);
    for (const type of this.sensorTypes) {
      if (!this.monitors.has(type)) {
        this.startMonitor(type);
      }
    }
  }

  private startMonitor(type: SensorType): void {
    const { bluetooth, onConnected, onPacket } = this.dependencies;
    const sensor = { type, deviceId: this.deviceId };
    const stopMonitor = bluetooth.monitorCharacteristic(
      this.deviceId,
      MEASUREMENT_CHARACTERISTICS[type],
      (packet) => {
        this.lastAttemptAtMs = -Infinity;
        onPacket(sensor, packet);
      },
      () => void this.closeConnection(),
    );
    this.monitors.set(type, stopMonitor);
    onConnected(sensor);
  }

  private stopMonitorsExcept(retainedTypes: SensorType[]): void {
    for (const [type, stopMonitor] of this.monitors) {
      if (!retainedTypes.includes(type)) {
        stopMonitor();
        this.monitors.delete(type);
        this.dependencies.onDisconnected({ type, deviceId: this.deviceId });
      }
    }
  }

  private async readBatteryLevel(): Promise<void> {
    const { bluetooth, onBatteryLevel } = this.dependencies;
    // The read rejects on a device without the battery service, such as a trainer.
    const batteryPct = await bluetooth
      .readCharacteristic(this.deviceId, BATTERY_CHARACTERISTIC)
      .then(parseBatteryPct, () => null);
    onBatteryLevel(this.deviceId, batteryPct);
  }
}
