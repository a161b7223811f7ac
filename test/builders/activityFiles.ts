import { zipSync } from 'fflate';
import { FitBaseType, FitEncoder, getFitSportId } from 'fit-file-parser';

import type { RideSample } from '@bunchline/core/contract/rides.ts';
import { splitTimerIntervals } from '@bunchline/core/rides/samples.ts';

import { buildRideRequest } from './rides.ts';

const MESSAGE_NUMBERS = { fileId: 0, session: 18, record: 20, event: 21 };
const FILE_TYPES = { activity: 4, course: 6, monitoring: 32 };
const TIMER_EVENT_TYPES = { start: 0, stopAll: 4 };
const FIELD_SIZES = { Enum: 1, Uint8: 1, Uint16: 2, Sint32: 4, Uint32: 4 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

/** The field number, the base type and the scaled value. A value that is no number is omitted. */
type FitField = [number, keyof typeof FIELD_SIZES, number | undefined];

interface Session {
  sport?: string;
  distanceM?: number;
  ascentM?: number;
  /** A gap in `t` is a pause. */
  samples?: RideSample[];
  /** The records of each timer interval, for gaps that are not pauses. Replaces `samples`. */
  segments?: RideSample[][];
}

type ActivityOptions = Session & { startedAt?: string };

const DEFAULT_RIDE = buildRideRequest();

function getSegments({ samples = DEFAULT_RIDE.samples, segments }: Session): RideSample[][] {
  return segments ?? splitTimerIntervals(samples);
}

function getRecordFields(record: RideSample & { otherFields?: FitField[] }): FitField[] {
  const { lat, lon, altM, hr, cad, speedMs, powerW, otherFields = [] } = record;
  return [
    [0, 'Sint32', lat * SEMICIRCLES_PER_DEGREE],
    [1, 'Sint32', lon * SEMICIRCLES_PER_DEGREE],
    [2, 'Uint16', (altM + 500) * 5],
    [3, 'Uint8', hr],
    [4, 'Uint8', cad],
    [6, 'Uint16', speedMs * 1000],
    [7, 'Uint16', powerW],
    ...otherFields,
  ];
}

/** By default the ride of `buildRideRequest`. Further sessions make a multisport file. */
export function buildFitFile(
  {
    startedAt = DEFAULT_RIDE.startedAt,
    fileType = 'activity',
    ...firstSession
  }: ActivityOptions & { fileType?: keyof typeof FILE_TYPES } = {},
  ...otherSessions: Session[]
) {
  const encoder = new FitEncoder();
  const startS = FitEncoder.toFitTimestamp(new Date(startedAt));

  function writeMessage(name: keyof typeof MESSAGE_NUMBERS, fields: FitField[], t?: number) {
    encoder.writeMessage(
      MESSAGE_NUMBERS[name],
      [[253, 'Uint32', startS + t], ...fields]
        .filter(([, , value]) => Number.isFinite(value))
        .map(([number, type, value]) => ({
          number,
          size: FIELD_SIZES[type],
          baseType: FitBaseType[type],
          value: Math.round(value),
        })),
    );
  }

  function writeTimerEvent(type: keyof typeof TIMER_EVENT_TYPES, t: number) {
    writeMessage(
      'event',
      [
        [0, 'Enum', 0],
        [1, 'Enum', TIMER_EVENT_TYPES[type]],
      ],
      t,
    );
  }

  writeMessage('fileId', [[0, 'Enum', FILE_TYPES[fileType]]]);
  for (const session of [firstSession, ...otherSessions]) {
    const segments = getSegments(session);
    for (const records of segments) {
      writeTimerEvent('start', records[0].t);
      records.forEach((record) => writeMessage('record', getRecordFields(record), record.t));
      writeTimerEvent('stopAll', records.at(-1).t + 1);
    }
    const times = segments.flat().map(({ t }) => t);
    writeMessage('session', [
      [2, 'Uint32', startS + times[0]],
      [5, 'Enum', getFitSportId(session.sport ?? 'cycling')],
      [7, 'Uint32', (times.at(-1) + 1 - times[0]) * 1000],
      [9, 'Uint32', session.distanceM * 100],
      [22, 'Uint16', session.ascentM],
    ]);
  }
  return Buffer.from(encoder.close());
}

function writeTrackpoint(sample: RideSample, startMs: number) {
  const { t, lat = '', lon = '', altM = '', hr = '', cad = '', speedMs = '', powerW = '' } = sample;
  return `<Trackpoint>
  <Time>${new Date(startMs + t * 1000).toISOString()}</Time>
  <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
  <AltitudeMeters>${altM}</AltitudeMeters>
  <HeartRateBpm><Value>${hr}</Value></HeartRateBpm>
  <Cadence>${cad}</Cadence>
  <Extensions><ns3:TPX><ns3:Speed>${speedMs}</ns3:Speed><ns3:Watts>${powerW}</ns3:Watts></ns3:TPX></Extensions>
</Trackpoint>`;
}

/** By default the ride of `buildRideRequest`, as one lap with a track for each timer interval. */
export function buildTcxFile(
  { startedAt = DEFAULT_RIDE.startedAt, sport = 'Biking', ...firstLap }: ActivityOptions = {},
  ...otherLaps: Session[]
) {
  const startMs = Date.parse(startedAt);
  const laps = [firstLap, ...otherLaps].map((lap) => {
    const tracks = getSegments(lap).map(
      (records) =>
        `<Track>${records.map((record) => writeTrackpoint(record, startMs)).join('\n')}</Track>`,
    );
    return `<Lap><DistanceMeters>${lap.distanceM ?? 0}</DistanceMeters>${tracks.join('\n')}</Lap>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="${sport}"><Id>${startedAt}</Id>${laps.join('\n')}</Activity></Activities>
</TrainingCenterDatabase>
`;
}

export function buildArchive(
  contentsByPath: Record<string, string | Uint8Array>,
  level: 0 | 1 = 1,
) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}

/** An archive of FIT files with the same samples on consecutive days. */
export function buildDailyRideArchive(rideCount: number, samples?: RideSample[]) {
  const entries = Array.from({ length: rideCount }, (_, index) => {
    const startedAt = new Date(Date.UTC(2020, 0, 1 + index, 9)).toISOString();
    return [`activities/${index}.fit`, buildFitFile({ startedAt, samples })];
  });
  return buildArchive(Object.fromEntries(entries));
}
