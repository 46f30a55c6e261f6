import { onDocumentCreated } from 'firebase-functions/firestore';

import { createMemberCallable } from '../../platform/callables';
import type { FunctionMap } from '../../platform/FunctionMap';
import type { GetDependencies } from '../../services/Dependencies';
import { deleteRecording } from './deleteRecording';
import { getRecordingUrl } from './getRecordingUrl';
import { JOB_COLLECTION } from './jobs/jobDocuments';
import { processCall } from './processCall';
import { retryProcessing } from './retryProcessing';

/** The longest timeout that a Firestore trigger can have. */
const FUNCTION_TIMEOUT_SEC = 540;
/** Leaves a minute to summarize, or to create the job that continues the work. */
const TRANSCRIPTION_TIMEOUT_MS = (FUNCTION_TIMEOUT_SEC - 60) * 1000;

export function createProcessingFunctions(
  getDependencies: GetDependencies,
): FunctionMap<'processCall' | 'getRecordingUrl' | 'retryProcessing' | 'deleteRecording'> {
  return {
    processCall: onDocumentCreated(
      {
        document: `${JOB_COLLECTION}/{jobId}`,
        timeoutSeconds: FUNCTION_TIMEOUT_SEC,
        memory: '1GiB',
        // Decoding and encoding occupy the instance's one CPU.
        concurrency: 1,
        // Redelivers an event that found no free instance. A job is claimed only once.
        retry: true,
      },
      ({ params }) =>
        processCall(getDependencies(), params.jobId, AbortSignal.timeout(TRANSCRIPTION_TIMEOUT_MS)),
    ),
    getRecordingUrl: createMemberCallable(getDependencies, 'getRecordingUrl', getRecordingUrl),
    retryProcessing: createMemberCallable(getDependencies, 'retryProcessing', retryProcessing),
    deleteRecording: createMemberCallable(getDependencies, 'deleteRecording', deleteRecording),
  };
}
