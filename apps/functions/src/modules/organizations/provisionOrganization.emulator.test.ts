import type { ProvisioningRequest } from '@callega/core/api';
import { expect, test, vi } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import {
  buildActionItem,
  buildAiTask,
  buildCall,
  buildContact,
  buildUser,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import {
  ADMIN,
  buildProvisioningRequest,
  RECRUITER,
} from '../../../../../tests/support/provisioning';
import { getOrganizations } from '../../platform/firestore';
import { provisionOrganization } from './provisionOrganization';
import { saveOrganization } from './saveOrganization';

const SECOND_ORGANIZATION = {
  orgId: 'org-2',
  name: 'Zuid Werk',
  businessNumber: '+31101234567',
  members: [{ email: 'eva@example.com', displayName: 'Eva Smit', isAdmin: true }],
};

async function createBackend(organizationOverrides = {}) {
  const backend = await createTestBackend({}, organizationOverrides);
  const { firestore, auth } = backend.dependencies;
  return {
    ...backend,
    auth,
    sendRequest: (overrides: Partial<ProvisioningRequest> = {}) =>
      provisionOrganization(
        backend.dependencies,
        buildProvisioningRequest(overrides),
        TEST_TIME.getTime(),
      ),
    readOrganization: async (orgId: string) =>
      (await getOrganizations(firestore).doc(orgId).get()).data(),
  };
}

test('creates an organization that calls Monday to Friday, 09:00 to 17:00', async () => {
  const backend = await createBackend();

  const { userIds } = await backend.sendRequest(SECOND_ORGANIZATION);

  expect(await backend.readOrganization('org-2')).toEqual({
    id: 'org-2',
    name: 'Zuid Werk',
    businessNumber: '+31101234567',
    timeZone: 'Europe/Amsterdam',
    language: 'en',
    subscriptionActive: true,
    callingWindow: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
    memberNames: { [userIds['eva@example.com']]: 'Eva Smit' },
    serverUpdatedAt: expect.any(Date),
  });
});

test('creates one Auth user with claims when a request is repeated', async () => {
  const backend = await createBackend();

  const { userIds } = await backend.sendRequest(SECOND_ORGANIZATION);
  await backend.sendRequest(SECOND_ORGANIZATION);

  expect((await backend.auth.listUsers()).users).toMatchObject([
    { uid: userIds['eva@example.com'], customClaims: { orgId: 'org-2', isAdmin: true } },
  ]);
});

test("keeps the admin's calling window", async () => {
  const callingWindow = [{ weekday: 6, start: '10:00', end: '12:00' }];
  const backend = await createBackend({ callingWindow });

  await backend.sendRequest({ name: 'Renamed' });

  expect(await backend.readOrganization('org-1')).toMatchObject({ name: 'Renamed', callingWindow });
});

test("keeps a member's push tokens", async () => {
  const backend = await createBackend();
  const tokens = { deviceCallToken: 'voip', notificationToken: 'alert', platform: 'ios' } as const;
  await backend.writeDocuments('users', buildUser(tokens));

  await backend.sendRequest();

  expect(await backend.readDocument('users', 'user-1')).toMatchObject(tokens);
});

test('applies a change of role to the User document and the claims', async () => {
  const backend = await createBackend();
  await backend.sendRequest();

  await backend.sendRequest({
    members: [
      { ...ADMIN, isAdmin: false },
      { ...RECRUITER, isAdmin: true },
    ],
  });

  expect(await backend.readDocument('users', 'user-1')).toMatchObject({ isAdmin: false });
  expect((await backend.auth.getUser('user-1')).customClaims).toMatchObject({ isAdmin: false });
});

test.each([
  { conflict: 'businessNumber +31201234567', overrides: { businessNumber: '+31201234567' } },
  {
    conflict: 'email thomas@example.com',
    overrides: { members: [...SECOND_ORGANIZATION.members, RECRUITER] },
  },
])(
  'refuses $conflict of another organization and writes nothing',
  async ({ conflict, overrides }) => {
    const backend = await createBackend();

    await expect(backend.sendRequest({ ...SECOND_ORGANIZATION, ...overrides })).rejects.toThrow(
      `${conflict} belongs to another organization`,
    );
    expect(await backend.readOrganization('org-2')).toBeUndefined();
    expect((await backend.auth.listUsers()).users).toEqual([]);
  },
);

test('gives an address to only one of two concurrent requests', async () => {
  const { sendRequest } = await createBackend();

  const results = await Promise.allSettled([
    sendRequest(SECOND_ORGANIZATION),
    sendRequest({ ...SECOND_ORGANIZATION, orgId: 'org-3', businessNumber: '+31301234567' }),
  ]);

  expect(results.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
});

test("deletes a removed member's User document, name and Auth user", async () => {
  const backend = await createBackend();
  await backend.sendRequest();

  await backend.sendRequest({ members: [ADMIN] });

  expect(await backend.readDocument('users', 'user-2')).toBeUndefined();
  expect((await backend.readOrganization('org-1'))?.memberNames).toEqual({
    'user-1': 'Sanne Verhoeven',
  });
  expect((await backend.auth.listUsers()).users).toMatchObject([{ uid: 'user-1' }]);
});

test.each([
  { collectionName: 'contacts', ownerField: 'ownerId', buildDocument: buildContact },
  { collectionName: 'calls', ownerField: 'userId', buildDocument: buildCall },
  { collectionName: 'actionItems', ownerField: 'ownerId', buildDocument: buildActionItem },
  { collectionName: 'aiTasks', ownerField: 'createdBy', buildDocument: buildAiTask },
] as const)("transfers a removed member's $collectionName to an admin", async (testCase) => {
  const { collectionName, ownerField, buildDocument } = testCase;
  const backend = await createBackend();
  const document = buildDocument({ [ownerField]: 'user-2' });
  await backend.writeDocuments(collectionName, document);

  await backend.sendRequest({ members: [{ ...RECRUITER, email: 'new@example.com' }, ADMIN] });

  const transferredDocument = await backend.readDocument(collectionName, document.id);
  expect(transferredDocument).toMatchObject({
    [ownerField]: 'user-1',
    updatedAt: document.updatedAt,
  });
  expect(transferredDocument?.serverUpdatedAt).not.toEqual(TEST_TIME);
});

test('transfers more documents than one batch holds', async () => {
  const backend = await createBackend();
  const items = Array.from({ length: 501 }, (_, index) =>
    buildActionItem({ id: `item-${index}`, ownerId: 'user-2' }),
  );
  await backend.writeDocuments('actionItems', ...items);

  await backend.sendRequest({ members: [ADMIN] });

  const transferredItems = await backend.readCollection('actionItems');
  expect(transferredItems.filter((item) => item.ownerId === 'user-1')).toHaveLength(501);
});

test('completes an interrupted removal when the request is repeated', async () => {
  const backend = await createBackend();
  await backend.writeDocuments('contacts', buildContact({ ownerId: 'user-2' }));
  vi.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  await expect(backend.sendRequest({ members: [ADMIN] })).rejects.toThrow('unavailable');

  await backend.sendRequest({ members: [ADMIN] });

  expect(await backend.readDocument('contacts', 'contact-1')).toMatchObject({ ownerId: 'user-1' });
});

test('transfers to a current admin when another request replaces the admin meanwhile', async () => {
  const backend = await createBackend();
  await backend.writeDocuments('contacts', buildContact({ ownerId: 'user-2' }));
  const newAdmin = { ...ADMIN, email: 'new@example.com' };
  vi.spyOn(backend.auth, 'deleteUser').mockImplementationOnce(async () => {
    const request = buildProvisioningRequest({ members: [newAdmin] });
    await saveOrganization(backend.dependencies.firestore, request, TEST_TIME.getTime());
  });

  await backend.sendRequest({ members: [ADMIN] });

  const [{ id: ownerId }] = await backend.readCollection('users');
  expect(await backend.readDocument('contacts', 'contact-1')).toMatchObject({ ownerId });
});

test('lets a removed member join another organization under a new user id', async () => {
  const { sendRequest } = await createBackend();
  await sendRequest({ members: [ADMIN] });

  const { userIds } = await sendRequest({
    ...SECOND_ORGANIZATION,
    members: [{ ...RECRUITER, isAdmin: true }],
  });

  expect(userIds).toEqual({ [RECRUITER.email]: expect.stringMatching(/^[0-9a-f-]{36}$/) });
});

test('pauses Ready tasks during a subscription lapse', async () => {
  const backend = await createBackend();
  await backend.writeDocuments('contacts', buildContact());
  await backend.writeDocuments('aiTasks', buildAiTask());

  await backend.sendRequest({ subscriptionActive: false });
  const pausedTask = await backend.readDocument('aiTasks', 'task-1');
  await backend.sendRequest({ subscriptionActive: true });
  const resumedTask = await backend.readDocument('aiTasks', 'task-1');

  expect(pausedTask).toMatchObject({ status: 'ready', nextAttemptAt: null });
  expect(resumedTask).toMatchObject({ status: 'ready', nextAttemptAt: TEST_TIME });
});

test('reschedules Ready tasks in a new time zone', async () => {
  const backend = await createBackend();
  await backend.writeDocuments('contacts', buildContact());
  await backend.writeDocuments('aiTasks', buildAiTask());

  await backend.sendRequest({ timeZone: 'America/New_York' });

  const task = await backend.readDocument('aiTasks', 'task-1');
  expect(task?.nextAttemptAt).toEqual(new Date('2027-01-12T09:00:00-05:00'));
});
