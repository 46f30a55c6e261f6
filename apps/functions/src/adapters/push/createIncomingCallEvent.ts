import type { IncomingCallPush } from '../../services/PushSender';

/** The event that expo-callkit-telecom's native code parses on both platforms. */
interface IncomingCallEvent {
  eventId: string;
  serverCallId: string;
  hasVideo: boolean;
  caller: { id: string; displayName: string };
  metadata: { orgId: string };
}

export function createIncomingCallEvent({
  orgId,
  callId,
  remoteNumber,
  displayName,
}: IncomingCallPush): IncomingCallEvent {
  return {
    // Android drops a repeated eventId, so a call rings once even when its push is sent twice.
    eventId: callId,
    serverCallId: callId,
    hasVideo: false,
    // The parsers reject an empty id. With a `phoneNumber`, iOS would not show `displayName`.
    caller: { id: remoteNumber ?? 'anonymous', displayName },
    metadata: { orgId },
  };
}
