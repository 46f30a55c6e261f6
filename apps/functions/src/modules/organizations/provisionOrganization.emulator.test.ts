import { expect, test } from 'vitest';

import {
  buildAiTask,
  buildContact,
  buildUser,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import {
  ADMIN,
  createProvisioningBackend,
  RECRUITER,
} from '../../../../../tests/support/provisioning';
import { updateCallingWindow } from './updateCallingWindow';

const SECOND_ORGANIZATION = {
  orgId: 'org-2',
  name: 'Zuid Werk',
  businessNumber: '+31101234567',
  members: [{ email: 'eva@example.com', displayName: 'Eva Smit', isAdmin: true }],
};

test('creates an organization that calls Monday to Friday, 09:00 to 17:00', async () => {
  const backend = await createProvisioningBackend();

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
  const backend = await createProvisioningBackend();

  const { userIds } = await backend.sendRequest(SECOND_ORGANIZATION);
  await backend.sendRequest(SECOND_ORGANIZATION);

  expect((await backend.auth.listUsers()).users).toMatchObject([
    { uid: userIds['eva@example.com'], customClaims: { orgId: 'org-2', isAdmin: true } },
  ]);
});

test("keeps the admin's calling window", async () => {
  const callingWindow = [{ weekday: 6, start: '10:00', end: '12:00' }];
  const backend = await createProvisioningBackend({ callingWindow });

  await backend.sendRequest({ name: 'Renamed' });

  expect(await backend.readOrganization('org-1')).toMatchObject({ name: 'Renamed', callingWindow });
});

test.each([
  ["keeps the admin's time zone when timeZone is repeated", 'Europe/Amsterdam', 'Europe/London'],
  ["replaces the admin's time zone when timeZone changes", 'Europe/Lisbon', 'Europe/Lisbon'],
])('%s', async (_name, timeZone, expectedTimeZone) => {
  const backend = await createProvisioningBackend();
  await backend.sendRequest();
  const edit = { callingWindow: [], timeZone: 'Europe/London' };
  await updateCallingWindow(backend.dependencies, backend.member, edit);

  await backend.sendRequest({ timeZone, subscriptionActive: false });

  expect(await backend.readOrganization('org-1')).toMatchObject({ timeZone: expectedTimeZone });
});

test("keeps a member's push tokens", async () => {
  const backend = await createProvisioningBackend();
  const tokens = { deviceCallToken: 'voip', notificationToken: 'alert', platform: 'ios' } as const;
  await backend.writeDocuments('users', buildUser(tokens));

  await backend.sendRequest();

  expect(await backend.readDocument('users', 'user-1')).toMatchObject(tokens);
});

test('applies a change of role to the User document and the claims', async () => {
  const backend = await createProvisioningBackend();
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
    const backend = await createProvisioningBackend();

    await expect(backend.sendRequest({ ...SECOND_ORGANIZATION, ...overrides })).rejects.toThrow(
      `${conflict} belongs to another organization`,
    );
    expect(await backend.readOrganization('org-2')).toBeUndefined();
    expect((await backend.auth.listUsers()).users).toEqual([]);
  },
);

test('gives an address to only one of two concurrent requests', async () => {
  const { sendRequest } = await createProvisioningBackend();

  const results = await Promise.allSettled([
    sendRequest(SECOND_ORGANIZATION),
    sendRequest({ ...SECOND_ORGANIZATION, orgId: 'org-3', businessNumber: '+31301234567' }),
  ]);

  expect(results.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
});

test('lets a removed member join another organization under a new user id', async () => {
  const { sendRequest } = await createProvisioningBackend();
  await sendRequest({ members: [ADMIN] });

  const { userIds } = await sendRequest({
    ...SECOND_ORGANIZATION,
    members: [{ ...RECRUITER, isAdmin: true }],
  });

  expect(userIds).toEqual({ [RECRUITER.email]: expect.stringMatching(/^[0-9a-f-]{36}$/) });
});

test('pauses Ready tasks during a subscription lapse', async () => {
  const backend = await createProvisioningBackend();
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
  const backend = await createProvisioningBackend();
  await backend.writeDocuments('contacts', buildContact());
  await backend.writeDocuments('aiTasks', buildAiTask());

  await backend.sendRequest({ timeZone: 'America/New_York' });

  const task = await backend.readDocument('aiTasks', 'task-1');
  expect(task?.nextAttemptAt).toEqual(new Date('2027-01-12T09:00:00-05:00'));
});
