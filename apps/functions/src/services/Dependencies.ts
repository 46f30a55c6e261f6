import type { Clock } from '@callega/core/dates';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AiCallDialer } from './AiCallDialer';
import type { Mailer } from './Mailer';
import type { PushSender } from './PushSender';
import type { RecordingStore } from './RecordingStore';
import type { SpeechSynthesizer } from './SpeechSynthesizer';
import type { Transcriber } from './Transcriber';

export interface SipSettings {
  websocketUrl: string;
  domain: string;
  /** Shared with Kamailio, which verifies the short-lived credentials derived from it. */
  credentialSecret: string;
  turnUrls: string[];
  /** Shared with coturn. */
  turnSecret: string;
}

export interface Settings {
  /** The key of the sign-in code hashes. */
  signInCodeSecret: string;
  /** The key with which the company website signs `provisionOrganization` requests. */
  provisioningSecret: string;
  /** The bearer token of gateway events. */
  gatewaySecret: string;
  sip: SipSettings;
}

/** Everything that an entry point hands to the functions. */
export interface Dependencies {
  settings: Settings;
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  mailer: Mailer;
  recordingStore: RecordingStore;
  transcriber: Transcriber;
  /** Serves AI calls, so that they never wait behind a recording. */
  liveTranscriber: Transcriber;
  speechSynthesizer: SpeechSynthesizer;
  aiCallDialer: AiCallDialer;
  pushSender: PushSender;
}

/** Called per invocation, because secrets are unavailable while functions are being declared. */
export type GetDependencies = () => Dependencies;
