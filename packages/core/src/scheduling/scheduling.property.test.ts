import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getWindowStatus, type WindowInput } from './callingWindow';
import { getNextAttempt, type NextAttemptInput } from './getNextAttempt';

const PARAMETERS = { seed: 20270112, numRuns: 500 };
const HOUR_MS = 3_600_000;
/** Every generated window boundary and every UTC offset below is a multiple of this step. */
const STEP_MS = HOUR_MS / 4;

/** Offset transitions at night, at midnight and of half an hour, and two fixed offsets. */
const TRANSITIONS = [
  ['Europe/Amsterdam', '2027-03-28T01:00Z'],
  ['Europe/Amsterdam', '2027-10-31T01:00Z'],
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['America/Havana', '2027-11-07T05:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Asia/Kathmandu', '2027-12-31T18:15Z'],
  ['Pacific/Kiritimati', '2028-02-28T10:00Z'],
] as const;

function createLocalTimeReader(timeZone: string) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instantMs: number) => {
    const [date = '', time = ''] = format.format(instantMs).split(' ');
    return { date, time, weekday: new Date(date).getUTCDay() || 7 };
  };
}

function createWindowPredicate({ timeZone, callingWindow }: WindowInput) {
  const readLocalTime = createLocalTimeReader(timeZone);
  return (instantMs: number) => {
    const { weekday, time } = readLocalTime(instantMs);
    return callingWindow.some(
      (day) => day.weekday === weekday && day.start <= time && time < day.end,
    );
  };
}

function findByLinearSearch(startMs: number, isMatch: (instantMs: number) => boolean) {
  let instantMs = startMs;
  while (!isMatch(instantMs)) instantMs += STEP_MS - (instantMs % STEP_MS);
  return new Date(instantMs);
}

function getExpectedStart(input: NextAttemptInput) {
  const readLocalTime = createLocalTimeReader(input.timeZone);
  const isInWindow = createWindowPredicate(input);
  const today = readLocalTime(input.now.getTime()).date;
  const spacingEndMs = (input.lastAttemptAt?.getTime() ?? 0) + 2 * HOUR_MS;
  return findByLinearSearch(
    Math.max(input.now.getTime(), input.notBefore.getTime(), spacingEndMs),
    (instantMs) =>
      isInWindow(instantMs) &&
      (input.outgoingCallCountToday < 2 || readLocalTime(instantMs).date !== today),
  );
}

// Most boundaries are near the hours in which clocks change.
const clockTimes = [
  '00:00',
  '00:30',
  '01:00',
  '01:45',
  '02:00',
  '02:15',
  '02:45',
  '03:00',
  '09:00',
  '17:00',
  '23:15',
  '23:45',
];

const windowArbitrary = fc.uniqueArray(
  fc
    .tuple(
      fc.oneof(fc.integer({ min: 1, max: 7 }), fc.constantFrom(6, 7)),
      fc.subarray(clockTimes, { minLength: 2, maxLength: 2 }),
    )
    .map(([weekday, [start = '', end = '']]) => ({ weekday, start, end })),
  { minLength: 1, maxLength: 7, selector: (day) => day.weekday },
);

function createInstantArbitrary(center: string) {
  return fc
    .tuple(
      fc.oneof(fc.integer({ min: -12, max: 8 }), fc.integer({ min: -700, max: 100 })),
      fc.constantFrom(0, 1, 61_234, STEP_MS - 1),
    )
    .map(([stepCount, extraMs]) => new Date(Date.parse(center) + stepCount * STEP_MS + extraMs));
}

const inputArbitrary = fc.constantFrom(...TRANSITIONS).chain(([timeZone, transition]) =>
  fc.record({
    now: createInstantArbitrary(transition),
    timeZone: fc.constant(timeZone),
    callingWindow: windowArbitrary,
    notBefore: createInstantArbitrary(transition),
    lastAttemptAt: fc.option(createInstantArbitrary(transition), { freq: 2 }),
    outgoingCallCountToday: fc.nat(3),
  }),
);

test('getNextAttempt equals a linear search for the first allowed instant', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(getNextAttempt(input).startsAt).toEqual(getExpectedStart(input));
    }),
    PARAMETERS,
  );
});

test('getNextAttempt gives a waitReason exactly when the call has to wait', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { startsAt, waitReason } = getNextAttempt(input);

      expect(waitReason === null).toBe(startsAt?.getTime() === input.now.getTime());
    }),
    PARAMETERS,
  );
});

test('getWindowStatus equals a linear search for the next opening or closing', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const isInWindow = createWindowPredicate(input);
      const nowMs = input.now.getTime();
      const isOpen = isInWindow(nowMs);
      const changesAt = findByLinearSearch(nowMs, (instantMs) => isInWindow(instantMs) !== isOpen);

      expect(getWindowStatus(input)).toEqual(
        isOpen ? { isOpen, closesAt: changesAt } : { isOpen, opensAt: changesAt },
      );
    }),
    PARAMETERS,
  );
});
