import { expect, test } from 'vitest';

import { getProbabilities } from './scoring';

test('leaves a share for the choice of none', () => {
  expect(getProbabilities([0, 0, 0])).toEqual([0.25, 0.25, 0.25]);
});

test('does not overflow on a large score', () => {
  expect(getProbabilities([1000, 0])).toEqual([1, 0]);
});
