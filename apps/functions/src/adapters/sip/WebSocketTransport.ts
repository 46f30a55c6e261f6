import { once } from 'node:events';
import { promisify } from 'node:util';

import { type Core, EmitterImpl, type Transport, TransportState } from 'sip.js';
import { WebSocket } from 'ws';

const HANDSHAKE_TIMEOUT_MS = 10_000;

/** A single-use sip.js transport for Node; the library's own needs a browser's WebSocket. */
export class WebSocketTransport implements Transport {
  readonly protocol = 'WSS';
  readonly stateChange = new EmitterImpl<TransportState>();
  state = TransportState.Disconnected;
  onConnect: Transport['onConnect'];
  onDisconnect: Transport['onDisconnect'];
  onMessage: Transport['onMessage'];
  private socket: WebSocket | null = null;

  constructor(
    private readonly logger: Core.Logger,
    private readonly options: { url: string },
  ) {}

  async connect(): Promise<void> {
    this.setState(TransportState.Connecting);
    this.socket = new WebSocket(this.options.url, 'sip', {
      handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
    });
    this.socket.on('message', (data) => this.onMessage?.(data.toString()));
    this.socket.on('error', (error) => this.logger.error(error.message));
    this.socket.on('close', () => {
      this.setState(TransportState.Disconnected);
      this.onDisconnect?.();
    });
    await once(this.socket, 'open');
    this.setState(TransportState.Connected);
    this.onConnect?.();
  }

  async disconnect(): Promise<void> {
    this.socket?.close();
  }

  dispose(): Promise<void> {
    return this.disconnect();
  }

  isConnected(): boolean {
    return this.state === TransportState.Connected;
  }

  async send(message: string): Promise<void> {
    if (!this.socket) throw new Error('send() was called before connect()');
    await promisify<string>(this.socket.send.bind(this.socket))(message);
  }

  private setState(state: TransportState): void {
    this.state = state;
    this.stateChange.emit(state);
  }
}
