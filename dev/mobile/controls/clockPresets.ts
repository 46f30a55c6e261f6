import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { nextMonday } from 'date-fns/nextMonday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { DEV_TIME_ZONE } from '../../shared/settings';

interface ClockPreset {
  label: string;
  moveTime(now: TZDate): TZDate;
}

export const CLOCK_PRESETS: ClockPreset[] = [
  { label: '+10 minutes', moveTime: (now) => addMinutes(now, 10) },
  { label: '+2 hours', moveTime: (now) => addHours(now, 2) },
  { label: 'Tomorrow 09:00', moveTime: (now) => setHours(startOfDay(addDays(now, 1)), 9) },
  { label: 'Saturday 12:00', moveTime: (now) => setHours(startOfDay(nextSaturday(now)), 12) },
  { label: 'Monday 09:00', moveTime: (now) => setHours(startOfDay(nextMonday(now)), 9) },
];

/** Returns the time that `preset` sets, as ISO 8601. It is always later than `now`. */
export function getPresetTime(preset: ClockPreset, now: Date): string {
  return preset.moveTime(new TZDate(now, DEV_TIME_ZONE)).toISOString();
}

export function formatClockTime(time: Date): string {
  return format(new TZDate(time, DEV_TIME_ZONE), 'EEEE d MMMM, HH:mm');
}
