import { C as SipConstants } from 'jssip';

import type { LocalCallEndReason } from '../../services/CallService';
import type { SipMessage } from './SipSession';

export interface SessionEndEvent {
  originator: string;
  cause: string;
  message: SipMessage | null;
}

const END_REASONS_BY_STATUS_CODE: Record<number, LocalCallEndReason> = {
  408: 'noAnswer',
  480: 'noAnswer',
  486: 'busy',
  487: 'cancelled',
  600: 'busy',
  603: 'declined',
};

/** RFC 3326's "call completed elsewhere". */
const ANSWERED_ELSEWHERE_PATTERN = /^SIP\s*;\s*cause=200\b/i;

/** Classifies an end that the user of this phone did not ask for. */
export function getEndReason({ originator, cause, message }: SessionEndEvent): LocalCallEndReason {
  if (cause === SipConstants.causes.NO_ANSWER) return 'noAnswer';
  if (originator !== 'remote' || message === null) return 'failed';
  if (message.status_code !== undefined) {
    return END_REASONS_BY_STATUS_CODE[message.status_code] ?? 'failed';
  }
  if (ANSWERED_ELSEWHERE_PATTERN.test(message.getHeader('Reason') ?? '')) {
    return 'answeredElsewhere';
  }
  return cause === SipConstants.causes.BYE ? 'hangUp' : 'cancelled';
}
