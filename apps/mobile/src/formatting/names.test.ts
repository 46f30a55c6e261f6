import { expect, test } from 'vitest';

import { getInitials } from './names';

test.each([
  ['Mila de Vries', 'MV'],
  ['zoë özdemir', 'ZÖ'],
  ['Mila', 'M'],
  ['Mila (warehouse) 2', 'MW'],
  ['0612345678', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
