import type { CallEvent, CallService, DialRequest } from '@callega/mobile/src/services/CallService';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

export type RemotePartyBehavior = 'answers' | 'rings' | 'busy';

/** One connected member's phone, and control over the other end of its calls. */
export interface CallServiceHarness {
  callService: Omit<CallService, 'connect' | 'onEvent'>;
  /** Every event that `callService` has emitted so far. */
  getEvents(): Promise<CallEvent[]>;
  /** Returns an approved call to a remote party that behaves as given. */
  prepareOutgoingCall(behavior: RemotePartyBehavior): Promise<DialRequest>;
  /** Calls the member from a new remote party. Resolves to its E.164 number without waiting. */
  placeIncomingCall(): Promise<string>;
  /** The latest remote party hangs up, or cancels its unanswered call. */
  hangUpRemoteParty(): Promise<void>;
  /** Waits until a colleague's phone rings for the call too, and answers it there. */
  answerAsColleague(callId: string): Promise<void>;
  getReceivedDtmfDigits(): Promise<string>;
  /** Breaks the phone's connection to the gateway, and lets it connect again. */
  interruptNetwork(): Promise<void>;
  dispose(): Promise<void>;
}

const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

function formatEvent(event: CallEvent) {
  if (event.type === 'ended') return `ended:${event.reason}`;
  if (event.type === 'muteChanged') return `muted:${event.isMuted}`;
  if (event.type === 'speakerChanged') return `speaker:${event.isSpeakerOn}`;
  return event.type;
}

export function formatCallEvents(events: CallEvent[], callId: string) {
  return events.filter((event) => event.callId === callId).map(formatEvent);
}

/** The behaviour that the app relies on, for the SIP implementation and the dev fake alike. */
export function describeCallServiceContract(
  name: string,
  createHarness: () => Promise<CallServiceHarness>,
) {
  let harness: CallServiceHarness;

  function expectEvents(callId: string, expected: string[]) {
    return vi.waitFor(async () => {
      expect(formatCallEvents(await harness.getEvents(), callId)).toEqual(expected);
    }, WAIT_OPTIONS);
  }

  function expectLastEvent(callId: string, expected: string) {
    return vi.waitFor(async () => {
      expect(formatCallEvents(await harness.getEvents(), callId).at(-1)).toBe(expected);
    }, WAIT_OPTIONS);
  }

  async function dialCall(behavior: RemotePartyBehavior) {
    const request = await harness.prepareOutgoingCall(behavior);
    await harness.callService.dial(request);
    return request.callId;
  }

  async function establishCall() {
    const callId = await dialCall('answers');
    await expectLastEvent(callId, 'active');
    return callId;
  }

  async function receiveCall() {
    const remoteNumber = await harness.placeIncomingCall();
    const event = await vi.waitUntil(
      async () => (await harness.getEvents()).find(({ type }) => type === 'incoming'),
      WAIT_OPTIONS,
    );
    return { callId: event.callId, event, remoteNumber };
  }

  describe(`${name} fulfils the CallService contract`, () => {
    beforeEach(async () => {
      harness = await createHarness();
    });
    afterEach(() => harness.dispose());

    test('an outgoing call rings, becomes active and ends on hangUp', async () => {
      const callId = await establishCall();

      await harness.callService.hangUp();

      await expectEvents(callId, ['ringing', 'active', 'ended:hangUp']);
    });

    test('a call ends when the remote party hangs up', async () => {
      const callId = await establishCall();

      await harness.hangUpRemoteParty();

      await expectLastEvent(callId, 'ended:hangUp');
    });

    test('hangUp cancels a call that still rings', async () => {
      const callId = await dialCall('rings');
      await expectLastEvent(callId, 'ringing');

      await harness.callService.hangUp();

      await expectEvents(callId, ['ringing', 'ended:cancelled']);
    });

    test('a call to a busy number ends as busy', async () => {
      const callId = await dialCall('busy');

      await expectLastEvent(callId, 'ended:busy');
    });

    test('mute reports each change', async () => {
      const callId = await establishCall();

      await harness.callService.mute(true);
      await harness.callService.mute(false);

      await expectEvents(callId, ['ringing', 'active', 'muted:true', 'muted:false']);
    });

    test('setSpeaker reports the change', async () => {
      const callId = await establishCall();

      await harness.callService.setSpeaker(true);

      await expectLastEvent(callId, 'speaker:true');
    });

    test('keypad digits reach the remote party in order', async () => {
      await establishCall();

      for (const digit of '1*9#') await harness.callService.sendDtmf(digit);

      await vi.waitFor(async () => {
        expect(await harness.getReceivedDtmfDigits()).toBe('1*9#');
      }, WAIT_OPTIONS);
    });

    test('a call recovers from a network interruption', async () => {
      const callId = await establishCall();

      await harness.interruptNetwork();

      await expectEvents(callId, ['ringing', 'active', 'reconnecting', 'active']);
    });

    test("an incoming call carries the caller's number", async () => {
      const { event, remoteNumber } = await receiveCall();

      expect(event).toMatchObject({ remoteNumber });
    });

    test('an answered call is connecting before it is active', async () => {
      const { callId } = await receiveCall();

      await harness.callService.answerCall(callId);

      await expectEvents(callId, ['incoming', 'connecting', 'active']);
    });

    test('a declined call ends as declined', async () => {
      const { callId } = await receiveCall();

      await harness.callService.declineCall(callId);

      await expectEvents(callId, ['incoming', 'ended:declined']);
    });

    test('a call stops ringing when the caller hangs up', async () => {
      const { callId } = await receiveCall();

      await harness.hangUpRemoteParty();

      await expectEvents(callId, ['incoming', 'ended:cancelled']);
    });

    test('a call stops ringing when a colleague answers', async () => {
      const { callId } = await receiveCall();

      await harness.answerAsColleague(callId);

      await expectEvents(callId, ['incoming', 'ended:answeredElsewhere']);
    });

    test('answering a second call ends the first', async () => {
      const firstCallId = await establishCall();
      const { callId: secondCallId } = await receiveCall();

      await harness.callService.answerCall(secondCallId);

      await expectEvents(secondCallId, ['incoming', 'connecting', 'active']);
      await expectLastEvent(firstCallId, 'ended:hangUp');
    });

    test('declining a second call keeps the first', async () => {
      const firstCallId = await establishCall();
      const { callId: secondCallId } = await receiveCall();

      await harness.callService.declineCall(secondCallId);

      await expectLastEvent(secondCallId, 'ended:declined');
      await expectLastEvent(firstCallId, 'active');
    });
  });
}
