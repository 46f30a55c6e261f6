import { expect, test } from 'vitest';

import { checkDialInput } from './checkDialInput';

const conditions = {
  businessNumber: '+31201234567',
  defaultCountry: 'NL',
  isOnline: true,
  subscriptionActive: true,
};

test('allows a valid number and normalizes it', () => {
  expect(checkDialInput('06 12345678', conditions)).toEqual({
    result: 'allowed',
    phoneNumber: '+31612345678',
  });
});

test('recognizes an emergency number while offline and without a subscription', () => {
  const check = checkDialInput('112', {
    ...conditions,
    isOnline: false,
    subscriptionActive: false,
  });

  expect(check).toEqual({ result: 'emergency' });
});

test.each([
  ['0612345678', { isOnline: false }, 'No connection – calls need internet'],
  ['0612345678', { subscriptionActive: false }, 'read-only'],
  ['06123', {}, 'not a valid phone number'],
  ['0900 1234', {}, 'Premium-rate'],
  ['020 123 4567', {}, 'your own business number'],
])('refuses %s with %j', (input, overrides, expectedMessage) => {
  expect(checkDialInput(input, { ...conditions, ...overrides })).toEqual({
    result: 'refused',
    message: expect.stringContaining(expectedMessage),
  });
});
