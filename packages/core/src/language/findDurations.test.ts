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
  ['nl', 'een half uurtje', 30],
  ['nl', 'drie kwartier', 45],
  ['nl', 'anderhalf uur', 90],
  ['nl', 'een minuut of twintig', 20],
  ['nl', 'een uurtje of dertig', 30 * 60],
] as const)('reads %s "%s" as %d minutes', (language, text, minutes) => {
  expect(findDurations(tokenize(text, language), language)).toMatchObject([{ minutes }]);
});

test('finds no duration in a distance', () => {
  expect(findDurations(tokenize('15 kilometres', 'en'), 'en')).toEqual([]);
});
