import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const EXAMPLE_FILE_URL = new URL('../../apps/functions/.env.example', import.meta.url);

/** Returns the example settings with valid secrets. Every host is replaced with loopback. */
export function buildProductionEnvironment(overrides: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  const exampleSettings = readFileSync(EXAMPLE_FILE_URL, 'utf8');
  return {
    ...parseEnv(exampleSettings.replace(/[\w-]+\.example\.com/g, '127.0.0.1')),
    SIGN_IN_CODE_SECRET: 'sign-in-code-secret'.padEnd(32, '0'),
    PROVISIONING_SECRET: 'provisioning-secret'.padEnd(32, '0'),
    GATEWAY_SECRET: 'gateway-secret'.padEnd(32, '0'),
    SIP_CREDENTIAL_SECRET: 'sip-credential-secret'.padEnd(32, '0'),
    TURN_SECRET: 'turn-secret'.padEnd(32, '0'),
    SMTP_URL: 'smtp://127.0.0.1',
    S3_SECRET_ACCESS_KEY: 's3-secret-access-key',
    SPEECH_API_KEY: 'speech-api-key',
    APNS_PRIVATE_KEY: '-----BEGIN INVALID KEY-----',
    ...overrides,
  };
}
