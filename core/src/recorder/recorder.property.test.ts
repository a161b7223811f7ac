import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createFix } from '@bunchline/dev/simulation/createFix.ts';
import { generateRide } from '@bunchline/dev/simulation/generateRide.ts';
import { saveRideRequestSchema } from '#core/contract/rides.ts';
import { analyzeRide } from '#core/rides/analyzeRide.ts';

import { Recorder } from './recorder.ts';
import { createTimeline } from './timeline.ts';

const DURATION_S = 240;

const secondArbitrary = fc.nat(DURATION_S - 1);
const rideArbitrary = fc.record({
  seed: fc.nat(),
  gpsNoiseM: fc.nat(8),
  stops: fc.array(fc.record({ atS: secondArbitrary, durationS: fc.nat(60) }), { maxLength: 3 }),
  pauseT: secondArbitrary,
  resumeT: secondArbitrary,
});
const delaysArbitrary = fc.array(fc.nat(180), { minLength: DURATION_S, maxLength: DURATION_S });

/** Readings arrive on time, and the fix of second `t` arrives `fixDelaysS[t]` seconds late. */
function recordRide({ pauseT, resumeT, ...options }, fixDelaysS = []) {
  const samples = generateRide({ ...options, durationS: DURATION_S });
  const getDeliveryT = (sample) => Math.min(DURATION_S - 1, sample.t + (fixDelaysS[sample.t] ?? 0));
  const recorder = new Recorder(createTimeline(0), false);
  for (const { t, powerW, hr, cad } of samples) {
    if (t === pauseT) {
      recorder.pauseAt(t * 1000);
    }
    if (t === resumeT) {
      recorder.resumeAt(t * 1000);
    }
    recorder.addReadings({ timeMs: t * 1000, powerW, hr, cad });
    for (const sample of samples.filter((sample) => getDeliveryT(sample) === t)) {
      recorder.addFix(createFix(sample, sample.t * 1000));
    }
    recorder.advanceTo((t + 1) * 1000);
  }
  return recorder;
}

it('records the same ride however late and in whatever order the fixes arrive', () => {
  fc.assert(
    fc.property(rideArbitrary, delaysArbitrary, (ride, fixDelaysS) => {
      const expected = recordRide(ride);
      const actual = recordRide(ride, fixDelaysS);

      expect(actual.getSamples()).toEqual(expected.getSamples());
      expect(actual.getTotals()).toEqual(expected.getTotals());
      expect(actual.getTrack()).toEqual(expected.getTrack());
    }),
  );
});

it('restores the same ride from its timeline and observations as JSON', () => {
  fc.assert(
    fc.property(rideArbitrary, (ride) => {
      const recorder = recordRide(ride);
      const json = JSON.stringify([recorder.getTimeline(), recorder.getUnstoredObservations()]);
      const [timeline, observations] = JSON.parse(json);

      expect(new Recorder(timeline, false, observations).getSamples()).toEqual(
        recorder.getSamples(),
      );
    }),
  );
});

it('has the totals that the server computes from its samples', () => {
  fc.assert(
    fc.property(rideArbitrary, delaysArbitrary, (ride, fixDelaysS) => {
      const recorder = recordRide(ride, fixDelaysS);
      const { durationS, movingS, elapsedS, distanceM } = recorder.getTotals();
      const profile = { ftpW: null, maxHr: null, restHr: null };

      expect(analyzeRide(recorder.getSamples(), profile)).toMatchObject({
        durationS,
        movingS,
        elapsedS,
        distanceM: expect.closeTo(distanceM, 0),
      });
    }),
  );
});

it('produces samples that the server accepts from arbitrary numbers', () => {
  const number = fc.double();
  const timeMs = fc.oneof(fc.integer({ min: -5000, max: 20_000 }), number);
  const accuracyM = fc.constant(5);
  const fix = fc.record({
    timeMs,
    accuracyM,
    lat: number,
    lon: number,
    altM: number,
    speedMs: number,
  });
  const event = fc.record({ timeMs, powerW: number, hr: number, cad: number, speedMs: number });

  fc.assert(
    fc.property(fc.array(fix), fc.array(event), (fixes, events) => {
      const recorder = new Recorder(createTimeline(0), false);
      fixes.forEach((fix) => recorder.addFix(fix));
      events.forEach((event) => recorder.addReadings(event));
      recorder.advanceTo(15_000);

      expect(saveRideRequestSchema.shape.samples.safeParse(recorder.getSamples()).success).toBe(
        true,
      );
    }),
  );
});
