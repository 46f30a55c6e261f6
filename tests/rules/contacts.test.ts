import { createSearchKey } from '@callega/core/contacts';
import {
  MAX_COMPANY_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHONE_NUMBERS_PER_CONTACT,
} from '@callega/core/documents';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';
import { test } from 'vitest';

import { buildContact, TEST_TIME } from '../support/documents';
import { ORGANIZATION_PATH, setUpRulesProject } from './rulesProject';

const CONTACT_PATH = `${ORGANIZATION_PATH}/contacts/contact-1`;
const FACTS = { availability: null, availableFrom: null, hoursPerWeek: 40, travelTimeMin: null };

const { getClient } = setUpRulesProject({ [CONTACT_PATH]: buildContact() });

function editContact(fields: object) {
  return getClient('the owner').editDocument(CONTACT_PATH, fields);
}

function createPhoneNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => `+${31612345600 + index}`);
}

test.each([
  { kind: 'client' },
  { name: 'Zoë Özdemir' },
  { company: 'Haven BV' },
  { email: 'mila@example.com' },
  { language: 'nl' },
  { deletedAt: TEST_TIME },
])('allows the edit %j', async (fields) => {
  await assertSucceeds(editContact(fields));
});

test.each([
  { ownerId: 'user-2' },
  { latestFacts: FACTS },
  { createdAt: new Date(0) },
  { kind: 'supplier' },
  { name: '' },
  { name: null },
  { company: 1 },
  { company: deleteField() },
  { email: false },
  { notes: null },
  { language: 'de' },
  { searchKey: null },
  { deletedAt: 'yesterday' },
  { phones: [] },
  { phones: '+31612345678' },
  { phones: ['0612345678'] },
  { phones: ['+31612345678\n'] },
  { phones: ['+31612345678', 31612345679] },
  { phones: ['+31612345678', null] },
  { phones: ['+31612345678,+31612345679'] },
])('denies the edit %j', async (fields) => {
  await assertFails(editContact(fields));
});

test.each([
  ['name', MAX_NAME_LENGTH],
  ['company', MAX_COMPANY_LENGTH],
  ['email', MAX_EMAIL_LENGTH],
  ['notes', MAX_NOTES_LENGTH],
])('limits %s to %i characters', async (field, maxLength) => {
  await assertSucceeds(editContact({ [field]: '😀'.repeat(maxLength) }));
  await assertFails(editContact({ [field]: '😀'.repeat(maxLength + 1) }));
});

test('limits the number of phone numbers', async () => {
  await assertSucceeds(editContact({ phones: createPhoneNumbers(MAX_PHONE_NUMBERS_PER_CONTACT) }));
  await assertFails(editContact({ phones: createPhoneNumbers(MAX_PHONE_NUMBERS_PER_CONTACT + 1) }));
});

test('allows the searchKey of the text that normalization expands most', async () => {
  const searchKey = createSearchKey({
    name: '\uFDFA'.repeat(MAX_NAME_LENGTH),
    company: '\uFDFA'.repeat(MAX_COMPANY_LENGTH),
    phones: ['+31612345678', ...createPhoneNumbers(MAX_PHONE_NUMBERS_PER_CONTACT - 1)],
  });

  await assertSucceeds(editContact({ searchKey }));
});

test.each([{ latestFacts: FACTS }, { phones: [] }])('denies a creation with %j', async (fields) => {
  const path = `${ORGANIZATION_PATH}/contacts/new-id`;

  await assertFails(
    getClient('the owner').setDocument(path, buildContact({ id: 'new-id' }), fields),
  );
});
