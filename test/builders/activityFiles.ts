import { zipSync } from 'fflate';
import { FitEncoder, getFitSportId } from 'fit-file-parser';

import type { RideSample } from '@bunchline/core/contract/rides.ts';
import { writeFitFile, type FitMessage } from '@bunchline/core/formats/fit.ts';
import { splitTimerIntervals } from '@bunchline/core/rides/samples.ts';
import { createRecordMessage, createTimerMessage } from '@bunchline/server/formats/rideFit.ts';

import { buildRideRequest } from './rides.ts';

const SESSION_MESSAGE_NUMBER = 18;
const FILE_TYPES = { activity: 4, course: 6, monitoring: 32 };
const FILE_ID = '00000001-0000-4000-8000-000000000000';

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

function createSessionMessages(session: Session, startS: number): FitMessage[] {
  const { sport = 'cycling', distanceM = NaN, ascentM = NaN } = session;
  const segments = getSegments(session);
  const times = segments.flat().map(({ t }) => t);
  return [
    ...segments.flatMap((records) => [
      createTimerMessage('start', startS + records[0].t),
      ...records.map((record) => createRecordMessage(record, startS + record.t)),
      createTimerMessage('stopAll', startS + records.at(-1).t + 1),
    ]),
    {
      number: SESSION_MESSAGE_NUMBER,
      fields: {
        startTime: { number: 2, type: 'uint32', value: startS + times[0] },
        sport: { number: 5, type: 'enum', value: getFitSportId(sport) },
        totalElapsedTime: {
          number: 7,
          type: 'uint32',
          value: (times.at(-1) + 1 - times[0]) * 1000,
        },
        totalDistance: { number: 9, type: 'uint32', value: distanceM * 100 },
        totalAscent: { number: 22, type: 'uint16', value: ascentM },
      },
    },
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
  const startS = FitEncoder.toFitTimestamp(new Date(startedAt));
  const identity = {
    fileType: FILE_TYPES[fileType],
    id: FILE_ID,
    createdAtMs: Date.parse(startedAt),
  };
  const messages = [firstSession, ...otherSessions].flatMap((session) =>
    createSessionMessages(session, startS),
  );
  return Buffer.from(writeFitFile(identity, messages));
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
