import type { CallableRequest } from '@callega/core/api';

import { getCollection, SERVER_UPDATED_AT } from '../../platform/firestore';
import { assertAdmin, assertSubscriptionActive, type Member } from '../../platform/membership';
import type { Dependencies } from '../../services/Dependencies';

/** Allows AI calls to `phoneNumber` again. Succeeds when the number has no opt-out. */
export async function clearOptOut(
  { firestore, clock }: Dependencies,
  { user, organization }: Member,
  { phoneNumber }: CallableRequest<'clearOptOut'>,
): Promise<void> {
  assertAdmin(user);
  assertSubscriptionActive(organization);
  const optOutReference = getCollection(firestore, organization.id, 'optOuts').doc(phoneNumber);

  await firestore.runTransaction(async (transaction) => {
    const optOut = (await transaction.get(optOutReference)).data();
    if (optOut?.deletedAt !== null) return;
    transaction.update(optOutReference, { deletedAt: clock.now(), ...SERVER_UPDATED_AT });
  });
}
