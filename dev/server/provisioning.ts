import { randomInt, randomUUID } from 'node:crypto';

import type { ProvisioningRequest, ProvisioningResponse } from '@callega/core/api';
import { signProvisioningRequest } from '@callega/functions/src/modules/organizations/provisioningSignature';

import type { DevOrganization, OrganizationFields } from '../shared/devApi';
import { DEV_SETTINGS, DEV_TIME_ZONE } from '../shared/settings';
import { postToFunction } from './postToFunction';

/** Returns an organization whose id, number and addresses are random. */
export function createOrganizationFields(): OrganizationFields {
  const orgId = randomUUID();
  const domain = `agency-${orgId.slice(0, 8)}.example`;
  return {
    orgId,
    name: 'Test Agency',
    businessNumber: `+3130${randomInt(2_000_000, 8_000_000)}`,
    timeZone: DEV_TIME_ZONE,
    language: 'en',
    subscriptionActive: true,
    admin: { email: `sanne@${domain}`, displayName: 'Sanne Verhoeven' },
    recruiters: [{ email: `thomas@${domain}`, displayName: 'Thomas de Wit' }],
  };
}

/** Sends the signed request that the company website sends in production. */
export async function sendProvisioningRequest(
  basePort: number,
  fields: OrganizationFields,
): Promise<DevOrganization> {
  const { admin, recruiters, ...organization } = fields;
  const members = [
    { ...admin, isAdmin: true },
    ...recruiters.map((recruiter) => ({ ...recruiter, isAdmin: false })),
  ];
  const body = JSON.stringify({ ...organization, members } satisfies ProvisioningRequest);
  const signatureHeaders = signProvisioningRequest(DEV_SETTINGS.provisioningSecret, body);
  const response = await postToFunction(basePort, 'provisionOrganization', {
    headers: { 'Content-Type': 'application/json', ...signatureHeaders },
    body,
  });
  const { userIds } = (await response.json()) as ProvisioningResponse;
  return { ...fields, userIds };
}
