import { type CallKey, type RecordingFormat, recordingFormatSchema } from '@callega/core/api';

export function getSourceKey({ orgId, callId }: CallKey, format: RecordingFormat): string {
  return `${orgId}/${callId}.${format}`;
}

export function getPlaybackKey({ orgId, callId }: CallKey): string {
  return `${orgId}/${callId}.m4a`;
}

/** Returns every key under which audio of the call can be stored. */
export function listObjectKeys(callKey: CallKey): string[] {
  const sourceKeys = recordingFormatSchema.options.map((format) => getSourceKey(callKey, format));
  return [...sourceKeys, getPlaybackKey(callKey)];
}
