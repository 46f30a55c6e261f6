import { applyCorrections } from '@callega/core/calls';
import type { Call, Summary } from '@callega/core/documents';

import type { IconTileProps } from '../../components';
import { formatDuration } from '../../formatting/durations';
import { joinDetails } from '../../formatting/text';
import { isCallUnanswered, isMissedIncomingCall } from './callSelectors';
import { formatAmounts } from './summaryFields';

export function getCorrectedSummary(call: Call): Summary | null {
  return call.summary && applyCorrections(call.summary, call.summaryCorrections);
}

export function getCallIcon(call: Call): IconTileProps {
  if (call.agent === 'ai') return { icon: 'ai', tone: 'ai' };
  if (isMissedIncomingCall(call)) return { icon: 'missedCall', tone: 'warning' };
  return {
    icon: call.direction === 'in' ? 'incomingCall' : 'outgoingCall',
    tone: isCallUnanswered(call) ? 'neutral' : 'accent',
  };
}

export function getCallDurationText(call: Call): string | null {
  return call.status === 'completed' ? formatDuration(call.durationSec) : null;
}

/** Returns a one-line summary, or the reason why the call has none. */
export function getCallResultText(call: Call): string {
  if (call.status === 'ringing') return 'Ringing…';
  if (call.status === 'active') return 'Call in progress';
  if (isMissedIncomingCall(call)) return 'Missed call';
  if (call.status === 'failed') return 'Not connected';
  if (call.status === 'missed') return call.endReason === 'busy' ? 'Line busy' : 'No answer';

  const summary = getCorrectedSummary(call);
  if (summary) return joinDetails(formatAmounts(summary), summary.availability) || summary.text;
  if (call.recordingDeletedAt !== null) return 'Recording deleted';
  if (call.processing === 'failed') return 'Processing failed';
  return call.processing === 'done' ? 'No speech recorded' : 'Writing the summary…';
}
