import { setImmediate as flushPromises } from 'node:timers/promises';

import { getSensorKey } from '@bunchline/core/sensors/sensorTypes.ts';
import { buildWheelPacket, parseHex } from '@bunchline/test/builders/packets.ts';
import { createFakeClock } from '@bunchline/test/fakes/clock.ts';
import { createFakeAdapters } from '@bunchline/test/fakes/device/index.ts';
import { AccountLifecycle } from '#mobile/lib/services/account/lifecycle.ts';
import { createDeviceContext } from '#mobile/lib/services/deviceContext.ts';

import { loadSensorService } from './sensorService.ts';
import type { NamedSensor } from './sensorStore.ts';

const powerMeter: NamedSensor = { type: 'power', deviceId: 'pedals', name: 'Pedals' };
const strap: NamedSensor = { type: 'heartRate', deviceId: 'strap', name: 'Strap' };
const speedSensor: NamedSensor = { type: 'speedCadence', deviceId: 'hub', name: 'Hub' };
const POWER_200_W = parseHex('0000 c800');

async function createHarness() {
  const native = createFakeAdapters();
  const { bluetooth } = native;
  const clock = createFakeClock();
  clock.setTimeMs(0);
  const lifecycle = new AccountLifecycle();
  const context = {
    ...createDeviceContext({ apiUrl: '', appVersion: '', clock, native }),
    lifecycle,
  };
  const service = await loadSensorService(context);

  function addSensor({ type, ...sensor }: NamedSensor, overrides = {}) {
    bluetooth.addPeripheral({ ...sensor, types: [type], ...overrides });
    return flushPromises();
  }

  async function connectSensors(sensors: NamedSensor[], overrides = {}) {
    await Promise.all(sensors.map((sensor) => addSensor(sensor, overrides)));
    sensors.forEach(service.settings.pairSensor);
    const releaseConnections = service.acquireConnections();
    await flushPromises();
    return releaseConnections;
  }

  function advanceTime(durationMs: number) {
    clock.advanceTime(durationMs);
    service.checkDeadlines(clock.getTimeMs());
    return flushPromises();
  }

  return { context, service, bluetooth, clock, lifecycle, addSensor, connectSensors, advanceTime };
}

describe('scanning', () => {
  test('lists a device once for each of its services', async () => {
    const { service, addSensor } = await createHarness();
    service.startScan();

    await addSensor(powerMeter, { types: ['power', 'trainer'] });
    await addSensor(powerMeter, { types: ['power', 'trainer'] });

    expect(service.store.getState().discoveredSensors).toEqual([
      powerMeter,
      { ...powerMeter, type: 'trainer' },
    ]);
  });

  test('takes a name from a later advertisement', async () => {
    const { service, addSensor } = await createHarness();
    service.startScan();

    await addSensor(powerMeter, { name: null });
    await addSensor(powerMeter);

    expect(service.store.getState().discoveredSensors).toEqual([powerMeter]);
  });
});

describe('pairing', () => {
  test('remembers a sensor after a restart', async () => {
    const { context, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);

    const restartedService = await loadSensorService(context);

    expect(restartedService.settings.getState().pairedSensors).toEqual([powerMeter]);
  });

  test('a second power meter replaces the first', async () => {
    const { service, connectSensors } = await createHarness();
    const crankMeter = { ...powerMeter, deviceId: 'crank' };

    await connectSensors([powerMeter, strap, crankMeter]);

    expect(service.settings.getState().pairedSensors).toEqual([strap, crankMeter]);
  });

  test('a cadence sensor is paired beside a speed sensor', async () => {
    const { service, connectSensors } = await createHarness();
    const cadenceSensor = { ...speedSensor, deviceId: 'crank' };

    await connectSensors([speedSensor, cadenceSensor]);

    expect(service.settings.getState().pairedSensors).toEqual([speedSensor, cadenceSensor]);
  });

  test('forgetting a sensor disconnects it', async () => {
    const { service, bluetooth, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);

    service.settings.forgetSensor(powerMeter);

    expect(bluetooth.isConnected('pedals')).toBe(false);
  });

  test('forgetting a sensor that is out of range cancels its pending connection', async () => {
    const { service, bluetooth, addSensor } = await createHarness();
    service.settings.pairSensor(powerMeter);
    service.acquireConnections();
    await flushPromises();

    service.settings.forgetSensor(powerMeter);
    await addSensor(powerMeter);

    expect(bluetooth.isConnected('pedals')).toBe(false);
  });
});

describe('connections', () => {
  test('emits the readings of a packet with its time of arrival', async () => {
    const { service, bluetooth, clock, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);
    const listener = jest.fn();
    service.subscribeToReadings(listener);

    clock.setTimeMs(750);
    bluetooth.sendPacket(powerMeter, POWER_200_W);

    expect(listener.mock.calls).toEqual([[{ timeMs: 750, powerW: 200 }]]);
  });

  test('a connected sensor has no readings after 3 s of silence', async () => {
    const { service, bluetooth, connectSensors, advanceTime } = await createHarness();
    await connectSensors([powerMeter]);
    bluetooth.sendPacket(powerMeter, POWER_200_W);

    await advanceTime(3000);

    expect(service.store.getState().readingsBySensor).toEqual({ [getSensorKey(powerMeter)]: {} });
  });

  test('two services of one device share a connection', async () => {
    const { service, bluetooth, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);

    await connectSensors([{ ...powerMeter, type: 'trainer' }]);

    expect(Object.keys(service.store.getState().readingsBySensor)).toHaveLength(2);
    expect(bluetooth.connectionAttempts).toEqual(['pedals']);
  });

  test('does not access Bluetooth while no sensor is paired', async () => {
    const { bluetooth, connectSensors } = await createHarness();
    const getStatus = jest.spyOn(bluetooth, 'getStatus');

    await connectSensors([]);

    expect(getStatus).not.toHaveBeenCalled();
  });

  test('disconnects 15 s after the last release', async () => {
    const { bluetooth, connectSensors, advanceTime } = await createHarness();
    const releaseConnections = await connectSensors([powerMeter]);

    releaseConnections();

    await advanceTime(14_999);
    expect(bluetooth.isConnected('pedals')).toBe(true);
    await advanceTime(1);
    expect(bluetooth.isConnected('pedals')).toBe(false);
  });

  test('stays connected while another holder remains', async () => {
    const { service, bluetooth, connectSensors, advanceTime } = await createHarness();
    const releaseConnections = await connectSensors([powerMeter]);
    service.acquireConnections();

    releaseConnections();
    await advanceTime(60_000);

    expect(bluetooth.isConnected('pedals')).toBe(true);
  });

  test('disconnects when the account closes', async () => {
    const { bluetooth, lifecycle, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);

    await lifecycle.emitClose();

    expect(bluetooth.isConnected('pedals')).toBe(false);
  });
});

describe('reconnection without timers', () => {
  test('a dropped sensor reconnects with no further event', async () => {
    const { bluetooth, addSensor, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);
    bluetooth.sendPacket(powerMeter, POWER_200_W);

    bluetooth.removePeripheral('pedals');
    await flushPromises();
    await addSensor(powerMeter);

    expect(bluetooth.isConnected('pedals')).toBe(true);
  });

  test('a failed connection is retried every 5 s', async () => {
    const { bluetooth, connectSensors, advanceTime } = await createHarness();
    await connectSensors([powerMeter], { rejectsConnections: true });

    const attemptCounts = [];
    for (const durationMs of [4999, 1, 4999, 1]) {
      await advanceTime(durationMs);
      attemptCounts.push(bluetooth.connectionAttempts.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
  });

  test('a packet of one sensor retries the failed connection of another', async () => {
    const { bluetooth, clock, addSensor, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);
    await connectSensors([strap], { rejectsConnections: true });
    await addSensor(strap);

    clock.advanceTime(5000);
    bluetooth.sendPacket(powerMeter, POWER_200_W);

    expect(bluetooth.isConnected('strap')).toBe(true);
  });

  test('sensors reconnect when Bluetooth is switched on again', async () => {
    const { bluetooth, connectSensors } = await createHarness();
    await connectSensors([powerMeter]);
    bluetooth.setStatus('off');
    await flushPromises();

    bluetooth.setStatus('ready');
    await flushPromises();

    expect(bluetooth.isConnected('pedals')).toBe(true);
  });

  test('the first wheel count after reconnecting gives no speed', async () => {
    const { service, bluetooth, addSensor, connectSensors } = await createHarness();
    await connectSensors([speedSensor]);
    bluetooth.sendPacket(speedSensor, buildWheelPacket(50_000, 0));
    bluetooth.removePeripheral('hub');
    await addSensor(speedSensor);

    bluetooth.sendPacket(speedSensor, buildWheelPacket(50_020, 1024));

    expect(service.store.getState().readingsBySensor).toEqual({ [getSensorKey(speedSensor)]: {} });
  });
});
