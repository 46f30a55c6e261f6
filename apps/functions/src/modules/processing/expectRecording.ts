import type { CallKey } from '@callega/core/api';

import type { Dependencies } from '../../services/Dependencies';
import { getUploadDeadline } from './recordingState';
import { updateRecording } from './updateRecording';

/** Starts the upload's timeout, unless an upload event has already arrived. */
export async function expectRecording(dependencies: Dependencies, callKey: CallKey): Promise<void> {
  await updateRecording(dependencies, callKey, ({ state }) => {
    const shouldStartTimeout = state.uploadStatus === 'expected' && state.deadlineAt === null;
    const deadlineAt = getUploadDeadline(dependencies.clock.now());
    // An empty change still restores `processing`, which a late `answered` event resets.
    return { state: shouldStartTimeout ? { deadlineAt } : {} };
  });
}
