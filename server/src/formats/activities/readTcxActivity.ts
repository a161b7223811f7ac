import type { RawSample } from '@bunchline/core/contract/rides.ts';
import type { Reading } from '@bunchline/core/rides/samples.ts';
import { parseXmlNumber, readXml } from '#server/formats/readXml.ts';

import { ImportError, joinSegments, MAX_RECORD_COUNT, type Activity } from './activity.ts';
import { parseXmlTime } from './parseXmlTime.ts';
import { selectCyclingParts } from './sport.ts';

/** The descendants of `Trackpoint`. `Value` is the child of `HeartRateBpm`. */
const READINGS_BY_ELEMENT = new Map<string, Reading>([
  ['LatitudeDegrees', 'lat'],
  ['LongitudeDegrees', 'lon'],
  ['AltitudeMeters', 'altM'],
  ['Speed', 'speedMs'],
  ['Watts', 'powerW'],
  ['Value', 'hr'],
  ['Cadence', 'cad'],
]);

interface TcxActivity {
  sport: string;
  segments: RawSample[][];
  /** The sum over the laps. */
  lapDistanceM: number;
  /** The highest cumulative distance of a track point. */
  pointDistanceM: number;
}

function readTcx(bytes: Uint8Array): { activities: TcxActivity[]; hasCourse: boolean } {
  const activities: TcxActivity[] = [];
  let activity: TcxActivity | undefined;
  let record: RawSample | undefined;
  let recordCount = 0;
  let lapHasTrack = false;
  let hasCourse = false;

  function openActivityElement({ segments }: TcxActivity, name: string): void {
    if (name === 'Lap') {
      lapHasTrack = false;
    } else if (name === 'Track') {
      // Every lap starts a track, so only a further track of the same lap follows a pause.
      if (lapHasTrack) {
        segments.push([]);
      }
      lapHasTrack = true;
    } else if (name === 'Trackpoint') {
      recordCount += 1;
      if (recordCount > MAX_RECORD_COUNT) {
        throw new ImportError('too_many_records', `The file exceeds ${MAX_RECORD_COUNT} points`);
      }
      record = { t: NaN };
      segments.at(-1)?.push(record);
    }
  }

  function closeActivityElement(current: TcxActivity, name: string, text: string): void {
    const reading = READINGS_BY_ELEMENT.get(name);
    if (record && reading) {
      record[reading] = parseXmlNumber(text);
    } else if (record && name === 'Time') {
      record.t = parseXmlTime(text);
    } else if (record && name === 'DistanceMeters') {
      current.pointDistanceM = Math.max(current.pointDistanceM, parseXmlNumber(text) || 0);
    } else if (name === 'DistanceMeters') {
      current.lapDistanceM += parseXmlNumber(text) || 0;
    } else if (name === 'Trackpoint') {
      record = undefined;
    }
  }

  readXml(bytes, {
    onOpen: (name, _ancestors, getAttributes) => {
      hasCourse ||= name === 'Course';
      if (name === 'Activity') {
        const sport = getAttributes().Sport ?? '';
        activity = { sport, segments: [[]], lapDistanceM: 0, pointDistanceM: 0 };
        activities.push(activity);
      } else if (activity) {
        openActivityElement(activity, name);
      }
    },
    onClose: (name, _ancestors, text) => {
      if (name === 'Activity') {
        activity = undefined;
      } else if (activity) {
        closeActivityElement(activity, name, text);
      }
    },
  });
  return { activities, hasCourse };
}

export function readTcxActivity(bytes: Uint8Array): Activity {
  const { activities, hasCourse } = readTcx(bytes);
  const records = activities.flatMap(({ segments }) => segments.flat());
  const [activity, ...otherActivities] = selectCyclingParts(activities, records);
  if (!activity) {
    throw new ImportError(hasCourse ? 'planned_route' : 'no_records', 'The file has no Activity');
  }
  if (otherActivities.length > 0) {
    throw new ImportError('multiple_activities', 'The file has more than one cycling Activity');
  }
  return {
    ...joinSegments(activity.segments),
    distanceM: activity.lapDistanceM || activity.pointDistanceM,
  };
}
