import { expect, test } from 'vitest';

import { correctionInputSchemas } from './correctionForm';

test.each([
  ['hoursPerWeek', '32', 32],
  ['hoursPerWeek', ' 32,5 ', 32.5],
  ['hoursPerWeek', '32 uur', 32],
  ['hoursPerWeek', '', null],
  ['travelTimeMin', '40 min', 40],
  ['availability', ' From March ', 'From March'],
  ['availability', ' ', null],
])('%s parses %j as %j', (field, text, expectedValue) => {
  expect(correctionInputSchemas[field].parse(text)).toBe(expectedValue);
});

test.each([
  ['hoursPerWeek', '320', 'Enter a number of hours from 1 to 80'],
  ['hoursPerWeek', '32-36', 'Enter a number of hours from 1 to 80'],
  ['travelTimeMin', '1 hour', 'Enter a number of minutes from 1 to 300'],
  ['text', ' ', 'Enter a summary'],
])('%s rejects %j', (field, text, expectedMessage) => {
  expect(correctionInputSchemas[field].safeParse(text).error.issues[0].message).toBe(
    expectedMessage,
  );
});
