import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { WEEKDAY_NAMES } from './datePhrases';
import { findDates } from './findDates';
import { tokenize } from './tokenize';

const WEDNESDAY = '2027-01-13';

function parseDates(text: string, language: 'en' | 'nl' = 'en', today = WEDNESDAY) {
  return findDates(tokenize(text, language), language, today);
}

test.each([
  ['en', 'this afternoon', '2027-01-13'],
  ['en', 'the day after tomorrow', '2027-01-15'],
  ['en', 'Wednesday', '2027-01-20'],
  ['en', 'Friday next week', '2027-01-22'],
  ['en', 'Monday the first of February', '2027-02-01'],
  ['en', 'March 22nd', '2027-03-22'],
  ['en', 'the 10th', '2027-02-10'],
  ['en', 'from 21st', '2027-01-21'],
  ['en', 'in two weeks', '2027-01-27'],
  ['nl', 'overmorgen', '2027-01-15'],
  ['nl', 'vrijdagmiddag', '2027-01-15'],
  ['nl', 'volgende week donderdag', '2027-01-21'],
  ['nl', 'twee en twintig maart', '2027-03-22'],
  ['nl', 'maandag de eerste diensten', '2027-01-18'],
  ['nl', 'na het weekend', '2027-01-18'],
] as const)('reads %s "%s" as %s', (language, text, date) => {
  expect(parseDates(text, language)).toMatchObject([{ startDate: date, dueDate: date }]);
});

test('starts next week on Monday and ends it on Friday', () => {
  expect(parseDates('next week')).toMatchObject([
    { startDate: '2027-01-18', dueDate: '2027-01-22' },
  ]);
});

test('starts a month on its first day and gives it no due date', () => {
  expect(parseDates('from March')).toMatchObject([{ startDate: '2027-03-01', dueDate: null }]);
});

test.each(['mid-February', 'last Friday', '30 February', '4 January', 'in 2.5 weeks'])(
  'gives "%s" no day',
  (text) => {
    expect(parseDates(text)).toMatchObject([{ startDate: null, dueDate: null }]);
  },
);

test('reads a date early in the year as next year in December', () => {
  expect(parseDates('4 January', 'en', '2026-12-10')).toMatchObject([{ startDate: '2027-01-04' }]);
});

test('reads "the 30th" in February as 30 March', () => {
  expect(parseDates('the 30th', 'en', '2027-02-25')).toMatchObject([{ startDate: '2027-03-30' }]);
});

test('takes no day from the hours after a month', () => {
  expect(parseDates('from september twenty hours')).toMatchObject([{ startDate: '2027-09-01' }]);
});

test.each(['the first profiles', 'my tenth job', 'you may call'])(
  'finds no date in "%s"',
  (text) => {
    expect(parseDates(text)).toEqual([]);
  },
);

test('resolves a weekday to that day within the next seven days', () => {
  const days = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(
    days,
    fc.constantFrom(...WEEKDAY_NAMES.en.entries()),
    (day, [index, name]) => {
      const today = day.toISOString().slice(0, 10);

      const dueDay = parseISO(parseDates(name, 'en', today)[0]?.dueDate ?? '');

      expect(getISODay(dueDay)).toBe(index + 1);
      expect([1, 2, 3, 4, 5, 6, 7]).toContain(differenceInCalendarDays(dueDay, parseISO(today)));
    },
  );

  fc.assert(property, { seed: 1 });
});
