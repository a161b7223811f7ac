import { act, screen } from '@testing-library/react-native';

import {
  addSimulatedSensors,
  SIMULATED_SENSORS,
} from '@bunchline/dev/simulation/simulatedSensors.ts';
import { createTeam } from '#test/builders/teams.ts';
import { openTab, pressButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { freezeTimers, pressStart } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();
const powerMeter = SIMULATED_SENSORS.power;

let phone, sendReadings;
beforeEach(async () => {
  const { admin: rider } = await createTeam(server);
  phone = await launchSignedIn(server, rider);
  await addPowerMeter();
  await openTab('Ride');
  await pressButton('Pair sensors');
  await pressButton(`Connect ${powerMeter.name}`);
  await screen.findAllByText('Battery 82%');
  await pressButton('Back');
  freezeTimers();
  await pressStart();
});

function addPowerMeter() {
  return act(async () => {
    sendReadings = addSimulatedSensors(phone.native.bluetooth, [powerMeter]);
  });
}

function removePowerMeter() {
  return act(async () => phone.native.bluetooth.removePeripheral(powerMeter.deviceId));
}

/** Synchronous, so no timer fires between the packets and the assertion that follows. */
function sendSteadyPower(durationS) {
  act(() => {
    for (let second = 0; second < durationS; second += 1) {
      phone.clock.advanceTime(1000);
      sendReadings({ timeMs: phone.clock.getTimeMs(), powerW: 200, cad: 90 });
    }
  });
}

test('a steady 200 W shows on the power tile within 3 s', () => {
  sendSteadyPower(3);

  expect(screen.getByLabelText('Power: 200 W')).toBeOnTheScreen();
});

test('the power meter also fills the cadence tile', () => {
  sendSteadyPower(3);

  expect(screen.getByLabelText('Cadence: 90 rpm')).toBeOnTheScreen();
});

test('the power tile shows a dash from a drop until the meter reconnects', async () => {
  sendSteadyPower(3);

  await removePowerMeter();
  expect(screen.getByLabelText('Power: —')).toBeOnTheScreen();

  await addPowerMeter();
  sendSteadyPower(1);
  expect(screen.getByLabelText('Power: 200 W')).toBeOnTheScreen();
});
