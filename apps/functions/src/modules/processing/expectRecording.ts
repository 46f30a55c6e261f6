import type { CallKey } from '@callega/core/api';

import type { Dependencies } from '../../services/Dependencies';
import { getUploadDeadline } from './recordingState';
import { updateRecording } from './updateRecording';

/** Starts the upload's timeout, unless an upload event has already arrived. */
export async function expectRecording(dependencies: Dependencies, callKey: CallKey): Promise<void> {
  await updateRecording(dependencies, callKey, ({ state }) => {
    if (state.uploadStatus !== 'expected' || state.deadlineAt !== null) return null;
    return { state: { deadlineAt: getUploadDeadline(dependencies.clock.now()) } };
  });
}
