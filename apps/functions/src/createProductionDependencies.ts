import { systemClock } from '@callega/core/dates';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createHttpSpeechSynthesizer } from './adapters/createHttpSpeechSynthesizer';
import { createHttpTranscriber } from './adapters/createHttpTranscriber';
import { createS3RecordingStore } from './adapters/createS3RecordingStore';
import { createSmtpMailer } from './adapters/createSmtpMailer';
import { MailQueue } from './adapters/mail-queue/MailQueue';
import { createPlatformPushSender } from './adapters/push/createPlatformPushSender';
import { createSipAiCallDialer } from './adapters/sip/createSipAiCallDialer';
import { type Environment, parseEnvironment } from './environment';
import type { Dependencies, Settings } from './services/Dependencies';

export interface ProductionDependencies extends Dependencies {
  mailer: MailQueue;
}

/** A candidate waits for the reply, so a slow request is abandoned instead of retried. */
const LIVE_TRANSCRIBER_OPTIONS = { timeoutMs: 10_000, retryCount: 0 };

function getSettings(environment: Environment): Settings {
  return {
    signInCodeSecret: environment.SIGN_IN_CODE_SECRET,
    provisioningSecret: environment.PROVISIONING_SECRET,
    gatewaySecret: environment.GATEWAY_SECRET,
    sip: {
      websocketUrl: environment.SIP_WEBSOCKET_URL,
      domain: environment.SIP_DOMAIN,
      credentialSecret: environment.SIP_CREDENTIAL_SECRET,
      turnUrls: environment.TURN_URLS,
      turnSecret: environment.TURN_SECRET,
    },
  };
}

function createSpeechServices(
  environment: Environment,
): Pick<Dependencies, 'transcriber' | 'liveTranscriber' | 'speechSynthesizer'> {
  const apiKey = environment.SPEECH_API_KEY;
  return {
    transcriber: createHttpTranscriber({ url: environment.TRANSCRIBER_URL, apiKey }),
    liveTranscriber: createHttpTranscriber({
      url: environment.LIVE_TRANSCRIBER_URL,
      apiKey,
      ...LIVE_TRANSCRIBER_OPTIONS,
    }),
    speechSynthesizer: createHttpSpeechSynthesizer({
      url: environment.SYNTHESIZER_URL,
      apiKey,
      model: environment.SYNTHESIZER_MODEL,
      voices: { en: environment.SYNTHESIZER_VOICE_EN, nl: environment.SYNTHESIZER_VOICE_NL },
    }),
  };
}

/** Creates the real adapters from the settings in `env`. None connects before its first use. */
export function createProductionDependencies(
  app: App,
  env: NodeJS.ProcessEnv,
): ProductionDependencies {
  const environment = parseEnvironment(env);
  const settings = getSettings(environment);
  const firestore = getFirestore(app);
  return {
    settings,
    firestore,
    auth: getAuth(app),
    clock: systemClock,
    mailer: new MailQueue({
      firestore,
      clock: systemClock,
      secret: settings.signInCodeSecret,
      transport: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    }),
    recordingStore: createS3RecordingStore({
      endpoint: environment.S3_ENDPOINT,
      bucket: environment.S3_BUCKET,
      region: environment.S3_REGION,
      accessKeyId: environment.S3_ACCESS_KEY_ID,
      secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
    }),
    ...createSpeechServices(environment),
    aiCallDialer: createSipAiCallDialer({ sip: settings.sip, clock: systemClock }),
    pushSender: createPlatformPushSender(app, {
      token: {
        key: environment.APNS_PRIVATE_KEY,
        keyId: environment.APNS_KEY_ID,
        teamId: environment.APNS_TEAM_ID,
      },
      bundleId: environment.APNS_BUNDLE_ID,
      isProduction: environment.APNS_ENVIRONMENT === 'production',
    }),
  };
}
