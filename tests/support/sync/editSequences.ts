import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import type { SyncProject } from './createSyncProject';
import { CONTACT_FIELDS, ACTION_ITEM_FIELDS } from './formFields';
import type { TestPhone } from './TestPhone';

const STEP_COUNT = 20;
const HOUR_MS = 3_600_000;

/** The fields that each created document must have on the server, by document id. */
type Model = Record<'contacts' | 'actionItems', Map<string, object>>;
type Step = (phone: TestPhone, model: Model, argument: number) => unknown;

async function editDocument(
  documents: Map<string, object>,
  index: number,
  fields: object,
  submitEdit: (id: string, fields: object) => Promise<void>,
) {
  const id = [...documents.keys()][index % documents.size];
  if (id === undefined) return;
  await submitEdit(id, fields);
  documents.set(id, { ...documents.get(id), ...fields });
}

const STEPS = {
  createContact: async ({ edits }, { contacts }) =>
    contacts.set(await edits.createContact(CONTACT_FIELDS), CONTACT_FIELDS),
  createItem: async ({ edits }, { actionItems }) =>
    actionItems.set(await edits.createActionItem(ACTION_ITEM_FIELDS), ACTION_ITEM_FIELDS),
  setName: ({ edits }, { contacts }, argument) =>
    editDocument(contacts, argument, { name: `Name ${argument % 3}` }, edits.updateContact),
  setNotes: ({ edits }, { contacts }, argument) =>
    editDocument(contacts, argument, { notes: `Notes ${argument}` }, edits.updateContact),
  setDone: ({ edits }, { actionItems }, argument) =>
    editDocument(actionItems, argument, { done: argument > 15 }, edits.updateActionItem),
  deleteItem: ({ edits }, { actionItems }, argument) =>
    editDocument(actionItems, argument, { isDeleted: true }, edits.deleteActionItem),
  restoreItem: ({ edits }, { actionItems }, argument) =>
    editDocument(actionItems, argument, { isDeleted: false }, edits.restoreActionItem),
  disconnect: (phone) => phone.setOnline(false),
  reconnect: (phone) => phone.setOnline(true),
  shiftClock: (phone, _, argument) => (phone.clockOffsetMs = (argument - 20) * HOUR_MS),
  /** The delay varies the stage of the replay at which the process ends. */
  async killAndRelaunch(phone, _, delayMs) {
    await delay(delayMs);
    phone.launchApp();
    await phone.waitUntil(() => phone.status === 'ready');
  },
} satisfies Record<string, Step>;

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom<Step>(...Object.values(STEPS)), fc.nat(40)),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

function matchesModel(document: { deletedAt: Date | null } | undefined, expectedFields: object) {
  const actual = document && { ...document, isDeleted: document.deletedAt !== null };
  return isDeepStrictEqual(actual, { ...actual, ...expectedFields });
}

/**
 * Runs the random steps of `seed` on `phone`, then reconnects it. Returns the paths of the
 * documents that lack an accepted edit on the server or on the phone.
 */
export async function findLostEdits(project: SyncProject, phone: TestPhone, seed: number) {
  const model: Model = { contacts: new Map(), actionItems: new Map() };
  await STEPS.createContact(phone, model);
  await STEPS.createItem(phone, model);
  const steps = fc.sample(fc.noBias(stepsArbitrary), { seed, numRuns: 1 }).flat();
  for (const [runStep, argument] of steps) await runStep(phone, model, argument);
  await phone.drainQueue();

  const lostPaths: string[] = [];
  for (const name of ['contacts', 'actionItems'] as const) {
    for (const [id, expectedFields] of model[name]) {
      const copies = [await project.readDocument(name, id), phone.documents[name].get(id)];
      if (!copies.every((copy) => matchesModel(copy, expectedFields))) {
        lostPaths.push(`${name}/${id}`);
      }
    }
  }
  return lostPaths;
}
