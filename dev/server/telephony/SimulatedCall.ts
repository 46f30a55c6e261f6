import type { CallKey } from '@callega/core/api';
import type { Clock } from '@callega/core/dates';
import type { CallEndReason } from '@callega/core/documents';
import type { GatewayClient } from '@callega/gateway/src/gatewayClient';
import type { CallEvent } from '@callega/mobile/src/services/CallService';
import pLimit from 'p-limit';

import type { CallControls } from '../../shared/callControls';
import type { DevEvent, SimulatedCallRecord } from '../../shared/devApi';
import type { Recorder } from './startRecorder';

const REMOTE_HANG_UP_DELAY_MS = 6000;
const CONNECTION_DROP_DELAY_MS = 3000;
const CONNECTION_RECOVERY_DELAY_MS = 7000;

export interface TelephonyServices {
  gatewayClient: GatewayClient;
  recorder: Recorder;
  clock: Clock;
  publishEvent(event: DevEvent): void;
  /** Receives the failure of a step that no request is waiting for. */
  reportError(error: unknown): void;
}

type ProgressEvent =
  | { type: 'ringing' }
  | { type: 'answered'; userId?: string }
  | { type: 'ended'; endReason: CallEndReason };

/** One call on the simulated gateway. It reports each step to the apps and to Functions. */
export class SimulatedCall {
  /** The members whose app rings or carries this call. */
  protected userIds: string[] = [];
  protected readonly callKey: CallKey;
  private timers: NodeJS.Timeout[] = [];
  /** Set once the call is answered and its script is synthesized. */
  private recordingPrepared = Promise.resolve();
  private recordingEndsAtMs: number | undefined;
  private readonly runSerially = pLimit(1);

  constructor(
    protected readonly services: TelephonyServices,
    protected readonly controls: CallControls,
    readonly record: SimulatedCallRecord,
  ) {
    this.callKey = { orgId: record.orgId, callId: record.callId };
  }

  hangUp(): Promise<void> {
    return this.endCall(this.record.status === 'active' ? 'hangUp' : 'cancelled');
  }

  cancelSteps(): void {
    for (const timer of this.timers) clearTimeout(timer);
    this.timers = [];
  }

  protected scheduleStep(delayMs: number, runStep: () => Promise<void> | void): void {
    const timer = setTimeout(() => {
      Promise.resolve(runStep()).catch(this.services.reportError);
    }, delayMs / this.controls.speedFactor);
    this.timers.push(timer);
  }

  protected notifyApps(callEvent: CallEvent, userIds = this.userIds): void {
    if (userIds.length > 0) this.services.publishEvent({ type: 'call', userIds, callEvent });
  }

  protected reportProgress(
    event: ProgressEvent,
    occurredAtMs = this.services.clock.now().getTime(),
  ): Promise<void> {
    const gatewayEvent = { ...event, ...this.callKey, occurredAtMs };
    return this.runSerially(() => this.services.gatewayClient.sendEvent(gatewayEvent));
  }

  protected async connectCall(answeringUserId?: string): Promise<void> {
    this.cancelSteps();
    this.record.status = 'active';
    this.notifyApps({ type: 'active', callId: this.record.callId });
    this.recordingPrepared = this.prepareRecording().catch(this.services.reportError);
    this.scheduleRemoteBehavior();
    await this.reportProgress({ type: 'answered', userId: answeringUserId });
  }

  protected async endCall(endReason: CallEndReason): Promise<void> {
    const previousStatus = this.record.status;
    if (previousStatus === 'ended') return;
    this.cancelSteps();
    this.record.status = 'ended';
    this.notifyApps({ type: 'ended', callId: this.record.callId, reason: endReason });
    // The recording holds the whole script whenever the user hangs up, so it sets the duration.
    await this.recordingPrepared;
    await this.reportProgress({ type: 'ended', endReason }, this.recordingEndsAtMs);
    if (previousStatus === 'active') {
      const { recorder, reportError } = this.services;
      recorder.uploadRecording(this.callKey, this.controls).catch(reportError);
    }
  }

  private async prepareRecording(): Promise<void> {
    const answeredAtMs = this.services.clock.now().getTime();
    const { durationMs } = await this.services.recorder.prepareRecording(this.controls);
    this.recordingEndsAtMs = answeredAtMs + durationMs;
  }

  private scheduleRemoteBehavior(): void {
    const { callId } = this.record;
    if (this.controls.remoteBehavior === 'hangsUp') {
      this.scheduleStep(REMOTE_HANG_UP_DELAY_MS, () => this.hangUp());
    }
    if (this.controls.remoteBehavior === 'reconnects') {
      this.scheduleStep(CONNECTION_DROP_DELAY_MS, () =>
        this.notifyApps({ type: 'reconnecting', callId }),
      );
      this.scheduleStep(CONNECTION_RECOVERY_DELAY_MS, () =>
        this.notifyApps({ type: 'active', callId }),
      );
    }
  }
}
