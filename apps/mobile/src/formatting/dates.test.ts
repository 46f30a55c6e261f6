import { expect, test } from 'vitest';

import {
  formatDayAndTime,
  formatDueDate,
  formatRecentTime,
  formatUpcomingTime,
  parseLocalDateTime,
} from './dates';

const dateContext = { timeZone: 'Europe/Amsterdam', today: '2027-01-12' };

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-15', 'Fri 15 Jan'],
  ['2026-12-18', 'Fri 18 Dec 2026'],
])('formatDueDate formats %s as %s', (localDate, expectedText) => {
  expect(formatDueDate(localDate, dateContext.today)).toBe(expectedText);
});

test('formatDayAndTime uses the time zone of the organization', () => {
  expect(formatDayAndTime(new Date('2027-01-11T23:30:00Z'), dateContext)).toBe('Today 0:30');
});

test.each([
  ['2027-01-12T08:14:00Z', '9:14'],
  ['2027-01-05T08:14:00Z', '5 Jan'],
])('formatRecentTime formats %s as %s', (instant, expectedText) => {
  expect(formatRecentTime(new Date(instant), dateContext)).toBe(expectedText);
});

test.each([
  ['2027-01-12T10:25:00Z', 'at 11:25'],
  ['2027-01-13T08:00:00Z', 'tomorrow at 9:00'],
  ['2027-01-18T08:00:00Z', 'Monday at 9:00'],
  ['2027-01-25T08:00:00Z', 'Mon 25 Jan at 9:00'],
])('formatUpcomingTime formats %s as %s', (instant, expectedText) => {
  expect(formatUpcomingTime(new Date(instant), dateContext)).toBe(expectedText);
});

test('parseLocalDateTime applies daylight saving time', () => {
  expect(parseLocalDateTime('2027-03-29', '09:00', 'Europe/Amsterdam')).toEqual(
    new Date('2027-03-29T07:00:00Z'),
  );
});
