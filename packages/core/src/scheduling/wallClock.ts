import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// A wall time is a local date and time, encoded as the Unix time of the same fields in UTC.
// Daylight saving skips some wall times and repeats others, so it cannot simply be converted back.

function getOffsetMs(instantMs: number, timeZone: string): number {
  const offsetMin = tzOffset(timeZone, new Date(instantMs));
  if (Number.isNaN(offsetMin)) {
    throw new RangeError(`No UTC offset for timeZone ${timeZone} at instantMs ${instantMs}`);
  }
  return offsetMin * millisecondsInMinute;
}

/** Binary search for the first instant whose UTC offset differs from the offset at `startMs`. */
function findOffsetTransition(startMs: number, endMs: number, timeZone: string): number {
  const startOffsetMs = getOffsetMs(startMs, timeZone);
  let lowMs = startMs;
  let highMs = endMs;
  while (highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (getOffsetMs(middleMs, timeZone) === startOffsetMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

/**
 * Returns the first instant at or after `start` whose wall time meets a condition.
 * `getNextWallTime` returns the first wall time at or after its argument that meets it.
 */
export function findFirstInstant(
  start: Date,
  timeZone: string,
  getNextWallTime: (wallTimeMs: number) => number,
): Date {
  const startMs = start.getTime();
  const offsetMs = getOffsetMs(startMs, timeZone);
  const candidateMs = getNextWallTime(startMs + offsetMs) - offsetMs;
  if (getOffsetMs(candidateMs, timeZone) === offsetMs) return new Date(candidateMs);
  const transition = new Date(findOffsetTransition(startMs, candidateMs, timeZone));
  return findFirstInstant(transition, timeZone, getNextWallTime);
}

export function getStartOfNextDay(now: Date, timeZone: string): Date {
  const currentWallTimeMs = now.getTime() + getOffsetMs(now.getTime(), timeZone);
  const midnightMs = (Math.floor(currentWallTimeMs / millisecondsInDay) + 1) * millisecondsInDay;
  return findFirstInstant(now, timeZone, (wallTimeMs) => Math.max(wallTimeMs, midnightMs));
}
