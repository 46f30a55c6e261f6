import { expect, test } from 'vitest';

import { findClockTimes } from './findClockTimes';
import { tokenize } from './tokenize';

test.each([
  ['en', 'at ten', '10:00'],
  ['en', 'at two', '14:00'],
  ['en', 'at 6 a.m.', '06:00'],
  ['en', 'at 10.30', '10:30'],
  ['en', 'at noon', '12:00'],
  ['en', 'ten thirty', '10:30'],
  ['en', 'half past nine', '09:30'],
  ['en', 'a quarter to four', '15:45'],
  ['en', 'tonight at eight', '20:00'],
  ['nl', 'om half elf', '10:30'],
  ['nl', 'om half één', '12:30'],
  ['nl', 'kwart over drie', '15:15'],
  ['nl', 'donderdag twee uur', '14:00'],
] as const)('reads %s "%s" as %s', (language, text, time) => {
  expect(findClockTimes(tokenize(text, language), language)).toMatchObject([{ time }]);
});

test.each([
  ['en', 'looking at 20 hours'],
  ['en', 'at 15 euros'],
  ['nl', 'het gaat om 20 uur per week'],
] as const)('finds no time in %s "%s"', (language, text) => {
  expect(findClockTimes(tokenize(text, language), language)).toEqual([]);
});
