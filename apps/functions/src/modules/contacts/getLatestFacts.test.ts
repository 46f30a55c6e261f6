import { expect, test } from 'vitest';

import { buildCall, buildSummary } from '../../../../../tests/support/documents';
import { getLatestFacts } from './getLatestFacts';

const OLDER_FACTS = {
  availability: 'From 1 March',
  availableFrom: '2027-03-01',
  hoursPerWeek: 24,
  travelTimeMin: 40,
};
const OLDER_CALL = buildCall({
  startedAt: new Date('2027-01-05T10:00:00Z'),
  summary: buildSummary(OLDER_FACTS),
});

test('takes each fact from the newest call that states it', () => {
  const newerCall = buildCall({ summary: buildSummary({ hoursPerWeek: 32 }) });

  expect(getLatestFacts([OLDER_CALL, newerCall])).toEqual({ ...OLDER_FACTS, hoursPerWeek: 32 });
});

test('does not combine a newer availability with an older start date', () => {
  const newerCall = buildCall({ summary: buildSummary({ availability: 'Not this year' }) });

  expect(getLatestFacts([OLDER_CALL, newerCall])).toMatchObject({
    availability: 'Not this year',
    availableFrom: null,
  });
});

test('uses the older value when the newer is corrected to "not discussed"', () => {
  const newerCall = buildCall({
    summary: buildSummary(),
    summaryCorrections: { hoursPerWeek: null },
  });

  expect(getLatestFacts([OLDER_CALL, newerCall])).toEqual(OLDER_FACTS);
});

test('returns null when no call states a fact', () => {
  const calls = [buildCall(), buildCall({ summary: buildSummary({ hoursPerWeek: null }) })];

  expect(getLatestFacts(calls)).toBeNull();
});
