import type { ProvisioningRequest } from '@callega/core/api';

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
