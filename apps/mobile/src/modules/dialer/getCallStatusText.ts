import { formatTimer } from '../../formatting/durations';
import type { LocalCallEndReason } from '../../services/CallService';
import type { CurrentCall } from './callState';

const END_REASON_TEXTS: Record<LocalCallEndReason, string> = {
  hangUp: 'Call ended',
  cancelled: 'Call ended',
  noAnswer: 'No answer',
  busy: 'Line busy',
  declined: 'Call declined',
  failed: 'Call failed',
  answeredElsewhere: 'Answered by a colleague',
};

export function getEndReasonText(call: CurrentCall): string {
  return END_REASON_TEXTS[call.endReason ?? 'hangUp'];
}

export function getCallStatusText(call: CurrentCall, now: Date): string {
  switch (call.phase) {
    case 'connecting':
    case 'confirming':
      return 'Connecting…';
    case 'ringing':
      return 'Ringing…';
    case 'reconnecting':
      return 'Reconnecting…';
    case 'active':
      return formatTimer(now.getTime() - (call.answeredAt ?? now).getTime()).padStart(5, '0');
    case 'ended':
      return getEndReasonText(call);
  }
}
