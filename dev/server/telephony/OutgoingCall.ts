import { SimulatedCall } from './SimulatedCall';

const SETUP_DELAY_MS = 400;
const ANSWER_DELAY_MS = 1500;
/** Shorter than a real ring timeout, so that nobody has to wait for it. */
const NO_ANSWER_DELAY_MS = 8000;

export class OutgoingCall extends SimulatedCall {
  dial(userId: string): void {
    this.userIds = [userId];
    const { remoteBehavior } = this.controls;
    if (remoteBehavior === 'busy' || remoteBehavior === 'fails') {
      const endReason = remoteBehavior === 'busy' ? 'busy' : 'failed';
      this.scheduleStep(SETUP_DELAY_MS, () => this.endCall(endReason));
      return;
    }

    this.scheduleStep(SETUP_DELAY_MS, () => this.startRinging());
    if (remoteBehavior === 'noAnswer') {
      this.scheduleStep(NO_ANSWER_DELAY_MS, () => this.endCall('noAnswer'));
    } else {
      this.scheduleStep(ANSWER_DELAY_MS, () => this.connectCall());
    }
  }

  private startRinging(): Promise<void> {
    this.notifyApps({ type: 'ringing', callId: this.record.callId });
    return this.reportProgress({ type: 'ringing' });
  }
}
