import { milliseconds } from 'date-fns/milliseconds';

const SHORT_WINDOW_MS = milliseconds({ minutes: 15 });
/** In the order of the values in each header. */
const WINDOWS_MS = [SHORT_WINDOW_MS, milliseconds({ days: 1 })];
const HEADER_PREFIXES = ['x-ratelimit', 'x-readratelimit'];

/** Windows end at each quarter hour and at midnight UTC. */
export function getWindowEndMs(nowMs: number, windowMs = SHORT_WINDOW_MS): number {
  return (Math.floor(nowMs / windowMs) + 1) * windowMs;
}

/** The end of the longest window in which at least `usedFraction` of a limit is used. */
export function findResetTimeMs(
  headers: Headers,
  usedFraction: number,
  nowMs: number,
): number | undefined {
  const getCount = (name: string, index: number): number =>
    Number(headers.get(name)?.split(',')[index]);
  const windowMs = WINDOWS_MS.findLast((_, index) =>
    HEADER_PREFIXES.some(
      (prefix) =>
        getCount(`${prefix}-usage`, index) >= getCount(`${prefix}-limit`, index) * usedFraction,
    ),
  );
  return windowMs === undefined ? undefined : getWindowEndMs(nowMs, windowMs);
}
