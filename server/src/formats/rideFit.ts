import { FitEncoder } from 'fit-file-parser/encoder';

import type { Ride, RideSample } from '@bunchline/core/contract/rides.ts';
import { FIT_CYCLING_SPORT, writeFitFile, type FitMessage } from '@bunchline/core/formats/fit.ts';
import { addSampleToTotals, createRideTotals } from '@bunchline/core/rides/rideTotals.ts';
import { splitTimerIntervals } from '@bunchline/core/rides/samples.ts';

const ACTIVITY_FILE_TYPE = 4;
const MESSAGE_NUMBERS = { session: 18, lap: 19, record: 20, event: 21, activity: 34 };
const TIMER_EVENT = 0;
const TIMER_EVENT_TYPES = { start: 0, stopAll: 4 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const MAX_ASCENT_M = 0xfffe;

type FitRide = Pick<Ride, 'id' | 'startedAt' | 'elapsedS' | 'durationS' | 'distanceM' | 'ascentM'>;

/** 180° E does not fit in 32 bits, so it is written as 180° W. */
function convertToSemicircles(degrees: number): number {
  return (degrees === 180 ? -180 : degrees) * SEMICIRCLES_PER_DEGREE;
}

export function createRecordMessage(
  {
    lat = NaN,
    lon = NaN,
    altM = NaN,
    speedMs = NaN,
    powerW = NaN,
    hr = NaN,
    cad = NaN,
  }: RideSample,
  timestamp: number,
  distanceM = NaN,
): FitMessage {
  return {
    number: MESSAGE_NUMBERS.record,
    fields: {
      timestamp: { number: 253, type: 'uint32', value: timestamp },
      positionLat: { number: 0, type: 'sint32', value: convertToSemicircles(lat) },
      positionLong: { number: 1, type: 'sint32', value: convertToSemicircles(lon) },
      altitude: { number: 2, type: 'uint16', value: Math.max(altM + 500, 0) * 5 },
      heartRate: { number: 3, type: 'uint8', value: hr },
      cadence: { number: 4, type: 'uint8', value: cad },
      distance: { number: 5, type: 'uint32', value: distanceM * 100 },
      speed: { number: 6, type: 'uint16', value: speedMs * 1000 },
      power: { number: 7, type: 'uint16', value: powerW },
    },
  };
}

export function createTimerMessage(
  eventType: keyof typeof TIMER_EVENT_TYPES,
  timestamp: number,
): FitMessage {
  return {
    number: MESSAGE_NUMBERS.event,
    fields: {
      timestamp: { number: 253, type: 'uint32', value: timestamp },
      event: { number: 0, type: 'enum', value: TIMER_EVENT },
      eventType: { number: 1, type: 'enum', value: TIMER_EVENT_TYPES[eventType] },
    },
  };
}

/** The lap, session and activity messages that every activity file ends with. */
function createSummaryMessages(ride: FitRide, startTimestamp: number): FitMessage[] {
  const timestamp = { number: 253, type: 'uint32', value: startTimestamp + ride.elapsedS } as const;
  const totals: FitMessage['fields'] = {
    timestamp,
    startTime: { number: 2, type: 'uint32', value: startTimestamp },
    totalElapsedTime: { number: 7, type: 'uint32', value: ride.elapsedS * 1000 },
    totalTimerTime: { number: 8, type: 'uint32', value: ride.durationS * 1000 },
    totalDistance: { number: 9, type: 'uint32', value: ride.distanceM * 100 },
  };
  return [
    { number: MESSAGE_NUMBERS.lap, fields: totals },
    {
      number: MESSAGE_NUMBERS.session,
      fields: {
        ...totals,
        sport: { number: 5, type: 'enum', value: FIT_CYCLING_SPORT },
        totalAscent: { number: 22, type: 'uint16', value: Math.min(ride.ascentM, MAX_ASCENT_M) },
        firstLapIndex: { number: 25, type: 'uint16', value: 0 },
        numLaps: { number: 26, type: 'uint16', value: 1 },
      },
    },
    {
      number: MESSAGE_NUMBERS.activity,
      fields: {
        timestamp,
        totalTimerTime: { number: 0, type: 'uint32', value: ride.durationS * 1000 },
        numSessions: { number: 1, type: 'uint16', value: 1 },
      },
    },
  ];
}

/** The cumulative distance by `t`. Empty if neither positions nor speed give a distance. */
function getDistancesM(samples: readonly RideSample[]): Map<number, number> {
  const totals = createRideTotals();
  const positionDistancesM = new Map<number, number>();
  const speedDistancesM = new Map<number, number>();
  for (const sample of samples) {
    addSampleToTotals(totals, sample);
    positionDistancesM.set(sample.t, totals.positionDistanceM);
    speedDistancesM.set(sample.t, totals.speedDistanceM);
  }
  if (totals.distanceM === 0) {
    return new Map();
  }
  return totals.positionDistanceM > 0 ? positionDistancesM : speedDistancesM;
}

/** Writes a FIT activity with a record for every sample and timer events around every pause. */
export function writeRideFit(samples: readonly RideSample[], ride: FitRide): Uint8Array {
  const start = new Date(ride.startedAt);
  const startTimestamp = FitEncoder.toFitTimestamp(start);
  const distancesM = getDistancesM(samples);
  const timedMessages = splitTimerIntervals(samples).flatMap((interval) => {
    const intervalTimestamp = startTimestamp + (interval[0]?.t ?? 0);
    return [
      createTimerMessage('start', intervalTimestamp),
      ...interval.map((sample) =>
        createRecordMessage(sample, startTimestamp + sample.t, distancesM.get(sample.t)),
      ),
      createTimerMessage('stopAll', intervalTimestamp + interval.length),
    ];
  });
  return writeFitFile({ fileType: ACTIVITY_FILE_TYPE, id: ride.id, createdAtMs: start.getTime() }, [
    ...timedMessages,
    ...createSummaryMessages(ride, startTimestamp),
  ]);
}
