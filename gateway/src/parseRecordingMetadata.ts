import type { CallKey } from '@callega/core/api';

/** The last line of the file, set by SET_RECORDING_METADATA in config/kamailio/media.cfg. */
const CALL_LINE = /\ncallega:([\w-]+):([\w-]+):(\d+|never)\n$/;

/** The file lists each SDP as rtpengine rewrote it, and only members use DTLS. */
const MEMBER_MEDIA_LINE = /^m=audio (\d+) UDP\/TLS\/RTP\/SAVPF /gm;

interface RecordingMetadata extends CallKey {
  /** Unix time. Null when the call ended during the recording notice. */
  audioStartsAtMs: number | null;
  /** The ports at which rtpengine received a member's audio. */
  memberPorts: Set<number>;
}

/** Parses an rtpengine metadata file. Returns null for a call that was never answered. */
export function parseRecordingMetadata(text: string): RecordingMetadata | null {
  const [, orgId, callId, audioStart] = CALL_LINE.exec(text) ?? [];
  if (orgId === undefined || callId === undefined) return null;
  return {
    orgId,
    callId,
    audioStartsAtMs: audioStart === 'never' ? null : Number(audioStart),
    memberPorts: new Set(Array.from(text.matchAll(MEMBER_MEDIA_LINE), ([, port]) => Number(port))),
  };
}
