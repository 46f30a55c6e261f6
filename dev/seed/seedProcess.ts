import { constants, setPriority } from 'node:os';

import { createSearchKey } from '@callega/core/contacts';
import type { Contact } from '@callega/core/documents';
import { createAiTask } from '@callega/functions/src/modules/ai-tasks/createAiTask';
import { getCollection, SERVER_UPDATED_AT } from '@callega/functions/src/platform/firestore';
import { loadMember, type Member } from '@callega/functions/src/platform/membership';
import { subWeeks } from 'date-fns';
import type { WriteBatch } from 'firebase-admin/firestore';

import { createDevDependencies } from '../functions/createDevDependencies';
import { AGENCY } from './organizations';
import { SAMPLE_CONTACTS, type SampleContact, type SampleContactId } from './sampleContacts';
import { DAILY_LIMIT_TASK, type QueuedTask, SAMPLES, SCHEDULED_TASK } from './samples';
import { seedSample } from './seedSample';
import { warmTriggers } from './warmTriggers';

// The app is already in use while the seed runs.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

const { orgId } = AGENCY;
const dependencies = createDevDependencies();
const { firestore } = dependencies;
const now = dependencies.clock.now();
const users = (await getCollection(firestore, orgId, 'users').get()).docs.map((user) =>
  user.data(),
);

function getUserId(email = AGENCY.admin.email): string {
  const user = users.find((candidate) => candidate.email === email);
  if (user === undefined) throw new Error(`email ${email} is not a member of orgId ${orgId}`);
  return user.id;
}

function createContact(id: SampleContactId): Contact {
  const { ownerEmail, ...sampleFields }: SampleContact = SAMPLE_CONTACTS[id];
  const createdAt = subWeeks(now, 2);
  const fields = { company: null, email: null, notes: '', language: null, ...sampleFields };
  return {
    kind: 'candidate',
    ...fields,
    id,
    orgId,
    ownerId: getUserId(ownerEmail),
    searchKey: createSearchKey(fields),
    latestFacts: null,
    deletedAt: null,
    createdAt,
    updatedAt: createdAt,
    serverUpdatedAt: createdAt,
  };
}

function loadOwner(contact: Contact | null): Promise<Member> {
  return loadMember(firestore, orgId, contact?.ownerId ?? getUserId());
}

/** Records each completed step, so that an interrupted seed continues at the next start. */
async function runStepOnce(stepId: string, runStep: (batch: WriteBatch) => unknown): Promise<void> {
  const marker = firestore.doc(`seedSteps/${stepId}`);
  if ((await marker.get()).exists) return;
  const batch = firestore.batch().create(marker, {});
  await runStep(batch);
  await batch.commit();
}

function seedQueuedTask({ getEarliestStart, ...task }: QueuedTask): Promise<void> {
  return runStepOnce(task.taskId, async () => {
    const member = await loadOwner(createContact(task.contactId));
    const notBefore = getEarliestStart?.(now).toISOString() ?? null;
    await createAiTask(dependencies, member, { ...task, notBefore });
  });
}

for (const contactId of Object.keys(SAMPLE_CONTACTS) as SampleContactId[]) {
  const reference = getCollection(firestore, orgId, 'contacts').doc(contactId);
  await runStepOnce(contactId, (batch) =>
    batch.set(reference, { ...createContact(contactId), ...SERVER_UPDATED_AT }),
  );
}

await seedQueuedTask(SCHEDULED_TASK);
await warmTriggers(firestore, orgId);

for (const [sampleId, sample] of Object.entries(SAMPLES)) {
  await runStepOnce(sampleId, async (batch) => {
    const contact = sample.contactId === null ? null : createContact(sample.contactId);
    const member = await loadOwner(contact);
    await seedSample(dependencies, batch, sample, {
      sampleId,
      time: sample.getTime(now),
      member,
      contact,
    });
  });
}

await seedQueuedTask(DAILY_LIMIT_TASK);
await firestore.terminate();
