import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatPartialPhoneNumber, formatPhoneNumber } from './formatPhoneNumber';
import {
  getDefaultCountry,
  isEmergencyNumber,
  isPremiumNumber,
  normalizePhoneNumber,
} from './phoneNumbers';

describe('normalizePhoneNumber', () => {
  test.each([
    '0612345678',
    '06-12345678',
    ' 06 12 34 56 78\n',
    '06.1234.5678',
    '(06) 1234 5678',
    '+31 (0)6 1234 5678',
    '+31 06 12345678',
    '0031612345678',
    '31612345678',
    '06\u00A012\u00A034\t56 78',
    '06–12345678',
    '０６１２３４５６７８',
    '\u202A+31 6 12345678\u202C',
    '06\u200E12345678',
    'tel:+31612345678',
    'Mobiel: 06 12345678',
  ])('normalizes %j', (input) => {
    expect(normalizePhoneNumber(input, 'NL')).toBe('+31612345678');
  });

  test('keeps a foreign country code', () => {
    expect(normalizePhoneNumber('+48 512 345 678', 'NL')).toBe('+48512345678');
  });

  test.each([
    '',
    'Mila',
    '06123',
    '06123456789',
    '112',
    '0612345678 0687654321',
    '0612345678 / 0687654321',
  ])('returns null for %j', (input) => {
    expect(normalizePhoneNumber(input, 'NL')).toBeNull();
  });

  test('returns null or E.164 for any text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (input) => {
      expect(String(normalizePhoneNumber(input, 'NL'))).toMatch(/^(null|\+\d{5,15})$/);
    });

    fc.assert(property, { seed: 1 });
  });

  test('reverses formatPhoneNumber', () => {
    const phoneNumbers = fc.stringMatching(/^\+(316[1-5]|3120|4851)[1-9]\d{6}$/);
    const property = fc.property(phoneNumbers, (phoneNumber) => {
      expect(normalizePhoneNumber(formatPhoneNumber(phoneNumber, 'NL'), 'NL')).toBe(phoneNumber);
    });

    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['+31612345678', '06 12 34 56 78'],
  ['+31201234567', '020 123 4567'],
  ['+48512345678', '+48 512 345 678'],
])('formatPhoneNumber formats %s as %s', (phoneNumber, expectedText) => {
  expect(formatPhoneNumber(phoneNumber, 'NL')).toBe(expectedText);
});

test.each([
  ['06123', '06 12 3'],
  ['*21#', '*21#'],
])('formatPartialPhoneNumber formats %s as %s', (digits, expectedText) => {
  expect(formatPartialPhoneNumber(digits, 'NL')).toBe(expectedText);
});

test('getDefaultCountry returns the country of the business number', () => {
  expect(getDefaultCountry('+3225551234')).toBe('BE');
});

test.each([
  ['112', true],
  ['1 1 2', true],
  ['911', true],
  ['0112345678', false],
])('isEmergencyNumber(%j) is %s', (input, expected) => {
  expect(isEmergencyNumber(input)).toBe(expected);
});

test.each([
  ['+319001234', true],
  ['+31612345678', false],
])('isPremiumNumber(%j) is %s', (phoneNumber, expected) => {
  expect(isPremiumNumber(phoneNumber)).toBe(expected);
});
