import type { UA } from 'jssip';

/** JsSIP's RTCSession, which its entry point does not export. */
export type SipSession = ReturnType<UA['call']>;

export interface SipMessage {
  status_code?: number;
  getHeader(name: string): string | undefined;
}

export const ORG_ID_HEADER = 'X-Callega-Org-Id';
export const CALL_ID_HEADER = 'X-Callega-Call-Id';

const BUSY_HERE = 486;

/** Declines an INVITE, after which the gateway rings the member's colleagues. */
export function declineSession(session: SipSession): void {
  session.terminate({ status_code: BUSY_HERE });
}
