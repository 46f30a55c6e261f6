import { MAX_RECORDING_DURATION_MS } from '@callega/core/documents';

/** The gateway ends a call at the limit a few seconds late, or a minute late for an offline phone. */
const DURATION_TOLERANCE_MS = 2 * 60 * 1000;
const MAX_ACCEPTED_DURATION_MS = MAX_RECORDING_DURATION_MS + DURATION_TOLERANCE_MS;

export class RecordingTooLongError extends Error {
  override name = 'RecordingTooLongError';
}

export function assertRecordingDuration(durationMs: number): void {
  if (durationMs <= MAX_ACCEPTED_DURATION_MS) return;
  throw new RecordingTooLongError(
    `durationMs must be at most ${MAX_ACCEPTED_DURATION_MS}, received ${Math.ceil(durationMs)}`,
  );
}
