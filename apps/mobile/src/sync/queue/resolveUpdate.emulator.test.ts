import { createSearchKey } from '@callega/core/contacts';
import { describe, expect, test } from 'vitest';

import { buildCall, buildContact } from '../../../../../tests/support/documents';
import { setUpSync } from '../../../../../tests/support/sync/setUpSync';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

/** Returns two offline phones of one user. `earlier` edits one minute before `later`. */
async function setUpTwoPhones() {
  const { project, phone: earlier } = await setUpSync({
    contacts: [buildContact()],
    calls: [buildCall()],
  });
  await earlier.flushStorage();
  const later = project.createPhone();
  later.storage = earlier.storage;
  earlier.clockOffsetMs = -2 * MINUTE_MS;
  later.clockOffsetMs = -MINUTE_MS;
  earlier.setOnline(false);
  later.setOnline(false);
  // A launch copies the storage, so the phones share only their initial cache.
  await later.restartApp();
  const readContact = () => project.readDocument('contacts', 'contact-1');
  return { project, phones: { earlier, later }, readContact };
}

describe.each([
  ['earlier', 'later'],
  ['later', 'earlier'],
] as const)('when the %s edit is replayed before the %s edit', (first, second) => {
  test('the later edit of a field wins, on the server and on the phone', async () => {
    const { phones, readContact } = await setUpTwoPhones();
    await phones.earlier.edits.updateContact('contact-1', { name: 'Earlier' });
    await phones.later.edits.updateContact('contact-1', { name: 'Later' });

    await phones[first].drainQueue();
    await phones[second].drainQueue();

    expect((await readContact())?.name).toBe('Later');
    expect(phones[second].documents.contacts.get('contact-1')?.name).toBe('Later');
  });

  test('edits of different fields both survive, and searchKey holds both', async () => {
    const { phones, readContact } = await setUpTwoPhones();
    await phones.earlier.edits.updateContact('contact-1', { name: 'Zoë', company: null });
    await phones.later.edits.updateContact('contact-1', {
      name: 'Mila de Vries',
      company: 'Haven',
    });

    await phones[first].drainQueue();
    await phones[second].drainQueue();

    expect(await readContact()).toMatchObject({
      name: 'Zoë',
      company: 'Haven',
      searchKey: createSearchKey({ name: 'Zoë', company: 'Haven', phones: ['+31612345678'] }),
    });
  });

  test('corrections of different summary fields both survive', async () => {
    const { project, phones } = await setUpTwoPhones();
    await phones.earlier.edits.correctSummary('call-1', 'hoursPerWeek', 24);
    await phones.later.edits.correctSummary('call-1', 'travelTimeMin', 30);

    await phones[first].drainQueue();
    await phones[second].drainQueue();

    const call = await project.readDocument('calls', 'call-1');
    expect(call?.summaryCorrections).toEqual({ hoursPerWeek: 24, travelTimeMin: 30 });
  });
});

test('an edit that loses one field keeps its other fields', async () => {
  const { phones, readContact } = await setUpTwoPhones();
  await phones.earlier.edits.updateContact('contact-1', { name: 'Earlier', notes: 'Has a car' });
  await phones.later.edits.updateContact('contact-1', { name: 'Later' });

  await phones.later.drainQueue();
  await phones.earlier.drainQueue();

  expect(await readContact()).toMatchObject({ name: 'Later', notes: 'Has a car' });
});

test('a later edit does not restore a deleted contact', async () => {
  const { phones, readContact } = await setUpTwoPhones();
  await phones.earlier.edits.deleteContact('contact-1');
  await phones.later.edits.updateContact('contact-1', { name: 'Later' });

  await phones.earlier.drainQueue();
  await phones.later.drainQueue();

  expect((await readContact())?.deletedAt).toBeInstanceOf(Date);
});

test('an edit keeps what the server wrote in the meantime', async () => {
  const { project, phones } = await setUpTwoPhones();
  await phones.later.edits.correctSummary('call-1', 'hoursPerWeek', 24);
  await project.writeDocument('calls', 'call-1', { processing: 'done' });

  await phones.later.drainQueue();

  expect(await project.readDocument('calls', 'call-1')).toMatchObject({
    processing: 'done',
    summaryCorrections: { hoursPerWeek: 24 },
  });
});

describe('a wrong phone clock', () => {
  test('in the future does not lock the document against another phone', async () => {
    const { phones, readContact } = await setUpTwoPhones();
    phones.earlier.clockOffsetMs = YEAR_MS;
    await phones.earlier.edits.updateContact('contact-1', { name: 'Earlier' });
    await phones.earlier.drainQueue();

    phones.later.clockOffsetMs = 0;
    await phones.later.edits.updateContact('contact-1', { name: 'Later' });
    await phones.later.drainQueue();

    expect((await readContact())?.name).toBe('Later');
  });

  test("does not lose the same phone's next edit after it is set back", async () => {
    const { project, phone } = await setUpSync({ contacts: [buildContact()] });
    phone.clockOffsetMs = YEAR_MS;
    await phone.edits.updateContact('contact-1', { name: 'First' });
    await phone.drainQueue();

    phone.clockOffsetMs = -YEAR_MS;
    await phone.edits.updateContact('contact-1', { name: 'Second' });
    await phone.drainQueue();

    expect((await project.readDocument('contacts', 'contact-1'))?.name).toBe('Second');
  });
});
