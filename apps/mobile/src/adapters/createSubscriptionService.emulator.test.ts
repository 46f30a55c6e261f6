import { disableNetwork, doc, type Firestore, setDoc } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';

import { buildOrganization, buildUser } from '../../../../tests/support/documents';
import { createRulesEnvironment } from '../../../../tests/support/rulesEnvironment';
import { createSubscriptionService } from './createSubscriptionService';

async function connectMember(subscriptionActive: boolean) {
  const environment = await createRulesEnvironment();
  onTestFinished(() => environment.cleanup());
  await environment.withSecurityRulesDisabled(async (context) => {
    const organization = doc(context.firestore(), 'organizations/org-1');
    await setDoc(organization, buildOrganization({ subscriptionActive }));
    await setDoc(doc(organization, 'users/user-1'), buildUser());
  });
  const member = environment.authenticatedContext('user-1', { orgId: 'org-1', isAdmin: false });
  return member.firestore() as unknown as Firestore;
}

test.each([true, false])('reads subscriptionActive: %s', async (active) => {
  const service = createSubscriptionService(await connectMember(active));

  expect(await service.getStatus('org-1')).toEqual({ active });
});

test('rejects while offline instead of reporting a lapse', async () => {
  const firestore = await connectMember(true);
  await disableNetwork(firestore);

  const status = createSubscriptionService(firestore).getStatus('org-1');

  await expect(status).rejects.toMatchObject({ code: 'unavailable' });
});
