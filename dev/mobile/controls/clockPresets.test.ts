import { expect, test } from 'vitest';

import { CLOCK_PRESETS, getPresetTime } from './clockPresets';

test('computes each preset in Amsterdam time, across the start of daylight saving', () => {
  const now = new Date('2027-03-26T00:30:00+01:00');

  const times = CLOCK_PRESETS.map((preset) => [preset.label, getPresetTime(preset, now)]);

  expect(Object.fromEntries(times)).toEqual({
    '+10 minutes': '2027-03-26T00:40:00.000+01:00',
    '+2 hours': '2027-03-26T02:30:00.000+01:00',
    'Tomorrow 09:00': '2027-03-27T09:00:00.000+01:00',
    'Saturday 12:00': '2027-03-27T12:00:00.000+01:00',
    'Monday 09:00': '2027-03-29T09:00:00.000+02:00',
  });
});
