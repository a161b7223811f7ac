import { act, screen } from '@testing-library/react-native';

import {
  addSimulatedSensors,
  SIMULATED_SENSORS,
} from '@bunchline/dev/simulation/simulatedSensors.ts';
import { createTeam } from '#test/builders/teams.ts';
import { fillField, pressButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();
const { power: powerMeter, speedCadence: speedSensor } = SIMULATED_SENSORS;

let phone, sendReadings;
beforeEach(async () => {
  const team = await createTeam(server);
  phone = await launchSignedIn(server, team.admin);
  phone.clock.setTimeMs(Date.now());
  sendReadings = addSimulatedSensors(phone.native.bluetooth, [powerMeter, speedSensor]);
  act(() => phone.getServices().links.openPath('sensors'));
  await screen.findByText('Looking for sensors nearby');
});

async function connectSensor(sensor) {
  await pressButton(`Connect ${sensor.name}`);
  await screen.findByText(/battery/i);
}

test('a connected sensor shows its battery level and live value', async () => {
  await connectSensor(powerMeter);

  act(() => sendReadings({ timeMs: 0, powerW: 215 }));

  expect(screen.getByRole('button', { name: powerMeter.name })).toHaveTextContent(/82%.*215\sW/);
});

test('a dropped sensor shows a dash and is searched for', async () => {
  await connectSensor(powerMeter);
  act(() => sendReadings({ timeMs: 0, powerW: 215 }));

  act(() => phone.native.bluetooth.removePeripheral(powerMeter.deviceId));

  expect(screen.getByRole('button', { name: powerMeter.name })).toHaveTextContent(/Searching…—/);
});

test('warns of a low battery', async () => {
  await connectSensor(speedSensor);

  expect(screen.getByText('Low battery · 12%')).toBeOnTheScreen();
});

test('a forgotten sensor is offered for connecting again', async () => {
  await connectSensor(powerMeter);

  await pressButton(powerMeter.name);
  await pressButton('Forget this sensor');

  expect(
    await screen.findByRole('button', { name: `Connect ${powerMeter.name}` }),
  ).toBeOnTheScreen();
});

test('a refused permission leads to the system settings', async () => {
  phone.native.bluetooth.setStatus('denied');

  await pressButton('Open Settings');

  expect(phone.native.system.settingsOpenCount).toBe(1);
});

test('the scan resumes when Bluetooth is switched on again', async () => {
  phone.native.bluetooth.setStatus('off');
  await screen.findByText('Bluetooth is off');

  phone.native.bluetooth.setStatus('ready');

  expect(await screen.findByText(powerMeter.name)).toBeOnTheScreen();
});

test('a failed scan can be restarted', async () => {
  act(() => phone.native.bluetooth.failScan('scanFailed'));

  await pressButton('Try again');

  expect(await screen.findByText('Looking for sensors nearby')).toBeOnTheScreen();
});

test('the scan stops in the background', async () => {
  await act(async () => phone.native.appState.setForeground(false));

  expect(phone.native.bluetooth.isScanning()).toBe(false);
});

test('a tyre size sets the wheel circumference', async () => {
  await pressButton('Wheel circumference');
  await pressButton('700×28');
  await pressButton('Save');

  expect(await screen.findByText('2136 mm')).toBeOnTheScreen();
});

test('a wheel circumference out of range is rejected with the range', async () => {
  await pressButton('Wheel circumference');
  await fillField(/^Circumference/, '700');
  await pressButton('Save');

  expect(await screen.findByText(/from 900 to 2600/)).toBeOnTheScreen();
});
