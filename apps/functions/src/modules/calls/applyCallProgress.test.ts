import type { Call, CallEndReason } from '@callega/core/documents';
import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildCall, TEST_TIME } from '../../../../../tests/support/documents';
import { applyCallProgress, type CallProgress } from './applyCallProgress';
import { INITIAL_CALL_SESSION } from './callSession';

const RINGING = { hasRung: true };
const ANSWERED = { answer: { answeredAt: addSeconds(TEST_TIME, 5), userId: 'user-2' } };

function buildEnd(endReason: CallEndReason, offsetSec = 65, isEstimated = false) {
  return { end: { endedAt: addSeconds(TEST_TIME, offsetSec), endReason, isEstimated } };
}

function applyEvents(direction: Call['direction'], events: CallProgress[]) {
  const initialState = { call: buildCall({ direction }), session: INITIAL_CALL_SESSION };
  return events.reduce(applyCallProgress, initialState).call;
}

test.each([
  ['ringing', 'while it rings', [RINGING]],
  ['active', 'once answered', [RINGING, ANSWERED]],
  ['completed', 'after a hang-up', [ANSWERED, buildEnd('hangUp')]],
  ['completed', 'after a lost connection', [ANSWERED, buildEnd('failed')]],
  ['missed', 'when busy', [buildEnd('busy')]],
  ['missed', 'after a failure while ringing', [RINGING, buildEnd('failed')]],
  ['failed', 'after a failure before ringing', [buildEnd('failed')]],
])('an outgoing call is %s %s', (expectedStatus, _name, events) => {
  expect(applyEvents('out', events).status).toBe(expectedStatus);
});

test('the duration runs from the answer to the end', () => {
  expect(applyEvents('out', [ANSWERED, buildEnd('hangUp')]).durationSec).toBe(60);
});

test('an unanswered call has nothing to process', () => {
  expect(applyEvents('out', [buildEnd('noAnswer')]).processing).toBe('done');
});

test('an unanswered outgoing call needs no attention', () => {
  expect(applyEvents('out', [buildEnd('noAnswer')]).needsAttention).toBe(false);
});

test('an answer does not change the owner of an outgoing call', () => {
  expect(applyEvents('out', [ANSWERED]).userId).toBe('user-1');
});

test("the gateway's end replaces an estimated end", () => {
  const call = applyEvents('out', [ANSWERED, buildEnd('failed', 5, true), buildEnd('hangUp')]);

  expect(call).toMatchObject({ endReason: 'hangUp', durationSec: 60 });
});

test('repeated and reordered events give the same call', () => {
  const eventsArbitrary = fc
    .constantFrom<CallProgress[]>(
      [RINGING, ANSWERED, buildEnd('hangUp'), buildEnd('hangUp', 66)],
      [RINGING, ANSWERED, buildEnd('failed')],
      [RINGING, buildEnd('failed')],
      [RINGING, buildEnd('noAnswer'), buildEnd('failed', 0, true)],
      [ANSWERED, buildEnd('hangUp'), buildEnd('hangUp', 64, true)],
    )
    .chain((events) => {
      const shuffled = fc.shuffledSubarray([...events, ...events], {
        minLength: events.length * 2,
      });
      return fc.tuple(fc.constant(events), shuffled);
    });

  fc.assert(
    fc.property(fc.constantFrom('in', 'out'), eventsArbitrary, (direction, [events, shuffled]) => {
      expect(applyEvents(direction, shuffled)).toEqual(applyEvents(direction, events));
    }),
    { seed: 20270112, numRuns: 500 },
  );
});
