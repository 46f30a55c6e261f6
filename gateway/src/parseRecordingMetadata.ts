import type { CallKey } from '@callega/core/api';

import { MAX_NOTICE_DURATION_MS } from './settings';

// config/kamailio/media.cfg supplies both lines. rtpengine writes the label as soon as the call is
// answered, but the audio start only when the call has ended.
const LABEL_LINE = /^Label: ([\w-]+):([\w-]+):(\d+)\n/m;
const AUDIO_START_LINE = /\naudioStartsAtMs:(\d+)\n$/;

/** The file lists each SDP as rtpengine rewrote it, and only members use DTLS. */
const MEMBER_MEDIA_LINE = /^m=audio (\d+) UDP\/TLS\/RTP\/SAVPF /gm;

/** An upper bound of the time from the answer to the start of the notice. */
const MAX_NOTICE_DELAY_MS = 2000;

interface RecordingMetadata extends CallKey {
  /** Unix time. */
  audioStartsAtMs: number;
  /** The ports at which rtpengine received a member's audio. */
  memberPorts: Set<number>;
}

/** Parses an rtpengine metadata file. Returns null for a call that was never answered. */
export function parseRecordingMetadata(text: string): RecordingMetadata | null {
  const [, orgId, callId, answeredAtMs] = LABEL_LINE.exec(text) ?? [];
  if (orgId === undefined || callId === undefined) return null;
  // There is no audio start when the call ended during the notice or rtpengine was interrupted.
  const latestAudioStartMs = Number(answeredAtMs) + MAX_NOTICE_DELAY_MS + MAX_NOTICE_DURATION_MS;
  return {
    orgId,
    callId,
    audioStartsAtMs: Number(AUDIO_START_LINE.exec(text)?.[1] ?? latestAudioStartMs),
    memberPorts: new Set(Array.from(text.matchAll(MEMBER_MEDIA_LINE), ([, port]) => Number(port))),
  };
}
