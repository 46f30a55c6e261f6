import { expect, test } from 'vitest';

import { buildCall, TEST_TIME } from '../../../../tests/support/documents';
import type { Call } from '../documents';
import { countOutgoingCallsToday } from './dailyLimit';

const PHONES = ['+31612345678', '+31201112233'];

test.each<[string, number, Partial<Call>]>([
  ['a human call', 1, {}],
  ['an AI call', 1, { agent: 'ai' }],
  ['an unanswered call', 1, { status: 'missed' }],
  ["a call to the contact's second number", 1, { remoteNumber: '+31201112233' }],
  ['a call at local midnight', 1, { startedAt: new Date('2027-01-12T00:00+01:00') }],
  ["yesterday's call", 0, { startedAt: new Date('2027-01-11T23:59+01:00') }],
  ['an incoming call', 0, { direction: 'in' }],
  ['a call that failed before ringing', 0, { status: 'failed' }],
  ['a call to another number', 0, { remoteNumber: '+31687654321' }],
])('counts %s as %i', (_name, expectedCount, overrides) => {
  const calls = [buildCall(overrides)];

  expect(countOutgoingCallsToday(calls, PHONES, TEST_TIME, 'Europe/Amsterdam')).toBe(expectedCount);
});
