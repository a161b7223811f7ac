import FitParser, { type ParsedFit } from 'fit-file-parser';

import type { RawSample } from '@bunchline/core/contract/rides.ts';
import { sortRecords } from '@bunchline/core/rides/resampleRecords.ts';
import {
  getTimerIntervals,
  intersectIntervals,
  type TimerInterval,
} from '@bunchline/core/rides/timerIntervals.ts';
import { getSum } from '@bunchline/core/statistics.ts';

import { ImportError, MAX_RECORD_COUNT, type Activity } from './activity.ts';
import { countFitMessages, getFitFileType, isFitTruncated, splitFitChain } from './fitStructure.ts';
import { selectCyclingParts } from './sport.ts';

const MAX_CHAINED_FILE_COUNT = 100;

type FitMessages = Pick<ParsedFit, 'records' | 'events' | 'sessions' | 'sports'>;
type Session = TimerInterval & Pick<Activity, 'distanceM' | 'ascentM'> & { sport: string };

function getTimeS(time: Date | undefined): number {
  // A field that a device declares with the wrong type is not decoded to a date.
  return time instanceof Date ? Math.round(time.getTime() / 1000) : NaN;
}

/** Applies the limits before decoding, which keeps every message in memory. */
function getValidatedFiles(bytes: Buffer<ArrayBuffer>): Buffer<ArrayBuffer>[] {
  const files: Buffer<ArrayBuffer>[] = [];
  for (const file of splitFitChain(bytes)) {
    if (isFitTruncated(file)) {
      throw new ImportError('file_truncated', 'The FIT file ends before its CRC');
    }
    if (files.length === MAX_CHAINED_FILE_COUNT) {
      throw new ImportError('multiple_activities', `The chain exceeds ${files.length} FIT files`);
    }
    files.push(file);
  }
  if (getSum(files.map(countFitMessages)) > MAX_RECORD_COUNT) {
    throw new ImportError('too_many_records', `The file exceeds ${MAX_RECORD_COUNT} messages`);
  }
  return files;
}

function joinMessages(first: FitMessages, second: FitMessages): FitMessages {
  return {
    records: first.records?.concat(second.records ?? []),
    events: first.events?.concat(second.events ?? []),
    sessions: first.sessions?.concat(second.sessions ?? []),
    sports: first.sports?.concat(second.sports ?? []),
  };
}

async function decodeFit(bytes: Buffer<ArrayBuffer>): Promise<FitMessages> {
  const files = getValidatedFiles(bytes);
  // By default the parser skips the CRC check.
  const parser = new FitParser({ force: false });
  try {
    const fits: FitMessages[] = await Promise.all(files.map((file) => parser.parseAsync(file)));
    return fits.reduce(joinMessages);
  } catch (error) {
    throw new ImportError('file_corrupt', `Invalid FIT file: ${String(error)}`);
  }
}

function readRecords({ records = [] }: FitMessages): RawSample[] {
  return sortRecords(
    records.map((record) => ({
      t: getTimeS(record.timestamp),
      lat: record.position_lat,
      lon: record.position_long,
      altM: record.enhanced_altitude ?? record.altitude,
      speedMs: record.enhanced_speed ?? record.speed,
      powerW: record.power,
      hr: record.heart_rate,
      cad: record.cadence,
    })),
  );
}

/** A file without a session message is one session. */
function readSessions({ sessions = [], sports = [], records = [] }: FitMessages): Session[] {
  if (sessions.length === 0) {
    const distanceM = records.findLast(({ distance }) => distance !== undefined)?.distance;
    return [{ sport: String(sports[0]?.sport ?? ''), startS: 0, endS: Infinity, distanceM }];
  }
  return sessions.map((session) => ({
    sport: [session.sport, session.sub_sport].join(' ').trim(),
    startS: getTimeS(session.start_time),
    endS: getTimeS(session.start_time) + Math.round(session.total_elapsed_time ?? NaN),
    distanceM: session.total_distance,
    ascentM: session.total_ascent,
  }));
}

/** The second of a stop event is timer time if it has a record. */
function readTimerIntervals({ events = [] }: FitMessages, records: RawSample[]): TimerInterval[] {
  const timerEvents = events
    .filter(
      ({ event, event_type }) => event === 'timer' && /^(start|stop)/.test(String(event_type)),
    )
    .map((event) => ({ t: getTimeS(event.timestamp), isStart: event.event_type === 'start' }))
    .filter(({ t }) => !Number.isNaN(t))
    .sort((a, b) => a.t - b.t);
  const eventTimes = new Set(timerEvents.map(({ t }) => t));
  const recordTimes = new Set(records.filter(({ t }) => eventTimes.has(t)).map(({ t }) => t));

  const intervals: TimerInterval[] = [];
  let startS = timerEvents[0]?.isStart ? null : 0;
  for (const { t, isStart } of timerEvents) {
    if (isStart) {
      startS ??= Math.max(t, intervals.at(-1)?.endS ?? t);
    } else if (startS !== null) {
      intervals.push({ startS, endS: recordTimes.has(t) ? t + 1 : t });
      startS = null;
    }
  }
  return startS === null ? intervals : [...intervals, { startS, endS: Infinity }];
}

/** NaN unless every session has the total. */
function sumTotals(sessions: Session[], name: 'distanceM' | 'ascentM'): number {
  return sessions.reduce((sum, session) => sum + (session[name] ?? NaN), 0);
}

/** Of a multisport file, only the cycling sessions are timer time. */
export async function readFitActivity(bytes: Buffer<ArrayBuffer>): Promise<Activity> {
  const fit = await decodeFit(bytes);
  if (getFitFileType(bytes) === 'course') {
    throw new ImportError('planned_route', 'The FIT file is a course');
  }

  const records = readRecords(fit);
  const sessions = readSessions(fit);
  const cyclingSessions = selectCyclingParts(sessions, records);
  const recordedPeriod = getTimerIntervals(records, Infinity);
  let timerIntervals = intersectIntervals(readTimerIntervals(fit, records), recordedPeriod);
  if (cyclingSessions.length < sessions.length) {
    const timedSessions = cyclingSessions.filter(({ endS }) => !Number.isNaN(endS));
    timerIntervals = intersectIntervals(timerIntervals, timedSessions);
  }
  return {
    records,
    timerIntervals,
    distanceM: sumTotals(cyclingSessions, 'distanceM'),
    ascentM: sumTotals(cyclingSessions, 'ascentM'),
  };
}
