import { getOrganizationPath } from '@callega/core/documents';
import { doc, type Firestore, getDocFromServer } from 'firebase/firestore';

import type { SubscriptionService } from '../services/SubscriptionService';
import { limitDuration } from './limitDuration';

const READ_TIMEOUT_MS = 15_000;

export function createSubscriptionService(firestore: Firestore): SubscriptionService {
  return {
    async getStatus(orgId) {
      const read = getDocFromServer(doc(firestore, getOrganizationPath(orgId)));
      const organization = await limitDuration(read, READ_TIMEOUT_MS, 'Subscription check');
      return { active: organization.get('subscriptionActive') === true };
    },
  };
}
