import { expect, test } from 'vitest';

import { buildSummary } from '../../../../tests/support/documents';
import { applyCorrections } from './applyCorrections';

const summary = buildSummary({
  availability: 'From 1 February',
  availableFrom: '2027-02-01',
  hoursPerWeek: 32,
});

test('replaces only the corrected field', () => {
  expect(applyCorrections(summary, { hoursPerWeek: 36 })).toEqual({ ...summary, hoursPerWeek: 36 });
});

test('a null correction removes the extracted value', () => {
  expect(applyCorrections(summary, { hoursPerWeek: null }).hoursPerWeek).toBeNull();
});

test('a corrected availability discards the extracted start date', () => {
  expect(applyCorrections(summary, { availability: 'From March' }).availableFrom).toBeNull();
});
