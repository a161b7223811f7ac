import {
  MAX_RIDE_ELAPSED_S,
  MAX_RIDE_SAMPLE_COUNT,
  type RideSample,
} from '#core/contract/rides.ts';
import type { Position } from '#core/geo/haversine.ts';
import {
  addPosition,
  createPositionFilter,
  type PositionFilter,
} from '#core/rides/positionFilter.ts';
import { addSampleToTotals, createRideTotals, type RideTotals } from '#core/rides/rideTotals.ts';
import { hasPosition } from '#core/rides/samples.ts';
import type { ReadingEvent } from '#core/sensors/readings.ts';
import { getMean } from '#core/statistics.ts';

import { countStandstillS, isAutoPaused } from './autoPause.ts';
import { deriveSample } from './deriveSample.ts';
import { type Fix, isAccurateFix } from './fix.ts';
import { LiveTrack } from './liveTrack.ts';
import { mergeFix, mergeReadings, type Observation } from './observation.ts';
import { endPause, getSecond, isSecondPaused, startPause, type Timeline } from './timeline.ts';

const CHECKPOINT_INTERVAL_S = 10;
const RECENT_POWER_AGES_S = [0, 1, 2];

/** The result of processing every second before `t`. */
interface Progress {
  t: number;
  standstillS: number;
  positionCount: number;
  positionFilter: PositionFilter;
  totals: RideTotals;
}

function copyProgress(progress: Progress): Progress {
  return {
    ...progress,
    positionFilter: { ...progress.positionFilter },
    totals: { ...progress.totals },
  };
}

/**
 * Turns timestamped fixes and sensor readings into a ride's samples and totals.
 *
 * Input is filed under the second in which it was measured, and the samples are a function of those
 * observations and the timeline alone. A late fix can undo an auto-pause, so the recorder rewinds
 * to the checkpoint before it and processes the seconds again. That costs time in proportion to the
 * delay, not to the length of the ride.
 */
export class Recorder {
  private timeline: Timeline;
  private readonly isIndoor: boolean;
  private readonly observations: Map<number, Observation>;
  private readonly unstoredObservations = new Map<number, Observation>();
  private readonly samples: RideSample[] = [];
  private readonly track = new LiveTrack();
  private readonly checkpoints: Progress[] = [];
  private firstChangedT = Infinity;
  private progress: Progress = {
    t: 0,
    standstillS: 0,
    positionCount: 0,
    positionFilter: createPositionFilter(),
    totals: createRideTotals(),
  };

  constructor(timeline: Timeline, isIndoor: boolean, storedObservations: Observation[] = []) {
    this.timeline = timeline;
    this.isIndoor = isIndoor;
    this.observations = new Map(storedObservations.map((stored) => [stored.t, stored]));
    this.advanceTo(timeline.timeMs);
  }

  /** Accepts fixes in any order and with any delay. They take effect in the next `advanceTo`. */
  addFix(fix: Fix): void {
    if (!this.isIndoor && isAccurateFix(fix)) {
      this.updateObservation(fix.timeMs, (observation) => mergeFix(observation, fix));
    }
  }

  addReadings(event: ReadingEvent): void {
    this.updateObservation(event.timeMs, (observation) => mergeReadings(observation, event));
  }

  /** Processes each second that has ended by `timeMs`. Idempotent, and needs no regular calls. */
  advanceTo(timeMs: number): void {
    this.timeline = { ...this.timeline, timeMs: Math.max(timeMs, this.timeline.timeMs) };
    this.rewindToFirstChange();
    const currentT = getSecond(this.timeline, this.timeline.timeMs);
    for (; this.progress.t < currentT && !this.isFull(); this.progress.t += 1) {
      if (this.progress.t % CHECKPOINT_INTERVAL_S === 0) {
        this.checkpoints[this.progress.t / CHECKPOINT_INTERVAL_S] = copyProgress(this.progress);
      }
      this.processSecond(this.progress);
    }
  }

  pauseAt(timeMs: number): void {
    this.advanceTo(timeMs);
    this.timeline = startPause(this.timeline);
  }

  resumeAt(timeMs: number): void {
    this.advanceTo(timeMs);
    this.timeline = endPause(this.timeline);
  }

  isAutoPaused(): boolean {
    return isAutoPaused(this.progress.standstillS);
  }

  /** Whether the ride has reached the largest size that the server accepts. */
  isFull(): boolean {
    return this.samples.length >= MAX_RIDE_SAMPLE_COUNT || this.progress.t >= MAX_RIDE_ELAPSED_S;
  }

  getTimeline(): Timeline {
    return this.timeline;
  }

  getTotals(): Readonly<RideTotals> {
    return this.progress.totals;
  }

  /** Returns a copy, in linear time. */
  getSamples(): RideSample[] {
    return [...this.samples];
  }

  /** The readings that hold at `timeMs`, also in the second in progress or during a pause. */
  getSampleAt(timeMs: number): RideSample {
    return deriveSample(this.observations, getSecond(this.timeline, timeMs));
  }

  /** The mean power of the second in progress and the two before it; null without a reading. */
  getRecentPowerW(): number | null {
    const t = getSecond(this.timeline, this.timeline.timeMs);
    return getMean(
      RECENT_POWER_AGES_S.flatMap((ageS) => this.observations.get(t - ageS)?.powerW ?? []),
    );
  }

  getTrack(): Position[][] {
    return this.track.getSegments();
  }

  getUnstoredObservations(): Observation[] {
    return [...this.unstoredObservations.values()];
  }

  /** An observation that has changed since `getUnstoredObservations` returned it stays unstored. */
  markStored(observations: Observation[]): void {
    for (const observation of observations) {
      if (this.unstoredObservations.get(observation.t) === observation) {
        this.unstoredObservations.delete(observation.t);
      }
    }
  }

  private updateObservation(timeMs: number, merge: (current: Observation) => Observation): void {
    const t = getSecond(this.timeline, timeMs);
    // A phone's first fix can be a cached one from before the start.
    if (t >= 0 && t < MAX_RIDE_ELAPSED_S) {
      const observation = merge(this.observations.get(t) ?? { t });
      this.observations.set(t, observation);
      this.unstoredObservations.set(t, observation);
      this.firstChangedT = Math.min(this.firstChangedT, t);
    }
  }

  private rewindToFirstChange(): void {
    const checkpoint = this.checkpoints[Math.floor(this.firstChangedT / CHECKPOINT_INTERVAL_S)];
    if (checkpoint && this.firstChangedT < this.progress.t) {
      this.progress = copyProgress(checkpoint);
      this.samples.length = checkpoint.totals.durationS;
      this.track.truncateTo(checkpoint.positionCount);
    }
    this.firstChangedT = Infinity;
  }

  private processSecond(progress: Progress): void {
    if (isSecondPaused(this.timeline, progress.t)) {
      progress.standstillS = 0;
      return;
    }
    const sample = dropOutlier(
      deriveSample(this.observations, progress.t),
      progress.positionFilter,
    );
    const wasAutoPaused = isAutoPaused(progress.standstillS);
    progress.standstillS = this.isIndoor ? 0 : countStandstillS(progress.standstillS, sample);
    if (wasAutoPaused && isAutoPaused(progress.standstillS)) {
      return;
    }
    this.samples.push(sample);
    addSampleToTotals(progress.totals, sample);
    if (hasPosition(sample)) {
      progress.positionCount = this.track.addPosition(sample);
    }
  }
}

function dropOutlier(sample: RideSample, filter: PositionFilter): RideSample {
  if (!hasPosition(sample)) {
    return sample;
  }
  addPosition(filter, sample);
  if (filter.lastAccepted === sample) {
    return sample;
  }
  const { lat, lon, altM, ...otherReadings } = sample;
  return otherReadings;
}
