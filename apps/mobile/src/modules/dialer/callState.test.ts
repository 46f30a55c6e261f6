import { expect, test } from 'vitest';

import { applyCallEvent, createCurrentCall, INITIAL_CALL_STATE } from './callState';

const outgoingState = {
  ...INITIAL_CALL_STATE,
  currentCall: createCurrentCall({
    callId: 'first',
    direction: 'out',
    remoteNumber: '+31612345678',
    contactId: null,
  }),
};
const incomingEvent = { type: 'incoming', callId: 'second', remoteNumber: null };

/** Applies the event at index N at N seconds after the epoch. */
function applyEvents(initialState, events) {
  return events.reduce(
    (state, event, index) => applyCallEvent(state, event, new Date(index * 1000)),
    initialState,
  );
}

test('keeps the answer time when the connection recovers', () => {
  const events = ['active', 'reconnecting', 'active'].map((type) => ({ type, callId: 'first' }));

  expect(applyEvents(outgoingState, events).currentCall.answeredAt).toEqual(new Date(0));
});

test('ignores events after a call has ended', () => {
  const state = applyEvents(outgoingState, [
    { type: 'ended', callId: 'first', reason: 'busy' },
    { type: 'active', callId: 'first' },
  ]);

  expect(state.currentCall).toMatchObject({ phase: 'ended', endReason: 'busy' });
});

test('an incoming call that stops ringing leaves the current call unchanged', () => {
  const state = applyEvents(outgoingState, [
    incomingEvent,
    { type: 'ended', callId: 'second', reason: 'answeredElsewhere' },
  ]);

  expect(state).toEqual(outgoingState);
});

test('an answered second call replaces the current call', () => {
  const state = applyEvents(outgoingState, [
    incomingEvent,
    { type: 'connecting', callId: 'second' },
    { type: 'ended', callId: 'first', reason: 'hangUp' },
  ]);

  expect(state).toMatchObject({
    incomingCall: null,
    currentCall: { callId: 'second', direction: 'in', phase: 'connecting' },
  });
});

test('an incoming call dismisses a call that has ended', () => {
  const state = applyEvents(outgoingState, [
    { type: 'ended', callId: 'first', reason: 'busy' },
    incomingEvent,
  ]);

  expect(state.currentCall).toBeNull();
});
