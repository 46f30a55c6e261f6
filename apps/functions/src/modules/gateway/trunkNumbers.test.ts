import { expect, test } from 'vitest';

import { parseCallerNumber } from './trunkNumbers';

test.each([
  ['+31612345678', '+31612345678'],
  ['0031612345678', '+31612345678'],
  ['31612345678', '+31612345678'],
  ['0612345678', '+31612345678'],
  ['48512345678', '+48512345678'],
  ['0048512345678', '+48512345678'],
  ['+999123456789', '+999123456789'],
])('reads the caller %s as %s', (input, expected) => {
  expect(parseCallerNumber(input, 'NL')).toBe(expected);
});

test.each(['anonymous', 'Restricted', '', '0000000000'])('reads "%s" as withheld', (input) => {
  expect(parseCallerNumber(input, 'NL')).toBeNull();
});
