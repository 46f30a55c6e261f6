import { TZDate } from '@date-fns/tz';
import { addBusinessDays, isWeekend, set, startOfDay, subBusinessDays, subMinutes } from 'date-fns';

import { DEV_TIME_ZONE } from '../shared/settings';

/** Today's sample calls all start before this hour. */
const MORNING_END_HOUR = 10;
const WINDOW_END_HOUR = 17;

/** Gives the time of a sample relative to the moment at which the seed runs. */
export type SampleTime = (now: Date) => Date;

function setLocalTime(day: Date, hours: number, minutes = 0): TZDate {
  return set(startOfDay(new TZDate(day, DEV_TIME_ZONE)), { hours, minutes });
}

/** Returns the latest moment up to `now` that follows a full hour of the default calling window. */
function getLatestWorkingTime(now: Date): TZDate {
  const localNow = new TZDate(now, DEV_TIME_ZONE);
  if (isWeekend(localNow) || localNow.getHours() < MORNING_END_HOUR) {
    return setLocalTime(subBusinessDays(localNow, 1), WINDOW_END_HOUR);
  }
  return localNow.getHours() < WINDOW_END_HOUR ? localNow : setLocalTime(now, WINDOW_END_HOUR);
}

/** Inside the calling window for `minuteCount` up to 60, so that an AI call may start. */
export function inLatestWorkingHour(minuteCount: number): SampleTime {
  return (now) => subMinutes(getLatestWorkingTime(now), minuteCount);
}

export function onEarlierWorkday(dayCount: number, hours: number, minutes: number): SampleTime {
  return (now) =>
    setLocalTime(subBusinessDays(getLatestWorkingTime(now), dayCount), hours, minutes);
}

export function onNextWorkday(hours: number): SampleTime {
  return (now) => setLocalTime(addBusinessDays(new TZDate(now, DEV_TIME_ZONE), 1), hours);
}

/** Until the morning has ended, it is scaled down to fit between midnight and `now`. */
export function onThisMorning(hours: number, minutes: number): SampleTime {
  return (now) => {
    const midnightMs = setLocalTime(now, 0).getTime();
    const getElapsedMs = (time: Date): number => time.getTime() - midnightMs;
    const scale = Math.min(
      1,
      getElapsedMs(now) / getElapsedMs(setLocalTime(now, MORNING_END_HOUR)),
    );
    return new Date(midnightMs + getElapsedMs(setLocalTime(now, hours, minutes)) * scale);
  };
}
