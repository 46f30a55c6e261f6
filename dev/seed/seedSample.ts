import { getCollection } from '@callega/functions/src/platform/firestore';
import type { Dependencies } from '@callega/functions/src/services/Dependencies';
import type { WriteBatch } from 'firebase-admin/firestore';

import { copyCreatedDocuments } from './copyCreatedDocuments';
import { runSampleCall } from './runSampleCall';
import { runSampleTask } from './runSampleTask';
import type { Sample } from './samples';
import {
  closeStagingProject,
  createStagingProject,
  type SampleContext,
  type StagingProject,
} from './stagingProject';

/** Makes the edits of an owner who reviews a call and completes its action items. */
async function markHandled({ dependencies, member, time }: StagingProject): Promise<void> {
  const { firestore } = dependencies;
  const orgId = member.organization.id;
  for (const call of await getCollection(firestore, orgId, 'calls').listDocuments()) {
    await call.update({ needsAttention: false, reviewedAt: time, updatedAt: time });
  }
  for (const actionItem of await getCollection(firestore, orgId, 'actionItems').listDocuments()) {
    await actionItem.update({ done: true, updatedAt: time });
  }
}

/** Runs `sample` through the production handlers, and adds the resulting documents to `batch`. */
export async function seedSample(
  dependencies: Dependencies,
  batch: WriteBatch,
  sample: Sample,
  context: SampleContext,
): Promise<void> {
  const isTask = sample.type === 'aiTask';
  const scenarioName = isTask ? sample.scenarioName : undefined;
  const project = await createStagingProject(dependencies, context, scenarioName);
  try {
    await (isTask ? runSampleTask(project, sample) : runSampleCall(project, sample));
    if (isTask ? sample.decision !== undefined : sample.isHandled) await markHandled(project);
    await copyCreatedDocuments(project, dependencies.firestore, batch);
  } finally {
    await closeStagingProject(project);
  }
}
