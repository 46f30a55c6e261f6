import { randomUUID } from 'node:crypto';

import type { CallableName, CallableRequest, CallableResponses } from '@callega/core/api';
import type { CollectionName, DocumentsByCollection, Organization } from '@callega/core/documents';
import { postToFunction } from '@callega/dev/server/postToFunction';
import { getCollection, getOrganizations } from '@callega/functions/src/platform/firestore';
import type { Firestore } from 'firebase-admin/firestore';

import { buildContact, buildOrganization, buildUser } from '../../support/documents';
import { BACKEND_BASE_PORT } from './addresses';
import { waitUntil } from './waitUntil';

const ALL_DAY_WINDOW = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  start: '00:00',
  end: '23:59',
}));

let organizationCount = 0;

/** Functions uses the system clock, so the zone keeps the tests away from local midnight. */
function getDaytimeZone() {
  const utcHour = new Date().getUTCHours();
  return utcHour >= 6 && utcHour < 18 ? 'Europe/London' : 'Pacific/Auckland';
}

/** Returns an unsigned ID token, which only the emulator accepts. */
function createIdToken(orgId: string, userId: string) {
  const parts = [{ alg: 'none' }, { sub: userId, orgId }];
  return `${parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
}

export type Member = Awaited<ReturnType<typeof createMember>>;

async function createMember(firestore: Firestore, orgId: string, isAdmin: boolean) {
  const userId = `Member-${randomUUID()}`;
  const user = buildUser({ id: userId, orgId, isAdmin, deviceCallToken: userId, platform: 'ios' });
  await getCollection(firestore, orgId, 'users').doc(userId).set(user);

  async function callFunction<Name extends CallableName>(name: Name, data: CallableRequest<Name>) {
    const response = await postToFunction(BACKEND_BASE_PORT, name, {
      headers: {
        Authorization: `Bearer ${createIdToken(orgId, userId)}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ data }),
    });
    return ((await response.json()) as { result: CallableResponses[Name] }).result;
  }

  /** Returns the request with which the phone dials the approved call. */
  async function startCall(phoneNumber: string) {
    const callId = randomUUID();
    await callFunction('startCall', {
      callId,
      phoneNumber,
      contactId: null,
      overrideDailyLimit: true,
    });
    return { orgId, callId, phoneNumber, displayName: phoneNumber };
  }

  return { orgId, userId, callFunction, startCall };
}

/** Creates an organization with its own business number. Unknown callers ring `admin` first. */
export async function createOrganization(firestore: Firestore) {
  organizationCount += 1;
  const orgId = `org-${organizationCount}`;
  const businessNumber = `+3120${7_000_000 + organizationCount}`;
  const reference = getOrganizations(firestore).doc(orgId);
  await reference.set(
    buildOrganization({
      id: orgId,
      name: 'North Talent',
      businessNumber,
      language: 'en',
      timeZone: getDaytimeZone(),
      callingWindow: ALL_DAY_WINDOW,
    }),
  );
  const admin = await createMember(firestore, orgId, true);

  return {
    businessNumber,
    admin,
    addMember: () => createMember(firestore, orgId, false),
    update: (fields: Partial<Organization>) => reference.update(fields),

    async addCandidate(phoneNumber: string) {
      const contact = buildContact({
        orgId,
        ownerId: admin.userId,
        name: 'Emma',
        phones: [phoneNumber],
      });
      await getCollection(firestore, orgId, 'contacts').doc(contact.id).set(contact);
      return contact;
    },

    /** Resolves with the first document of the collection that has the `expected` values. */
    waitForDocument<Name extends CollectionName>(
      collectionName: Name,
      expected: Partial<DocumentsByCollection[Name]> = {},
    ) {
      let query = getCollection(firestore, orgId, collectionName).limit(1);
      for (const [field, value] of Object.entries(expected)) {
        query = query.where(field, '==', value);
      }
      return waitUntil(`${collectionName} has ${JSON.stringify(expected)}`, async () =>
        (await query.get()).docs[0]?.data(),
      );
    },
  };
}
