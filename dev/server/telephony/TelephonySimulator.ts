import { randomUUID } from 'node:crypto';

import type { CallControls } from '../../shared/callControls';
import type { DevRequest, SimulatedCallRecord } from '../../shared/devApi';
import { IncomingCall } from './IncomingCall';
import { OutgoingCall } from './OutgoingCall';
import type { SimulatedCall, TelephonyServices } from './SimulatedCall';

/** Takes the place of the SIP gateway and the phone network for calls between people. */
export class TelephonySimulator {
  private readonly callsById = new Map<string, SimulatedCall>();

  constructor(
    private readonly services: TelephonyServices,
    private readonly getCallControls: (orgId: string) => CallControls,
  ) {}

  async startOutgoingCall(request: DevRequest<'startOutgoingCall'>): Promise<void> {
    const { orgId, callId, userId, phoneNumber } = request;
    const { callerId } = await this.services.gatewayClient.sendEvent({
      type: 'authorizeCall',
      sipCallId: randomUUID(),
      ...request,
    });
    const call = new OutgoingCall(this.services, this.getCallControls(orgId), {
      orgId,
      callId,
      direction: 'out',
      status: 'ringing',
      remoteNumber: phoneNumber,
      callerId,
    });
    this.callsById.set(callId, call);
    call.dial(userId);
  }

  /** Returns the id of the new call. */
  async startIncomingCall(businessNumber: string, remoteNumber: string | null): Promise<string> {
    const { orgId, callId, userIds } = await this.services.gatewayClient.sendEvent({
      type: 'incomingCall',
      sipCallId: randomUUID(),
      businessNumber,
      remoteNumber: remoteNumber ?? 'anonymous',
    });
    const isRinging = userIds.length > 0;
    const call = new IncomingCall(this.services, this.getCallControls(orgId), {
      orgId,
      callId,
      direction: 'in',
      status: isRinging ? 'ringing' : 'ended',
      remoteNumber,
      callerId: null,
    });
    this.callsById.set(callId, call);
    if (isRinging) call.ringOwner(userIds);
    return callId;
  }

  getCall(callId: string): SimulatedCall {
    const call = this.callsById.get(callId);
    if (call === undefined) throw new Error(`callId ${callId} is not a simulated call`);
    return call;
  }

  getIncomingCall(callId: string): IncomingCall {
    const call = this.getCall(callId);
    if (!(call instanceof IncomingCall)) throw new Error(`callId ${callId} is an outgoing call`);
    return call;
  }

  listCalls(): SimulatedCallRecord[] {
    return [...this.callsById.values()].map((call) => call.record);
  }

  /** Ends the calls in progress, so that none is saved as ringing or active. */
  async hangUpAllCalls(): Promise<void> {
    await Promise.allSettled([...this.callsById.values()].map((call) => call.hangUp()));
  }
}
