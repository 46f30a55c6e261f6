import { getLocalDate } from '@callega/core/dates';
import { DEFAULT_CALLING_WINDOW, getWindowStatus } from '@callega/core/scheduling';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEV_TIME_ZONE } from '../shared/settings';
import { SAMPLES } from './samples';
import { inLatestWorkingHour, onEarlierWorkday, onThisMorning } from './sampleTimes';

function assertForAnyTime(assertAtTime: (now: Date) => void) {
  const range = { min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true };
  const midnight = new Date('2027-01-11T00:00:00+01:00');
  fc.assert(fc.property(fc.date(range), assertAtTime), { seed: 1, examples: [[midnight]] });
}

test('places no sample in the future', () => {
  assertForAnyTime((now) => {
    expect(Object.values(SAMPLES).filter((sample) => sample.getTime(now) > now)).toEqual([]);
  });
});

test("keeps this morning's samples on the current date", () => {
  assertForAnyTime((now) => {
    const time = onThisMorning(8, 40)(now);

    expect(getLocalDate(time, DEV_TIME_ZONE)).toBe(getLocalDate(now, DEV_TIME_ZONE));
  });
});

test.each([
  ['the start of the latest working hour', inLatestWorkingHour(60)],
  ['the end of the latest working hour', inLatestWorkingHour(1)],
  ['an earlier workday', onEarlierWorkday(3, 10, 5)],
])('places %s inside the calling window', (_description, getTime) => {
  assertForAnyTime((now) => {
    const calendar = { timeZone: DEV_TIME_ZONE, callingWindow: DEFAULT_CALLING_WINDOW };

    expect(getWindowStatus({ now: getTime(now), ...calendar }).isOpen).toBe(true);
  });
});
