import { expect, test, vi } from 'vitest';

import {
  buildActionItem,
  buildAiTask,
  buildCall,
  buildContact,
  TEST_TIME,
} from '../../../../../tests/support/documents';
import {
  ADMIN,
  buildProvisioningRequest,
  createProvisioningBackend,
  RECRUITER,
} from '../../../../../tests/support/provisioning';
import { saveOrganization } from './saveOrganization';

test("deletes a removed member's User document, name and Auth user", async () => {
  const backend = await createProvisioningBackend();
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
  const backend = await createProvisioningBackend();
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
  const backend = await createProvisioningBackend();
  const items = Array.from({ length: 501 }, (_, index) =>
    buildActionItem({ id: `item-${index}`, ownerId: 'user-2' }),
  );
  await backend.writeDocuments('actionItems', ...items);

  await backend.sendRequest({ members: [ADMIN] });

  const transferredItems = await backend.readCollection('actionItems');
  expect(transferredItems.filter((item) => item.ownerId === 'user-1')).toHaveLength(501);
});

test('completes an interrupted removal when the request is repeated', async () => {
  const backend = await createProvisioningBackend();
  await backend.writeDocuments('contacts', buildContact({ ownerId: 'user-2' }));
  vi.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  await expect(backend.sendRequest({ members: [ADMIN] })).rejects.toThrow('unavailable');

  await backend.sendRequest({ members: [ADMIN] });

  expect(await backend.readDocument('contacts', 'contact-1')).toMatchObject({ ownerId: 'user-1' });
});

test('transfers to a current admin when another request replaces the admin meanwhile', async () => {
  const backend = await createProvisioningBackend();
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
