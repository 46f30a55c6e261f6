import { randomUUID } from 'node:crypto';

import { getFunctionUrl } from '@callega/dev/shared/ports';
import { createSipCredentials } from '@callega/functions/src/modules/calls/createSipCredentials';
import { createGatewayClient } from '@callega/gateway/src/gatewayClient';
import { expect } from 'vitest';

import { BACKEND_BASE_PORT, GATEWAY_ADDRESS, GATEWAY_PORTS } from './support/addresses';
import type { Scenario } from './support/createScenario';
import { test } from './support/fixtures';
import { sendInvite } from './support/sendInvite';
import type { TelephonyStack } from './support/startTelephonyStack';

const RINGING = 180;
const BAD_REQUEST = 400;
const FORBIDDEN = 403;
const AUTHENTICATION_REQUIRED = 407;
const UNKNOWN_DIALOG = 481;
const SERVICE_UNAVAILABLE = 503;

async function prepareInvite({ admin, startRemoteParty }: Scenario) {
  const { phoneNumber } = await startRemoteParty({ answerMode: 'manual' });
  const credentials = await admin.callFunction('getSipCredentials', {});
  return { credentials, ...(await admin.startCall(phoneNumber)) };
}

function getSipSettings({ env }: TelephonyStack) {
  return {
    websocketUrl: env.SIP_WEBSOCKET_URL,
    domain: env.SIP_DOMAIN,
    credentialSecret: env.SIP_CREDENTIAL_SECRET,
    turnUrls: [],
    turnSecret: env.TURN_SECRET,
  };
}

test('an approved call is dialed once', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);

  expect(await sendInvite(stack, invite)).toBe(RINGING);
  expect(await sendInvite(stack, invite)).toBe(FORBIDDEN);
});

test('credentials are accepted for one hour', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);
  const [expired, valid] = [61, 55].map((ageMin) =>
    createSipCredentials(
      getSipSettings(stack),
      scenario.admin,
      new Date(Date.now() - ageMin * 60_000),
    ),
  );

  expect(await sendInvite(stack, { ...invite, credentials: expired })).toBe(
    AUTHENTICATION_REQUIRED,
  );
  expect(await sendInvite(stack, { ...invite, credentials: valid })).toBe(RINGING);
});

test('refuses a wrong password', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);
  const credentials = { ...invite.credentials, password: 'wrong' };

  expect(await sendInvite(stack, { ...invite, credentials })).toBe(AUTHENTICATION_REQUIRED);
});

test("refuses a colleague's credentials under the caller's SIP address", async ({
  scenario,
  stack,
}) => {
  const invite = await prepareInvite(scenario);
  const colleague = await scenario.addMember();
  const { username, password } = await colleague.callFunction('getSipCredentials', {});
  const credentials = { ...invite.credentials, username, password };

  expect(await sendInvite(stack, { ...invite, credentials })).toBe(FORBIDDEN);
});

test('refuses a number other than the approved one', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);
  const { phoneNumber } = await scenario.startRemoteParty();

  expect(await sendInvite(stack, { ...invite, phoneNumber })).toBe(FORBIDDEN);
});

test('refuses another number in the To header', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);
  const headers = { To: `<sip:+31687654321@${GATEWAY_ADDRESS}>` };

  expect(await sendInvite(stack, { ...invite, headers })).toBe(FORBIDDEN);
});

test('refuses an INVITE that poses as part of a call', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);
  const headers = { To: `<sip:${invite.phoneNumber}@${GATEWAY_ADDRESS}>;tag=2` };

  expect(await sendInvite(stack, { ...invite, headers })).toBe(UNKNOWN_DIALOG);
});

test.for([
  ['a space', 'first second'],
  ["too many characters for a recording's file name", '@'.repeat(80)],
])('refuses a Call-ID with %s', async ([, sipCallId], { scenario, stack }) => {
  const invite = await prepareInvite(scenario);
  const headers = { 'Call-ID': sipCallId };

  expect(await sendInvite(stack, { ...invite, headers })).toBe(BAD_REQUEST);
});

test('dials a call whose display name has quotes, variables and accents', async ({
  scenario,
  stack,
}) => {
  const invite = await prepareInvite(scenario);
  const headers = { From: `"Zoë \\"$ci\\" <50%>;" <${invite.credentials.sipUri}>;tag=1` };

  expect(await sendInvite(stack, { ...invite, headers })).toBe(RINGING);
});

test('refuses a call after the subscription has lapsed', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);

  await scenario.update({ subscriptionActive: false });

  expect(await sendInvite(stack, invite)).toBe(FORBIDDEN);
});

test('refuses a call when Functions is unreachable', async ({
  scenario,
  stack,
  onTestFinished,
}) => {
  const invite = await prepareInvite(scenario);

  onTestFinished(stack.functionsProxy.startOutage().end);

  expect(await sendInvite(stack, invite)).toBe(SERVICE_UNAVAILABLE);
});

test('discards a caller ID that the phone supplies', async ({ scenario, stack }) => {
  const invite = await prepareInvite(scenario);
  const personalNumber = '+31687654321';
  const headers = {
    From: `"${personalNumber}" <${invite.credentials.sipUri}>;tag=1`,
    'P-Asserted-Identity': `<tel:${personalNumber}>`,
    'Remote-Party-ID': `<tel:${personalNumber}>`,
  };

  expect(await sendInvite(stack, { ...invite, headers })).toBe(RINGING);
  expect(stack.carrier.listMessages(invite.phoneNumber).join('')).not.toContain(personalNumber);
});

test('ignores an incoming call that bypasses the trunk', async ({ scenario }) => {
  const directCaller = await scenario.startRemoteParty();
  directCaller.dial(scenario.businessNumber, `${GATEWAY_ADDRESS}:${GATEWAY_PORTS.SIP_PORT}`);
  await expect.poll(directCaller.readLog).toContain(`INVITE sip:${scenario.businessNumber}`);

  const trunkCaller = await scenario.placeIncomingCall();
  await trunkCaller.waitForEvent('CALL_RINGING');

  expect(directCaller.readLog()).not.toMatch(/^SIP\/2.0 \d+/m);
});

test('refuses a callback without the gateway secret', async ({ scenario }) => {
  const url = getFunctionUrl(BACKEND_BASE_PORT, 'handleGatewayEvent');
  const client = createGatewayClient({ url, secret: 'wrong' });

  const response = client.sendEvent({
    type: 'incomingCall',
    sipCallId: randomUUID(),
    businessNumber: scenario.businessNumber,
    remoteNumber: 'anonymous',
  });

  await expect(response).rejects.toMatchObject({ status: 401 });
});
