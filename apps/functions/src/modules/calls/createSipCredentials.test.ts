import { expect, test } from 'vitest';

import { createSipCredentials } from './createSipCredentials';

const SIP_SETTINGS = {
  websocketUrl: 'wss://sip.example.com',
  domain: 'sip.example.com',
  credentialSecret: 'sip-secret',
  turnUrls: ['turn:turn.example.com?transport=udp', 'turns:turn.example.com'],
  turnSecret: 'turn-secret',
};
const MEMBER = { orgId: 'org-1', userId: 'user-1' };
const NOW = new Date('2027-01-15T07:00:00.900Z');

// The expected passwords come from `openssl dgst -sha1 -hmac SECRET -binary | base64`.

test('derives a SIP password that expires after one hour', () => {
  expect(createSipCredentials(SIP_SETTINGS, MEMBER, NOW)).toMatchObject({
    sipUri: 'sip:user-1@sip.example.com',
    username: '1800000000:user-1',
    password: '0WrRbXi32O1oR79TOqFnjcmZjgI=',
    expiresAt: '2027-01-15T08:00:00.000Z',
  });
});

test('derives the credential of each TURN URL from the TURN secret', () => {
  const { iceServers } = createSipCredentials(SIP_SETTINGS, MEMBER, NOW);

  expect(iceServers).toEqual(
    SIP_SETTINGS.turnUrls.map((urls) => ({
      urls,
      username: '1800000000:user-1@org-1',
      credential: 'UroUdURZjkq2v/Nl+lIkOO0awkM=',
    })),
  );
});
