import { describe, expect, it } from 'vitest';

import { buildFix } from '@bunchline/test/builders/recording.ts';
import { MAX_RIDE_ELAPSED_S, MAX_RIDE_SAMPLE_COUNT } from '#core/contract/rides.ts';
import { hasPosition } from '#core/rides/samples.ts';

import { Recorder } from './recorder.ts';
import { createTimeline, getUnpausedMs } from './timeline.ts';

/** A ride that starts at time 0. `rideFor` delivers a fix and readings in the middle of each second. */
function startRide({ isIndoor = false } = {}) {
  const recorder = new Recorder(createTimeline(0), isIndoor);
  let offsetM = 0;

  function rideFor(durationS, { speedKmh = 36, fix = {}, readings = {} } = {}) {
    const speedMs = speedKmh / 3.6;
    for (let second = 0; second < durationS; second += 1) {
      const timeMs = recorder.getTimeline().timeMs + 500;
      offsetM += speedMs;
      if (fix) {
        recorder.addFix(buildFix(timeMs, offsetM, { speedMs, ...fix }));
      }
      recorder.addReadings({ timeMs, ...readings });
      recorder.advanceTo(timeMs + 500);
    }
  }

  return { recorder, rideFor };
}

const listReadings = (recorder, name) => recorder.getSamples().map((sample) => sample[name]);

describe('samples', () => {
  it('has a sample without readings for each second without input', () => {
    const { recorder } = startRide();
    recorder.advanceTo(3900);

    expect(recorder.getSamples()).toEqual([{ t: 0 }, { t: 1 }, { t: 2 }]);
  });

  it('averages the power readings of one second, without the implausible ones', () => {
    const { recorder } = startRide();
    [190, 200, 9000, 240].forEach((powerW, index) =>
      recorder.addReadings({ timeMs: index * 250, powerW }),
    );
    recorder.advanceTo(1000);

    expect(listReadings(recorder, 'powerW')).toEqual([210]);
  });

  it('treats a reading as missing after 3 s of silence', () => {
    const { recorder } = startRide();
    recorder.addReadings({ timeMs: 0, hr: 140 });
    recorder.advanceTo(4000);

    expect(listReadings(recorder, 'hr')).toEqual([140, 140, 140, undefined]);
  });

  it('keeps its samples when the clock steps back', () => {
    const { recorder, rideFor } = startRide();
    rideFor(20);
    recorder.advanceTo(5000);

    expect(recorder.getTotals().durationS).toBe(20);
  });

  it('is full at the sample limit', () => {
    const { recorder } = startRide();
    recorder.advanceTo((MAX_RIDE_SAMPLE_COUNT + 100) * 1000);

    expect(recorder.isFull()).toBe(true);
    expect(recorder.getSamples()).toHaveLength(MAX_RIDE_SAMPLE_COUNT);
  });

  it('records nothing after the elapsed time limit', () => {
    const { recorder, rideFor } = startRide();
    recorder.pauseAt(10_000);
    recorder.resumeAt(MAX_RIDE_ELAPSED_S * 1000);
    rideFor(5);

    expect(recorder.isFull()).toBe(true);
    expect(recorder.getTotals().durationS).toBe(10);
  });
});

describe('fixes', () => {
  it.each([
    [30, true],
    [30.1, false],
    [0, false],
    [-1, false],
    [null, false],
  ])('accuracy %s m is accepted: %s', (accuracyM, isAccepted) => {
    const { recorder, rideFor } = startRide();
    rideFor(1, { fix: { accuracyM } });

    expect(recorder.getSamples().some(hasPosition)).toBe(isAccepted);
  });

  it('ignores a cached fix from before the start', () => {
    const { recorder } = startRide();
    recorder.addFix(buildFix(-1, 0));
    recorder.advanceTo(1000);

    expect(recorder.getSamples()).toEqual([{ t: 0 }]);
  });

  it('drops only the fix that implies over 130 km/h', () => {
    const { recorder, rideFor } = startRide();
    rideFor(10);
    rideFor(1, { fix: { lon: 6.01 } });
    rideFor(10);

    expect(recorder.getSamples().filter(hasPosition)).toHaveLength(20);
    expect(recorder.getTotals().distanceM).toBeCloseTo(200, 1);
  });

  it('recovers from a wrong first fix without counting the jump', () => {
    const { recorder, rideFor } = startRide();
    rideFor(1, { fix: { lon: 6.1 } });
    rideFor(100);

    expect(recorder.getTotals().distanceM).toBeCloseTo(1000, -2);
  });

  it('keeps recording through 40 s of inaccurate fixes, then bridges them', () => {
    const { recorder, rideFor } = startRide();
    const effort = { speedKmh: 25, readings: { powerW: 220 } };
    rideFor(60, effort);
    const distanceBeforeM = recorder.getTotals().distanceM;
    rideFor(40, { ...effort, fix: { accuracyM: 45 } });
    rideFor(1, effort);

    expect(listReadings(recorder, 'powerW')).toEqual(Array(101).fill(220));
    expect(recorder.getTotals().distanceM - distanceBeforeM).toBeCloseTo(285, 0);
  });

  it('prefers the speed of a wheel sensor', () => {
    const { recorder, rideFor } = startRide();
    rideFor(1, { speedKmh: 36, readings: { speedMs: 9.8 } });

    expect(listReadings(recorder, 'speedMs')).toEqual([9.8]);
  });

  it('integrates sensor speed in a ride without fixes', () => {
    const { recorder, rideFor } = startRide();
    rideFor(100, { fix: null, readings: { speedMs: 8 } });

    expect(recorder.getTotals().distanceM).toBe(800);
  });
});

describe('auto-pause', () => {
  it('starts after 5 s below 1 km/h', () => {
    const { recorder, rideFor } = startRide();
    rideFor(4, { speedKmh: 0.9 });
    expect(recorder.isAutoPaused()).toBe(false);

    rideFor(1, { speedKmh: 0.9 });
    expect(recorder.isAutoPaused()).toBe(true);
  });

  it.each([
    ['the speed is unknown', { fix: null }],
    ['iOS marks the speed as invalid', { speedKmh: 0, fix: { speedMs: -1 } }],
    ['Android reports speed 0 while the position moves', { fix: { speedMs: 0 } }],
    ['a wheel sensor reads 0 while the position moves', { readings: { speedMs: 0 } }],
    ['the rider pedals on the spot', { speedKmh: 0, readings: { cad: 80 } }],
  ])('does not start when %s', (_, input) => {
    const { recorder, rideFor } = startRide();
    rideFor(30, input);

    expect(recorder.getTotals().durationS).toBe(30);
  });

  it.each([
    ['ends at 3 km/h', { speedKmh: 3.01 }, false],
    ['ends on pedalling', { speedKmh: 0, readings: { powerW: 90 } }, false],
    ['continues below 3 km/h', { speedKmh: 2.9 }, true],
    ['continues when the signal is lost', { fix: null }, true],
  ])('%s', (_, input, isAutoPaused) => {
    const { recorder, rideFor } = startRide();
    rideFor(10, { speedKmh: 0 });
    rideFor(4, input);

    expect(recorder.isAutoPaused()).toBe(isAutoPaused);
  });

  it('leaves a 5 min stop out of moving time, without a jump in distance', () => {
    const { recorder, rideFor } = startRide();
    rideFor(30 * 60);
    rideFor(5 * 60, { speedKmh: 0 });
    rideFor(60);

    expect(recorder.getTotals()).toMatchObject({
      movingS: 31 * 60,
      durationS: 31 * 60 + 5,
      elapsedS: 36 * 60,
      distanceM: expect.closeTo(18_580, 0),
    });
  });

  it('is undone by fixes that arrive minutes late', () => {
    const { recorder, rideFor } = startRide();
    rideFor(10, { speedKmh: 0 });
    recorder.advanceTo(190_000);
    for (let t = 10; t < 190; t += 1) {
      recorder.addFix(buildFix(t * 1000, (t - 9) * 10));
    }
    recorder.advanceTo(190_000);

    expect(recorder.getTotals().durationS).toBe(185);
  });
});

describe('manual pause', () => {
  it('does not end on movement, and its distance is not bridged', () => {
    const { recorder, rideFor } = startRide();
    rideFor(3);
    recorder.pauseAt(3000);
    rideFor(60, { readings: { powerW: 200 } });
    recorder.resumeAt(63_000);
    rideFor(2);

    expect(listReadings(recorder, 't')).toEqual([0, 1, 2, 63, 64]);
    expect(recorder.getTotals().distanceM).toBeCloseTo(30, 1);
  });

  it('still shows live readings', () => {
    const { recorder, rideFor } = startRide();
    recorder.pauseAt(0);
    rideFor(5, { readings: { hr: 120 } });

    expect(recorder.getSampleAt(5000).hr).toBe(120);
  });

  it('stops the unpaused time, which an auto-pause does not', () => {
    const { recorder, rideFor } = startRide();
    rideFor(60, { speedKmh: 0 });
    recorder.pauseAt(60_250);
    recorder.resumeAt(90_000);
    recorder.advanceTo(91_000);

    expect(getUnpausedMs(recorder.getTimeline())).toBe(61_250);
  });
});

describe('indoor mode', () => {
  it('ignores fixes', () => {
    const { recorder, rideFor } = startRide({ isIndoor: true });
    rideFor(1);

    expect(recorder.getSamples()).toEqual([{ t: 0 }]);
  });

  it('never auto-pauses', () => {
    const { recorder, rideFor } = startRide({ isIndoor: true });
    rideFor(30, { readings: { speedMs: 0, cad: 0 } });

    expect(recorder.getTotals().durationS).toBe(30);
  });
});

describe('storage', () => {
  it('keeps an observation unstored if it changes during the write', () => {
    const { recorder, rideFor } = startRide();
    rideFor(3);
    const written = recorder.getUnstoredObservations();
    recorder.addReadings({ timeMs: 2900, hr: 150 });
    recorder.markStored(written);

    expect(recorder.getUnstoredObservations()).toMatchObject([{ t: 2, hr: 150 }]);
  });
});
