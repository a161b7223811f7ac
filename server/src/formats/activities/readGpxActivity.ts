import type { RawSample } from '@bunchline/core/contract/rides.ts';
import { readGpx, type GpxPoint } from '#server/formats/readGpx.ts';
import { parseXmlNumber } from '#server/formats/readXml.ts';

import { ImportError, joinSegments, MAX_RECORD_COUNT, type Activity } from './activity.ts';
import { parseXmlTime } from './parseXmlTime.ts';
import { selectCyclingParts } from './sport.ts';

const FIELD_NAMES = new Set([
  'time',
  'speed',
  'power',
  'PowerInWatts',
  'watts',
  'hr',
  'heartrate',
  'cad',
  'cadence',
]);

function convertPoint({ lat, lon, ele, fields = {} }: GpxPoint): RawSample {
  return {
    t: parseXmlTime(fields.time),
    lat,
    lon,
    altM: ele,
    speedMs: parseXmlNumber(fields.speed),
    powerW: parseXmlNumber(fields.power ?? fields.PowerInWatts ?? fields.watts),
    hr: parseXmlNumber(fields.hr ?? fields.heartrate),
    cad: parseXmlNumber(fields.cad ?? fields.cadence),
  };
}

/** The cycling tracks of a file are one activity. */
export function readGpxActivity(bytes: Uint8Array): Activity {
  const gpx = readGpx(bytes, { maxPointCount: MAX_RECORD_COUNT, fieldNames: FIELD_NAMES });
  const timedTracks = gpx.tracks
    .filter(({ segments }) => segments.flat().some(({ fields }) => fields?.time))
    .map(({ name, type, segments }) => ({
      name,
      sport: type,
      segments: segments.map((points) => points.map(convertPoint)),
    }));
  if (timedTracks.length === 0) {
    throw new ImportError('planned_route', 'No track point has a time');
  }

  const tracks = selectCyclingParts(
    timedTracks,
    timedTracks.flatMap(({ segments }) => segments.flat()),
  );
  return {
    name: [...tracks, gpx].find(({ name }) => name !== '')?.name,
    ...joinSegments(tracks.flatMap(({ segments }) => segments)),
  };
}
