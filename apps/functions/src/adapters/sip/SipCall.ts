import type { SipCredentials } from '@callega/core/api';
import { Inviter, type SessionDescriptionHandler, SessionState, type URI, UserAgent } from 'sip.js';

import type { AiDialRequest, AiDialResult } from '../../services/AiCallDialer';
import { WebSocketTransport } from './WebSocketTransport';

/** Request Timeout, Temporarily Unavailable, Busy Here, Busy Everywhere and Decline. */
const UNANSWERED_STATUS_CODES = new Set<number | undefined>([408, 480, 486, 600, 603]);

function parseUri(text: string): URI {
  const uri = UserAgent.makeURI(text);
  if (!uri) throw new Error(`Invalid SIP URI "${text}"`);
  return uri;
}

/** The signaling of one outgoing call, on its own connection to the gateway. */
export class SipCall {
  /** Resolves when the session terminates or the connection closes. */
  readonly ended: Promise<void>;
  private readonly userAgent: UserAgent;
  private readonly inviter: Inviter;
  private closed: Promise<void> | null = null;

  constructor(
    credentials: SipCredentials,
    request: AiDialRequest,
    private readonly media: SessionDescriptionHandler,
  ) {
    const uri = parseUri(credentials.sipUri);
    this.userAgent = new UserAgent({
      uri,
      authorizationUsername: credentials.username,
      authorizationPassword: credentials.password,
      transportConstructor: WebSocketTransport,
      transportOptions: { url: credentials.websocketUrl },
      sessionDescriptionHandlerFactory: () => media,
      logLevel: 'error',
    });
    this.inviter = new Inviter(this.userAgent, parseUri(`sip:${request.phoneNumber}@${uri.host}`), {
      extraHeaders: [`X-Callega-Org-Id: ${request.orgId}`, `X-Callega-Call-Id: ${request.callId}`],
    });
    this.ended = new Promise((resolve) => {
      this.userAgent.delegate = { onDisconnect: () => resolve() };
      this.inviter.stateChange.addListener((state) => {
        if (state === SessionState.Terminated) resolve();
      });
    });
  }

  connect(): Promise<void> {
    return this.userAgent.start();
  }

  /** Rejects when the session ends without a result. The gateway limits ringing. */
  invite(): Promise<AiDialResult['status']> {
    return new Promise((resolve, reject) => {
      let hasRung = false;
      void this.ended.then(() => {
        reject(new Error('The SIP session ended without a usable final response to INVITE'));
      });
      this.inviter
        .invite({
          requestDelegate: {
            onProgress: () => (hasRung = true),
            onAccept: () => resolve('answered'),
            onReject: ({ message }) => {
              const isUnanswered = hasRung || UNANSWERED_STATUS_CODES.has(message.statusCode);
              resolve(isUnanswered ? 'unanswered' : 'failed');
            },
          },
        })
        .catch(reject);
    });
  }

  /** Sends BYE if the call is established, and closes the connection and the media. Idempotent. */
  close(): Promise<void> {
    this.closed ??= this.userAgent.stop().finally(() => this.media.close());
    return this.closed;
  }
}
