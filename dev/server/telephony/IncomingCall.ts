import { RING_ALL_MEMBERS_DELAY_MS, RING_TIMEOUT_MS } from '@callega/core/api';
import type { LocalCallEndReason } from '@callega/mobile/src/services/CallService';

import { SimulatedCall } from './SimulatedCall';

export class IncomingCall extends SimulatedCall {
  private readonly rungUserIds = new Set<string>();

  ringOwner(ownerUserIds: string[]): void {
    this.ringUsers(ownerUserIds);
    this.scheduleStep(RING_ALL_MEMBERS_DELAY_MS, () => this.ringAllMembers());
    this.scheduleStep(RING_TIMEOUT_MS, () => this.endCall('noAnswer'));
  }

  async answer(userId: string): Promise<void> {
    if (this.record.status !== 'ringing') return;
    const otherUserIds = this.userIds.filter((ringingUserId) => ringingUserId !== userId);
    this.stopRinging(otherUserIds, 'answeredElsewhere');
    this.userIds = [userId];
    await this.connectCall(userId);
  }

  /** Passes the call to the other members, and ends it when all of them have declined. */
  async decline(userId: string): Promise<void> {
    if (this.record.status !== 'ringing') return;
    this.stopRinging([userId], 'declined');
    await this.ringAllMembers();
    if (this.record.status === 'ringing' && this.userIds.length === 0) {
      await this.endCall('declined');
    }
  }

  private async ringAllMembers(): Promise<void> {
    const { gatewayClient } = this.services;
    const { userIds } = await gatewayClient.sendEvent({ type: 'ringAllMembers', ...this.callKey });
    if (this.record.status === 'ringing') this.ringUsers(userIds);
  }

  private ringUsers(userIds: string[]): void {
    const { callId, remoteNumber } = this.record;
    const newUserIds = userIds.filter((userId) => !this.rungUserIds.has(userId));
    for (const userId of newUserIds) this.rungUserIds.add(userId);
    this.userIds = [...this.userIds, ...newUserIds];
    this.notifyApps({ type: 'incoming', callId, remoteNumber }, newUserIds);
  }

  private stopRinging(userIds: string[], reason: LocalCallEndReason): void {
    this.userIds = this.userIds.filter((userId) => !userIds.includes(userId));
    this.notifyApps({ type: 'ended', callId: this.record.callId, reason }, userIds);
  }
}
