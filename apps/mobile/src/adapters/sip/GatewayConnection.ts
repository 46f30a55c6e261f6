import type { SipCredentials } from '@callega/core/api';
import { phoneNumberSchema } from '@callega/core/documents';
import { C as SipConstants, UA } from 'jssip';

import { Emitter } from '../Emitter';
import { limitDuration } from '../limitDuration';
import type { CredentialCache } from './CredentialCache';
import { GatewaySocket } from './GatewaySocket';
import type { CallIdentity } from './NativeCallScreen';
import { CALL_ID_HEADER, type SipMessage, type SipSession } from './SipSession';

const PROBE_TIMEOUT_MS = 2_000;
const REGISTRATION_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export type Invite = CallIdentity & { session: SipSession };

interface SipClient {
  userAgent: UA;
  socket: GatewaySocket;
}

/** One member's registration at the gateway. It reconnects by itself until it is closed. */
export class GatewayConnection {
  readonly invites = new Emitter<Invite>();
  readonly statusChanges = new Emitter<'registered' | 'disconnected'>();
  private readonly registrationResults = new Emitter<Error | null>();
  private status: 'registered' | 'disconnected' | 'closed' = 'disconnected';
  private client: SipClient | null = null;
  private pendingVerification: Promise<UA> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(readonly credentialCache: CredentialCache) {}

  /** Resolves once the gateway has responded, on a new socket if the current one is dead. */
  getVerifiedUserAgent(): Promise<UA> {
    this.pendingVerification ??= this.probeOrConnect()
      .catch((error: unknown) => {
        this.scheduleRetry();
        throw error;
      })
      .finally(() => {
        this.pendingVerification = null;
      });
    return this.pendingVerification;
  }

  /** Like getVerifiedUserAgent, but resolves to false on failure. */
  verifyReachability(): Promise<boolean> {
    return isFulfilled(this.getVerifiedUserAgent());
  }

  isRegistered(): boolean {
    return this.status === 'registered';
  }

  close(): void {
    this.status = 'closed';
    clearTimeout(this.retryTimer);
    this.client?.userAgent.stop();
  }

  private async probeOrConnect(): Promise<UA> {
    const credentials = await this.credentialCache.getCredentials();
    this.assertOpen();
    if (this.client === null) {
      this.client = this.createClient(credentials);
      this.client.userAgent.start();
    } else {
      const { userAgent, socket } = this.client;
      userAgent.set('authorization_user', credentials.username);
      userAgent.set('password', credentials.password);
      if (userAgent.isRegistered() && (await probeSocket(this.client))) {
        // JsSIP emits no event for a renewed registration.
        this.handleRegistration();
        return userAgent;
      }
      this.assertOpen();
      socket.reconnect();
    }
    const result = this.registrationResults.waitForValue();
    const error = await limitDuration(result, REGISTRATION_TIMEOUT_MS, 'SIP registration');
    if (error !== null) throw error;
    return this.client.userAgent;
  }

  private assertOpen(): void {
    if (this.status === 'closed') throw new Error('The gateway connection is closed');
  }

  private createClient(credentials: SipCredentials): SipClient {
    const socket = new GatewaySocket(credentials.websocketUrl);
    const userAgent = new UA({
      sockets: [socket],
      uri: credentials.sipUri,
      authorization_user: credentials.username,
      password: credentials.password,
      session_timers: false,
    });
    userAgent.on('registered', () => this.handleRegistration());
    userAgent.on('registrationFailed', ({ cause }) => this.handleRegistrationFailure(cause));
    userAgent.on('registrationExpiring', () => void this.verifyReachability());
    userAgent.on('disconnected', () => this.handleDisconnection());
    userAgent.on('newRTCSession', (event: { session: SipSession; request: SipMessage }) => {
      if (event.session.direction === 'incoming') this.handleInvite(event.session, event.request);
    });
    return { userAgent, socket };
  }

  private handleRegistration(): void {
    if (this.status === 'closed') return;
    this.status = 'registered';
    clearTimeout(this.retryTimer);
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    this.registrationResults.emit(null);
    this.statusChanges.emit('registered');
  }

  private handleRegistrationFailure(cause: string | undefined): void {
    if (cause === SipConstants.causes.AUTHENTICATION_ERROR) this.credentialCache.clear();
    this.registrationResults.emit(new Error(`SIP registration failed with cause "${cause}"`));
    this.scheduleRetry();
  }

  private handleDisconnection(): void {
    this.registrationResults.emit(new Error('The WebSocket to the gateway closed'));
    if (this.status !== 'registered') return;
    this.status = 'disconnected';
    this.statusChanges.emit('disconnected');
  }

  private handleInvite(session: SipSession, request: SipMessage): void {
    const callId = request.getHeader(CALL_ID_HEADER);
    if (callId === undefined) return session.terminate();
    const remoteNumber = phoneNumberSchema.safeParse(session.remote_identity.uri.user).data ?? null;
    this.invites.emit({ callId, remoteNumber, session });
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.status === 'closed') return;
    this.retryTimer = setTimeout(() => {
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      void this.verifyReachability();
    }, this.retryDelayMs);
  }
}

/** Renews the registration. A socket that died during sleep or a network change stays silent. */
function probeSocket({ userAgent, socket }: SipClient): Promise<boolean> {
  userAgent.register();
  return isFulfilled(limitDuration(socket.waitForData(), PROBE_TIMEOUT_MS, 'Socket probe'));
}

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
