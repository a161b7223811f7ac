import { getDistanceM, type Position } from '#core/geo/haversine.ts';
import { MAX_TRACK_POINT_COUNT } from '#core/geo/simplifyTrack.ts';

// The map follows the rider, so the last minutes are drawn in full.
const MIN_RECENT_POINT_COUNT = 300;
const MAX_RECENT_POINT_COUNT = 400;

/** A longer step, as across a pause or a lost signal, is drawn as a gap. */
const MAX_STEP_M = 200;

const EMPTY_HISTORY = { positionCount: 0, stride: 1, points: [] as Position[] };

/** The growing track of a ride. Unlike `simplifyTrack`, its cost does not grow with its length. */
export class LiveTrack {
  private readonly positions: Position[] = [];
  private segmentStartIndexes: number[] = [];
  /** Every `stride`-th of the first `positionCount` positions. */
  private history = EMPTY_HISTORY;

  /** Returns the number of positions. */
  addPosition(position: Position): number {
    const previous = this.positions.at(-1);
    if (!previous || getDistanceM(previous, position) > MAX_STEP_M) {
      this.segmentStartIndexes.push(this.positions.length);
    }
    return this.positions.push(position);
  }

  truncateTo(positionCount: number): void {
    this.positions.length = positionCount;
    this.segmentStartIndexes = this.segmentStartIndexes.filter((index) => index < positionCount);
    if (positionCount < this.history.positionCount) {
      this.history = EMPTY_HISTORY;
    }
  }

  /** At most `MAX_TRACK_POINT_COUNT` points in all. */
  getSegments(): Position[][] {
    if (this.positions.length - this.history.positionCount > MAX_RECENT_POINT_COUNT) {
      this.rebuildHistory();
    }
    const { positionCount, stride, points } = this.history;
    const segments = this.segmentStartIndexes.map((startIndex, segmentIndex) => {
      const endIndex = this.segmentStartIndexes[segmentIndex + 1] ?? this.positions.length;
      return points
        .slice(Math.ceil(startIndex / stride), Math.ceil(endIndex / stride))
        .concat(this.positions.slice(Math.max(startIndex, positionCount), endIndex));
    });
    return segments.filter((segment) => segment.length > 0);
  }

  private rebuildHistory(): void {
    const positionCount = this.positions.length - MIN_RECENT_POINT_COUNT;
    const stride = Math.ceil(positionCount / (MAX_TRACK_POINT_COUNT - MAX_RECENT_POINT_COUNT));
    const points = Array.from(
      { length: Math.ceil(positionCount / stride) },
      (_, index) => this.positions[index * stride],
    ).filter((position) => position !== undefined);
    this.history = { positionCount, stride, points };
  }
}
