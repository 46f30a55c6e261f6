import { expect, test } from 'vitest';

import { getRemotePartyName } from './getRemotePartyName';

const CONTACT = { name: 'Mila de Vries', deletedAt: null };
const DELETED_CONTACT = { ...CONTACT, deletedAt: new Date('2027-01-12T09:00:00Z') };

test.each([
  ['Mila de Vries', CONTACT, '+31612345678'],
  ['Deleted contact', DELETED_CONTACT, '+31612345678'],
  ['06 12 34 56 78', undefined, '+31612345678'],
  ['Private number', undefined, null],
])('returns %j for contact %j and remoteNumber %j', (expectedName, contact, remoteNumber) => {
  expect(getRemotePartyName(contact, remoteNumber, 'NL')).toBe(expectedName);
});
