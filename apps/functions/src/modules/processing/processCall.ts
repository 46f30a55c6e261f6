import type { ProcessingError } from '@callega/core/documents';
import * as logger from 'firebase-functions/logger';

import { InvalidAudioError } from '../../audio/InvalidAudioError';
import { RecordingTooLongError } from '../../audio/RecordingTooLongError';
import type { Dependencies } from '../../services/Dependencies';
import { failJob } from './jobs/finishJob';
import { claimJob, JobCancelledError } from './jobs/jobDocuments';
import { runPlaybackJob } from './jobs/runPlaybackJob';
import { runTranscriptJob } from './jobs/runTranscriptJob';
import { TranscriptionError } from './transcription/ResumableTranscriber';

function classifyError(error: unknown, signal: AbortSignal): ProcessingError {
  if (error instanceof InvalidAudioError) return 'invalidAudio';
  if (error instanceof RecordingTooLongError) return 'recordingTooLong';
  if (signal.aborted) return 'timeout';
  return error instanceof TranscriptionError ? 'transcriptionFailed' : 'internal';
}

/** Runs one job. `signal` aborts shortly before the function times out. */
export async function processCall(
  dependencies: Dependencies,
  jobId: string,
  signal: AbortSignal,
): Promise<void> {
  const job = await claimJob(dependencies, jobId);
  if (job === null) return;
  try {
    if (job.type === 'transcript') await runTranscriptJob(dependencies, job, signal);
    else await runPlaybackJob(dependencies, job);
  } catch (error) {
    if (error instanceof JobCancelledError) return;
    logger.error(`The ${job.type} job of callId ${job.callId} failed`, error);
    await failJob(dependencies, job, classifyError(error, signal));
  }
}
