import { expect, test } from 'vitest';

import { findDurations } from './findDurations';
import { tokenize } from './tokenize';

test.each([
  ['en', 'half an hour', 30],
  ['en', 'three quarters of an hour', 45],
  ['en', 'an hour and a quarter', 75],
  ['en', 'one and a half hours', 90],
  ['en', 'an hour and ten minutes', 70],
  ['en', '30 to 40 minutes', 40],
  ['en', 'a 32-hour week', 32 * 60],
  ['en', '40 to 32 hours', 32 * 60],
  ['en', 'one hour and five', 65],
  ['nl', 'binnen het uur', 60],
  ['nl', 'dat halve uur', 30],
  ['nl', 'een 38-urenweek', 38 * 60],
  ['nl', 'zevenendertigenhalf uur', 37.5 * 60],
  ['nl', 'een half uurtje', 30],
  ['nl', 'drie kwartier', 45],
  ['nl', 'anderhalf uur', 90],
  ['nl', 'een minuut of twintig', 20],
  ['nl', 'een uurtje of dertig', 30 * 60],
] as const)('reads %s "%s" as %d minutes', (language, text, minutes) => {
  expect(findDurations(tokenize(text, language), language)).toMatchObject([{ minutes }]);
});

test('keeps "half an hour" apart from the weekly hours before it', () => {
  const durations = findDurations(tokenize('16 hours and half an hour', 'en'), 'en');

  expect(durations).toMatchObject([{ minutes: 16 * 60 }, { minutes: 30 }]);
});

test('finds no duration in a distance', () => {
  expect(findDurations(tokenize('15 kilometres', 'en'), 'en')).toEqual([]);
});
