import type { Call } from '@callega/core/documents';
import { expect, test, vi } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import {
  buildCall,
  buildContact,
  buildSummary,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import { updateLatestFacts } from './updateLatestFacts';

const SUMMARIZED_CALL = buildCall({ summary: buildSummary({ hoursPerWeek: 32 }) });
const CORRECTED_CALL = { ...SUMMARIZED_CALL, summaryCorrections: { hoursPerWeek: 36 } };

async function createBackend() {
  const backend = await createTestBackend();
  await backend.writeDocuments('contacts', buildContact());

  async function saveCall(before: Call, after: Call) {
    await backend.writeDocuments('calls', after);
    await updateLatestFacts(backend.dependencies, before, after);
  }

  return { ...backend, saveCall, readContact: () => backend.readDocument('contacts', 'contact-1') };
}

test("copies a new summary's facts to the contact, keeping updatedAt", async () => {
  const backend = await createBackend();

  await backend.saveCall(buildCall(), SUMMARIZED_CALL);

  const contact = await backend.readContact();
  expect(contact).toMatchObject({ latestFacts: { hoursPerWeek: 32 }, updatedAt: TEST_TIME });
  expect(contact?.serverUpdatedAt).not.toEqual(TEST_TIME);
});

test('applies a correction', async () => {
  const backend = await createBackend();

  await backend.saveCall(SUMMARIZED_CALL, CORRECTED_CALL);

  expect(await backend.readContact()).toMatchObject({ latestFacts: { hoursPerWeek: 36 } });
});

test('takes the facts of a call that is linked later', async () => {
  const backend = await createBackend();

  await backend.saveCall({ ...SUMMARIZED_CALL, contactId: null }, SUMMARIZED_CALL);

  expect(await backend.readContact()).toMatchObject({ latestFacts: { hoursPerWeek: 32 } });
});

test('removes the facts of a call that moves to another contact', async () => {
  const backend = await createBackend();
  await backend.saveCall(buildCall(), SUMMARIZED_CALL);

  await backend.saveCall(SUMMARIZED_CALL, { ...SUMMARIZED_CALL, contactId: 'contact-2' });

  expect(await backend.readContact()).toMatchObject({ latestFacts: null });
});

test('keeps a correction when an older trigger is delivered after it', async () => {
  const backend = await createBackend();
  await backend.saveCall(SUMMARIZED_CALL, CORRECTED_CALL);

  await updateLatestFacts(backend.dependencies, buildCall(), SUMMARIZED_CALL);

  expect(await backend.readContact()).toMatchObject({ latestFacts: { hoursPerWeek: 36 } });
});

test.each([
  ['starts', undefined, buildCall()],
  ['is reviewed', SUMMARIZED_CALL, { ...SUMMARIZED_CALL, reviewedAt: TEST_TIME }],
])('does not access Firestore when a call %s', async (_description, before, after) => {
  const { dependencies } = await createBackend();
  const collectionSpy = vi.spyOn(dependencies.firestore, 'collection');

  await updateLatestFacts(dependencies, before, after);

  expect(collectionSpy).not.toHaveBeenCalled();
});
