import type { Language, TranscriptTurn } from '@callega/core/documents';

import { assertRecordingDuration } from '../../../audio/RecordingTooLongError';
import type { Dependencies } from '../../../services/Dependencies';
import { type CallContext, loadCallContext } from '../loadCallContext';
import { getSavedChunks } from '../recordingState';
import { summarizeCall, writeCallSummary } from '../saveCallSummary';
import { ResumableTranscriber } from '../transcription/ResumableTranscriber';
import { transcribeRecording } from '../transcription/transcribeRecording';
import { updateRecording } from '../updateRecording';
import { finishJob, restartJob } from './finishJob';
import type { Job } from './jobDocuments';
import { readRecording } from './readRecording';

async function finishWithSummary(
  dependencies: Dependencies,
  job: Job,
  context: CallContext,
  transcript: { language: Language; turns: TranscriptTurn[] },
): Promise<void> {
  await updateRecording(dependencies, job, ({ state }) =>
    state.stage === 'transcribing' ? { state: { stage: 'summarizing' } } : null,
  );
  const callSummary = summarizeCall(context, transcript);
  await finishJob(dependencies, job, ({ call }, transaction) =>
    writeCallSummary(dependencies, transaction, call, callSummary),
  );
  await dependencies.firestore.recursiveDelete(getSavedChunks(dependencies.firestore, job));
}

/** When `signal` aborts after some progress, a new job continues from the saved chunks. */
export async function runTranscriptJob(
  dependencies: Dependencies,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  const context = await loadCallContext(dependencies.firestore, job);
  const { call, contact, organization } = context;
  // A pcap does not declare its duration, so it would otherwise be transcribed up to the limit.
  assertRecordingDuration(call.durationSec * 1000);

  const fallbackLanguage = contact?.language ?? organization.language;
  const transcriber = new ResumableTranscriber(dependencies, { job, fallbackLanguage, signal });
  await transcriber.loadSavedChunks();

  let turns: TranscriptTurn[];
  try {
    turns = await transcribeRecording(
      readRecording(dependencies, job),
      call.agent === 'ai' ? 'ai' : 'user',
      (request) => transcriber.requestSegments(request),
    );
  } catch (error) {
    if (signal.aborted && transcriber.newChunkCount > 0) return restartJob(dependencies, job);
    throw error;
  }
  const language = transcriber.getLanguage() ?? fallbackLanguage;
  await finishWithSummary(dependencies, job, context, { language, turns });
}
