import { createHmac } from 'node:crypto';

import { DEV_SETTINGS } from '@callega/dev/shared/settings';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';

import { createTestBackend } from '../../../../../tests/support/backend';
import {
  ADMIN,
  buildProvisioningRequest,
  RECRUITER,
} from '../../../../../tests/support/provisioning';
import { loadMember } from '../../platform/membership';
import { handleProvisioningRequest } from './handleProvisioningRequest';
import { signProvisioningRequest } from './provisioningSignature';

function createSignedRequest(
  overrides = {},
  { secret = DEV_SETTINGS.provisioningSecret, offsetMin = 0 } = {},
) {
  const body = buildProvisioningRequest(overrides);
  const rawBody = JSON.stringify(body);
  const headers = signProvisioningRequest(secret, rawBody, addMinutes(new Date(), offsetMin));
  return { method: 'POST', headers, body, rawBody: Buffer.from(rawBody) };
}

function replaceHeader(
  request: ReturnType<typeof createSignedRequest>,
  name: string,
  value: string,
) {
  return { ...request, headers: { ...request.headers, [name]: value } };
}

test('signs the timestamp, a full stop and the raw body with HMAC-SHA256', () => {
  expect(signProvisioningRequest('secret', '{}', new Date(1_800_000_000_000))).toEqual({
    'x-callega-timestamp': '1800000000000',
    'x-callega-signature': createHmac('sha256', 'secret').update('1800000000000.{}').digest('hex'),
  });
});

test('accepts a number and an address as they were typed', async () => {
  const { dependencies } = await createTestBackend();
  const request = createSignedRequest({
    businessNumber: '+31 (0)10 123 4567',
    members: [{ email: ' Sanne@Example.com ', displayName: 'Sanne Özdemir', isAdmin: true }],
  });

  expect(await handleProvisioningRequest(dependencies, request)).toEqual({
    status: 200,
    body: { orgId: 'org-1', userIds: { 'sanne@example.com': 'user-1' } },
  });
  const { organization } = await loadMember(dependencies.firestore, 'org-1', 'user-1');
  expect(organization.businessNumber).toBe('+31101234567');
});

test.each([
  ['no signature', () => ({ ...createSignedRequest(), headers: {} })],
  ['no body', () => ({ ...createSignedRequest(), rawBody: undefined })],
  [
    'a truncated signature',
    () => replaceHeader(createSignedRequest(), 'x-callega-signature', 'ab'),
  ],
  ['another secret', () => createSignedRequest({}, { secret: 'another-secret' })],
  [
    'a changed body',
    () => ({ ...createSignedRequest({ name: 'Changed' }), headers: createSignedRequest().headers }),
  ],
  ['a timestamp 6 minutes old', () => createSignedRequest({}, { offsetMin: -6 })],
  ['a timestamp 6 minutes ahead', () => createSignedRequest({}, { offsetMin: 6 })],
])('answers 401 to a request with %s', async (_description, createRequest) => {
  const { dependencies } = await createTestBackend();

  expect((await handleProvisioningRequest(dependencies, createRequest())).status).toBe(401);
});

test.each([
  [{ members: [RECRUITER] }, 'at least one admin'],
  [{ members: [ADMIN, { ...RECRUITER, email: 'SANNE@example.com' }] }, 'each email at most once'],
  [{ businessNumber: '0201234567' }, 'with a country code'],
  [{ businessNumber: '+80012345678' }, 'with a country code'],
  [{ timeZone: 'Amsterdam' }, 'IANA time zone'],
  [{ orgId: 'org-1/users/user-1' }, 'orgId'],
])('answers 400 to %j and names the cause', async (overrides, cause) => {
  const { dependencies } = await createTestBackend();

  expect(await handleProvisioningRequest(dependencies, createSignedRequest(overrides))).toEqual({
    status: 400,
    body: { error: expect.stringContaining(cause) },
  });
});

test('answers 409 to a conflict with another organization', async () => {
  const { dependencies } = await createTestBackend();
  const request = createSignedRequest({ orgId: 'org-2' });

  expect((await handleProvisioningRequest(dependencies, request)).status).toBe(409);
});

test('answers 405 to a method other than POST', async () => {
  const { dependencies } = await createTestBackend();
  const request = { ...createSignedRequest(), method: 'GET' };

  expect((await handleProvisioningRequest(dependencies, request)).status).toBe(405);
});

test('answers 409 to a replayed request and keeps the newer state', async () => {
  const { dependencies } = await createTestBackend();
  const olderRequest = createSignedRequest({ subscriptionActive: true });
  await handleProvisioningRequest(dependencies, olderRequest);
  await handleProvisioningRequest(dependencies, createSignedRequest({ subscriptionActive: false }));

  const { status } = await handleProvisioningRequest(dependencies, olderRequest);

  const { organization } = await loadMember(dependencies.firestore, 'org-1', 'user-1');
  expect(organization.subscriptionActive).toBe(false);
  expect(status).toBe(409);
});

test('accepts a repeat of the latest request', async () => {
  const { dependencies } = await createTestBackend();
  const request = createSignedRequest();
  await handleProvisioningRequest(dependencies, request);

  expect((await handleProvisioningRequest(dependencies, request)).status).toBe(200);
});
