import { expect, test } from 'vitest';

import { DEFAULT_CALLING_WINDOW } from './callingWindow';
import { getNextAttempt, type NextAttemptInput } from './getNextAttempt';

const TUESDAY_MORNING = '2027-01-12T10:00+01:00';

function getAttemptAt(now: string, overrides: Partial<NextAttemptInput> = {}) {
  return getNextAttempt({
    now: new Date(now),
    timeZone: 'Europe/Amsterdam',
    callingWindow: DEFAULT_CALLING_WINDOW,
    notBefore: new Date(now),
    lastAttemptAt: null,
    outgoingCallCountToday: 0,
    ...overrides,
  });
}

test.each([
  ['at the start of the window', '2027-01-12T09:00+01:00'],
  ['in the last millisecond of the window', '2027-01-12T16:59:59.999+01:00'],
])('starts at once %s', (_name, now) => {
  expect(getAttemptAt(now)).toEqual({ startsAt: new Date(now), waitReason: null });
});

test.each([
  ['before the window opens', '2027-01-12T08:59:59+01:00', '2027-01-12T09:00+01:00'],
  ['at the end of the window', '2027-01-12T17:00+01:00', '2027-01-13T09:00+01:00'],
  ['on a Saturday', '2027-01-09T12:00+01:00', '2027-01-11T09:00+01:00'],
  ['across the start of summer time', '2027-03-27T12:00+01:00', '2027-03-29T07:00Z'],
  ['across the end of summer time', '2027-10-30T12:00+02:00', '2027-11-01T08:00Z'],
])('waits for the calling window %s', (_name, now, expected) => {
  expect(getAttemptAt(now)).toEqual({ startsAt: new Date(expected), waitReason: 'callingWindow' });
});

test('waits a full week when the only weekday has just closed', () => {
  const callingWindow = [{ weekday: 2, start: '09:00', end: '10:00' }];

  const { startsAt } = getAttemptAt(TUESDAY_MORNING, { callingWindow });

  expect(startsAt).toEqual(new Date('2027-01-19T09:00+01:00'));
});

test('has no start for an empty window', () => {
  const nextAttempt = getAttemptAt(TUESDAY_MORNING, { callingWindow: [] });

  expect(nextAttempt).toEqual({ startsAt: null, waitReason: 'callingWindow' });
});

test('waits for notBefore', () => {
  const notBefore = new Date('2027-01-14T13:20+01:00');

  const nextAttempt = getAttemptAt(TUESDAY_MORNING, { notBefore });

  expect(nextAttempt).toEqual({ startsAt: notBefore, waitReason: 'notBefore' });
});

test('waits two hours after the last attempt', () => {
  const lastAttemptAt = new Date('2027-01-12T09:30+01:00');

  expect(getAttemptAt(TUESDAY_MORNING, { lastAttemptAt })).toEqual({
    startsAt: new Date('2027-01-12T11:30+01:00'),
    waitReason: 'attemptSpacing',
  });
});

test('allows the second call of the day', () => {
  expect(getAttemptAt(TUESDAY_MORNING, { outgoingCallCountToday: 1 }).waitReason).toBeNull();
});

test('moves the third call of the day to the next day', () => {
  expect(getAttemptAt(TUESDAY_MORNING, { outgoingCallCountToday: 2 })).toEqual({
    startsAt: new Date('2027-01-13T09:00+01:00'),
    waitReason: 'dailyLimit',
  });
});

test('reports the reason that expires last', () => {
  const nextAttempt = getAttemptAt(TUESDAY_MORNING, {
    notBefore: new Date('2027-01-16T12:00+01:00'),
    lastAttemptAt: new Date('2027-01-12T09:30+01:00'),
    outgoingCallCountToday: 2,
  });

  expect(nextAttempt).toEqual({
    startsAt: new Date('2027-01-18T09:00+01:00'),
    waitReason: 'notBefore',
  });
});

test("takes the weekday from the organization's time zone", () => {
  const sundayEveningUtc = '2027-01-10T21:00Z';

  expect(getAttemptAt(sundayEveningUtc, { timeZone: 'Pacific/Auckland' }).waitReason).toBeNull();
});

test.each([
  ['starts in the skipped hour', '02:30', '04:00', '2027-03-28T00:00Z', '2027-03-28T03:00+02:00'],
  ['is skipped entirely', '02:15', '02:45', '2027-03-28T00:00Z', '2027-04-04T02:15+02:00'],
  ['starts in the repeated hour', '02:30', '04:00', '2027-10-30T22:00Z', '2027-10-31T02:30+02:00'],
  ['opens a second time', '02:15', '02:45', '2027-10-31T00:50Z', '2027-10-31T02:15+01:00'],
])('follows the local clock when the window %s', (_name, start, end, now, expected) => {
  const { startsAt } = getAttemptAt(now, { callingWindow: [{ weekday: 7, start, end }] });

  expect(startsAt).toEqual(new Date(expected));
});

test('names an unknown time zone', () => {
  expect(() => getAttemptAt(TUESDAY_MORNING, { timeZone: 'Europe/Nowhere' })).toThrow(
    'timeZone Europe/Nowhere',
  );
});
