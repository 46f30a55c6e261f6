import type { Clock } from '@callega/core/dates';

import { createSipCredentials } from '../../modules/calls/createSipCredentials';
import type { AiCallDialer } from '../../services/AiCallDialer';
import type { SipSettings } from '../../services/Dependencies';

/** Returns a dialer that joins the gateway as a SIP and WebRTC client, as a phone does. */
export function createSipAiCallDialer({
  sip,
  clock,
}: {
  sip: SipSettings;
  clock: Clock;
}): AiCallDialer {
  return {
    async dial(request) {
      // Loaded on first use, so that werift and sip.js add nothing to other functions' cold starts.
      const { dialAiCall } = await import('./dialAiCall');
      return dialAiCall(createSipCredentials(sip, request, clock.now()), request);
    },
  };
}
