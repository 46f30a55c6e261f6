/** The `demo-` prefix makes the Firebase SDKs and CLI refuse to use any hosted resource. */
export const DEV_PROJECT_ID = 'demo-callega';

/** The time zone of the dev organizations and of the clock presets. */
export const DEV_TIME_ZONE = 'Europe/Amsterdam';

export const DEV_SETTINGS = {
  signInCodeSecret: 'dev-sign-in-code-secret',
  provisioningSecret: 'dev-provisioning-secret',
  gatewaySecret: 'dev-gateway-secret',
  sip: {
    websocketUrl: 'wss://sip.invalid',
    domain: 'sip.invalid',
    credentialSecret: 'dev-sip-credential-secret',
    turnUrls: ['turn:turn.invalid?transport=tcp'],
    turnSecret: 'dev-turn-secret',
  },
};
