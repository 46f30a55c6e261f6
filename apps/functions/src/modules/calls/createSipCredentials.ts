import { createHmac } from 'node:crypto';

import type { SipCredentials } from '@callega/core/api';
import { fromUnixTime, getUnixTime } from 'date-fns';

import type { SipSettings } from '../../services/Dependencies';

const CREDENTIAL_LIFETIME_SEC = 60 * 60;

function derivePassword(secret: string, username: string): string {
  return createHmac('sha1', secret).update(username).digest('base64');
}

/**
 * Returns credentials in the "TURN REST API" format: the username carries its expiry and the
 * password is its HMAC, so Kamailio and coturn verify them without a database.
 */
export function createSipCredentials(
  sip: SipSettings,
  { orgId, userId }: { orgId: string; userId: string },
  now: Date,
): SipCredentials {
  const expiresAtSec = getUnixTime(now) + CREDENTIAL_LIFETIME_SEC;
  const sipUsername = `${expiresAtSec}:${userId}`;
  const turnUsername = `${expiresAtSec}:${userId}@${orgId}`;
  return {
    websocketUrl: sip.websocketUrl,
    sipUri: `sip:${userId}@${sip.domain}`,
    username: sipUsername,
    password: derivePassword(sip.credentialSecret, sipUsername),
    expiresAt: fromUnixTime(expiresAtSec).toISOString(),
    iceServers: sip.turnUrls.map((urls) => ({
      urls,
      username: turnUsername,
      credential: derivePassword(sip.turnSecret, turnUsername),
    })),
  };
}
