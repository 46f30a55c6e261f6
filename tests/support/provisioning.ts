import type { ProvisioningRequest } from '@callega/core/api';
import { provisionOrganization } from '@callega/functions/src/modules/organizations/provisionOrganization';
import { getOrganizations } from '@callega/functions/src/platform/firestore';

import { createTestBackend } from './backend';
import { TEST_TIME } from './documents';

export const ADMIN = { email: 'sanne@example.com', displayName: 'Sanne Verhoeven', isAdmin: true };
export const RECRUITER = {
  email: 'thomas@example.com',
  displayName: 'Thomas de Wit',
  isAdmin: false,
};

/** Returns the request that describes the organization of `createTestBackend`. */
export function buildProvisioningRequest(
  overrides: Partial<ProvisioningRequest> = {},
): ProvisioningRequest {
  return {
    orgId: 'org-1',
    name: 'Noord Talent',
    businessNumber: '+31201234567',
    timeZone: 'Europe/Amsterdam',
    language: 'en',
    subscriptionActive: true,
    members: [RECRUITER, ADMIN],
    ...overrides,
  };
}

export async function createProvisioningBackend(organizationOverrides = {}) {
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
