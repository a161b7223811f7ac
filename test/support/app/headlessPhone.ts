import { signInUser } from '#test/builders/users.ts';
import { pairTestSensors } from '#test/support/sensors.ts';

import { createPhone } from './phone.tsx';
import { freezeTimers, startGpsSimulation } from './riding.ts';

/** A signed-in phone without screens, on which no JavaScript timer fires. */
export async function createHeadlessPhone(server) {
  const user = await signInUser(server);
  const phone = await createPhone(server);
  await phone.storeSession(user);
  freezeTimers();

  const getRecording = async () => (await phone.getAccount()).recording;
  const flushPromises = () => new Promise(setImmediate);

  return {
    ...phone,
    user,
    rideFor: startGpsSimulation(phone),
    getRecording,
    getState: async () => (await getRecording()).store.getState(),

    /** Ends the process and starts a new one `delayMs` later. */
    async restartProcess(delayMs = 0) {
      phone.killApp();
      phone.clock.advanceTime(delayMs);
      return getRecording();
    },

    async stopAndGetSamples() {
      const recording = await getRecording();
      await recording.stopRide();
      return recording.store.getState().stoppedRide.samples;
    },

    /** Returns a function that advances the clock with sensor packets and no fixes. */
    async pairSensors() {
      const { sensors } = await phone.getAccount();
      const sendReadings = await pairTestSensors(sensors, phone.native.bluetooth);
      return async function pedalFor(durationS: number) {
        for (let second = 0; second < durationS; second += 1) {
          await flushPromises();
          const timeMs = phone.clock.getTimeMs();
          sendReadings({ timeMs, powerW: 200, hr: 140, cad: 90, speedMs: 10 });
          phone.clock.advanceTime(1000);
        }
        await flushPromises();
      };
    },
  };
}
