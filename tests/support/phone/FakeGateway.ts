import { createHash } from 'node:crypto';

import { FakeWebSocket } from './FakeWebSocket';

const DOMAIN = 'gateway.invalid';
const SDP = 'v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 8\r\n';

export function getHeader(message: string, name: string) {
  return new RegExp(`^${name}: (.*)$`, 'im').exec(message)?.[1] ?? '';
}

function formatMessage(lines: string[], body = '') {
  const contentType = body === '' ? [] : ['Content-Type: application/sdp'];
  const headers = [`Content-Length: ${body.length}`, ...contentType];
  return [...lines, ...headers, '', body].join('\r\n');
}

function hashMd5(text: string) {
  return createHash('md5').update(text).digest('hex');
}

/** The gateway's end of the phone's WebSocket. It handles REGISTER; tests script the rest. */
export class FakeGateway {
  /** Every message from the phone that arrived. */
  readonly messages: string[] = [];
  readonly sockets: FakeWebSocket[] = [];
  readonly passwordsByUsername = new Map<string, string>();
  isReachable = true;
  registeredUsername: string | undefined;
  private readonly invitesByCallId = new Map<string, string[]>();

  createSocket() {
    const socket = new FakeWebSocket(this.isReachable, (message) => this.handleMessage(message));
    this.sockets.push(socket);
    return socket;
  }

  issueCredentials() {
    const expiresAt = new Date(Date.now() + 3_600_000);
    const username = `${expiresAt.getTime()}:user-1`;
    const password = `password-${expiresAt.getTime()}`;
    this.passwordsByUsername.set(username, password);
    const addresses = { websocketUrl: `wss://${DOMAIN}`, sipUri: `sip:user-1@${DOMAIN}` };
    return { ...addresses, username, password, expiresAt: expiresAt.toISOString(), iceServers: [] };
  }

  get socket() {
    return this.sockets[this.sockets.length - 1];
  }

  /** `prefix` is a method, or a status such as "SIP/2.0 486". */
  listMessages(prefix: string) {
    return this.messages.filter((message) => message.startsWith(prefix));
  }

  getLastMessage(prefix: string) {
    const message = this.listMessages(prefix).at(-1);
    if (message === undefined) throw new Error(`The phone sent no "${prefix}" message`);
    return message;
  }

  respondToInvite(statusCode: number) {
    const body = statusCode === 183 || statusCode === 200 ? SDP : '';
    const contact = `Contact: <sip:remote@${DOMAIN}>`;
    this.sendResponse(this.getLastMessage('INVITE'), statusCode, [contact], body);
  }

  sendInvite(callId: string, caller = '+31612345678') {
    const headers = [
      `Via: SIP/2.0/WSS ${DOMAIN};branch=z9hG4bK${callId}-${this.sockets.length}`,
      `From: <sip:${caller}@${DOMAIN}>;tag=caller`,
      `To: <sip:user-1@${DOMAIN}>`,
      `Call-ID: sip-${callId}`,
    ];
    this.invitesByCallId.set(callId, headers);
    const details = [`Contact: <sip:remote@${DOMAIN}>`, `X-Callega-Call-Id: ${callId}`];
    this.sendRequest('INVITE', [...headers, ...details], SDP);
  }

  cancelInvite(callId: string, extraHeaders: string[] = []) {
    this.sendRequest('CANCEL', [...(this.invitesByCallId.get(callId) ?? []), ...extraHeaders]);
  }

  private handleMessage(message: string) {
    this.messages.push(message);
    if (message.startsWith('REGISTER')) this.handleRegister(message);
    if (/^(BYE|INFO|CANCEL)/.test(message)) this.sendResponse(message, 200);
    if (message.startsWith('SIP/2.0 200') && getHeader(message, 'CSeq') === '1 INVITE') {
      const via = `Via: SIP/2.0/WSS ${DOMAIN};branch=z9hG4bKack`;
      this.sendRequest('ACK', [via, ...copyHeaders(message, ['From', 'To', 'Call-ID'])]);
    }
  }

  private handleRegister(request: string) {
    const authorization = getHeader(request, 'Proxy-Authorization');
    const username = /username="(.*?)"/.exec(authorization)?.[1] ?? '';
    const secret = hashMd5(`${username}:${DOMAIN}:${this.passwordsByUsername.get(username)}`);
    const expectedDigest = hashMd5(`${secret}:nonce:${hashMd5(`REGISTER:sip:${DOMAIN}`)}`);
    if (authorization.includes(expectedDigest) && Number.parseInt(username) > Date.now()) {
      this.registeredUsername = username;
      this.sendResponse(request, 200, copyHeaders(request, ['Contact']));
    } else {
      const challenge = `Proxy-Authenticate: Digest realm="${DOMAIN}", nonce="nonce"`;
      this.sendResponse(request, 407, [challenge]);
    }
  }

  private sendRequest(method: string, headers: string[], body?: string) {
    const requestLine = `${method} sip:user-1@${DOMAIN} SIP/2.0`;
    this.socket.deliverMessage(formatMessage([requestLine, ...headers, `CSeq: 1 ${method}`], body));
  }

  private sendResponse(request: string, statusCode: number, headers: string[] = [], body?: string) {
    const to = getHeader(request, 'To');
    const lines = [
      `SIP/2.0 ${statusCode} Status`,
      `To: ${to.includes(';tag=') ? to : `${to};tag=callee`}`,
      ...copyHeaders(request, ['Via', 'From', 'Call-ID', 'CSeq']),
      ...headers,
    ];
    this.socket.deliverMessage(formatMessage(lines, body));
  }
}

function copyHeaders(message: string, names: string[]) {
  return names.map((name) => `${name}: ${getHeader(message, name)}`);
}
