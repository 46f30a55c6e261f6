import { millisecondsInWeek } from 'date-fns/constants';
import { milliseconds } from 'date-fns/milliseconds';

import type { CallingWindowDay } from '../documents';
import { findFirstInstant } from './wallClock';

export const DEFAULT_CALLING_WINDOW: CallingWindowDay[] = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  start: '09:00',
  end: '17:00',
}));

const REFERENCE_MONDAY_MS = Date.UTC(1970, 0, 5);

export interface WindowInput {
  now: Date;
  timeZone: string;
  callingWindow: CallingWindowDay[];
}

/** `opensAt` is null for an empty calling window. */
export type WindowStatus =
  { isOpen: true; closesAt: Date } | { isOpen: false; opensAt: Date | null };

interface WallTimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the time from Monday 00:00 to `clockTime` (HH:mm) on `weekday`. */
function getWeekOffsetMs(weekday: number, clockTime: string): number {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return milliseconds({ days: weekday - 1, hours, minutes });
}

/** Returns the first weekly occurrence of `day` that ends after `wallTimeMs`. */
function getNextOccurrence(day: CallingWindowDay, wallTimeMs: number): WallTimeInterval {
  const weekStartMs = wallTimeMs - ((wallTimeMs - REFERENCE_MONDAY_MS) % millisecondsInWeek);
  const startMs = weekStartMs + getWeekOffsetMs(day.weekday, day.start);
  const endMs = weekStartMs + getWeekOffsetMs(day.weekday, day.end);
  if (endMs > wallTimeMs) return { startMs, endMs };
  return { startMs: startMs + millisecondsInWeek, endMs: endMs + millisecondsInWeek };
}

/** Returns the interval of a non-empty `callingWindow` that contains or follows `wallTimeMs`. */
function getNextInterval(callingWindow: CallingWindowDay[], wallTimeMs: number): WallTimeInterval {
  return callingWindow
    .map((day) => getNextOccurrence(day, wallTimeMs))
    .reduce((earliest, interval) => (interval.startMs < earliest.startMs ? interval : earliest));
}

/** Compares local clock times, so a repeated hour is open twice and a skipped hour never. */
export function getWindowStatus({ now, timeZone, callingWindow }: WindowInput): WindowStatus {
  if (callingWindow.length === 0) return { isOpen: false, opensAt: null };

  const opensAt = findFirstInstant(now, timeZone, (wallTimeMs) =>
    Math.max(wallTimeMs, getNextInterval(callingWindow, wallTimeMs).startMs),
  );
  if (opensAt > now) return { isOpen: false, opensAt };

  const closesAt = findFirstInstant(now, timeZone, (wallTimeMs) => {
    const { startMs, endMs } = getNextInterval(callingWindow, wallTimeMs);
    return wallTimeMs < startMs ? wallTimeMs : endMs;
  });
  return { isOpen: true, closesAt };
}
