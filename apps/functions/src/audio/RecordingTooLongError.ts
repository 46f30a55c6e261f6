import { MAX_RECORDING_DURATION_MS } from '@callega/core/documents';

export class RecordingTooLongError extends Error {
  override name = 'RecordingTooLongError';
}

export function assertRecordingDuration(durationMs: number): void {
  if (durationMs <= MAX_RECORDING_DURATION_MS) return;
  throw new RecordingTooLongError(
    `durationMs must be at most ${MAX_RECORDING_DURATION_MS}, received ${Math.ceil(durationMs)}`,
  );
}
