import { expect, test } from 'vitest';

import { buildSummary } from '../../../../tests/support/documents';
import { applyCorrections } from './applyCorrections';

const summary = buildSummary({
  availability: 'From 1 February',
  availableFrom: '2027-02-01',
  hoursPerWeek: 32,
});

test('replaces only the corrected fact', () => {
  expect(applyCorrections(summary, { hoursPerWeek: 36 })).toMatchObject({
    hoursPerWeek: 36,
    availability: 'From 1 February',
    availableFrom: '2027-02-01',
  });
});

test('a corrected fact removes the extracted facts from the text', () => {
  expect(applyCorrections(summary, { hoursPerWeek: 36 }).text).toBe(summary.textWithoutFacts);
});

test('a correction back to the extracted value keeps the text', () => {
  expect(applyCorrections(summary, { hoursPerWeek: 32 }).text).toBe(summary.text);
});

test('a corrected text stays when a fact is corrected too', () => {
  expect(applyCorrections(summary, { hoursPerWeek: 36, text: 'Wants 36.' }).text).toBe('Wants 36.');
});

test('a null correction removes the extracted value', () => {
  expect(applyCorrections(summary, { hoursPerWeek: null }).hoursPerWeek).toBeNull();
});

test('a corrected availability discards the extracted start date', () => {
  expect(applyCorrections(summary, { availability: 'From March' }).availableFrom).toBeNull();
});
