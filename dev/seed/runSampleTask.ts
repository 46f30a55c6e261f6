import { createAiTask } from '@callega/functions/src/modules/ai-tasks/createAiTask';
import { runAiCall } from '@callega/functions/src/modules/ai-tasks/runAiCall';
import { getTaskReference } from '@callega/functions/src/modules/ai-tasks/taskReference';
import { getCollection } from '@callega/functions/src/platform/firestore';

import { processRecording } from './processRecording';
import type { SampleTask } from './samples';
import type { StagingProject } from './stagingProject';

export async function runSampleTask(project: StagingProject, sample: SampleTask): Promise<void> {
  const { dependencies, member, time } = project;
  const taskKey = { orgId: member.organization.id, taskId: project.sampleId };
  await createAiTask(dependencies, member, {
    taskId: taskKey.taskId,
    contactId: sample.contactId,
    type: sample.taskType,
    instructions: '',
    notBefore: null,
  });

  const taskReference = getTaskReference(dependencies.firestore, taskKey);
  const callId = (await taskReference.get()).data()?.lastCallId;
  if (!callId) return;
  await runAiCall(dependencies, { ...taskKey, callId });
  const calls = getCollection(dependencies.firestore, taskKey.orgId, 'calls');
  if ((await calls.doc(callId).get()).data()?.answeredAt) await processRecording(dependencies);
  if (sample.decision !== undefined) {
    await taskReference.update({ status: 'reviewed', decision: sample.decision, updatedAt: time });
  }
}
