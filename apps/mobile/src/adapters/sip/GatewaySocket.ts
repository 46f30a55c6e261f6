import { type Socket, WebSocketInterface } from 'jssip';

import { Emitter } from '../Emitter';

/** JsSIP's WebSocket, plus the means to detect and replace a half-open connection. */
export class GatewaySocket implements Socket {
  readonly sip_uri: string;
  via_transport: string;
  // JsSIP assigns these three handlers before it calls connect().
  onconnect: Socket['onconnect'] = () => undefined;
  ondisconnect: Socket['ondisconnect'] = () => undefined;
  ondata: Socket['ondata'] = () => undefined;
  private readonly socket: Socket;
  private readonly dataArrivals = new Emitter();

  constructor(readonly url: string) {
    this.socket = new WebSocketInterface(url);
    this.sip_uri = this.socket.sip_uri;
    this.via_transport = this.socket.via_transport;
    this.socket.onconnect = () => this.onconnect();
    this.socket.ondisconnect = (...details) => this.ondisconnect(...details);
    this.socket.ondata = (data) => {
      this.ondata(data);
      this.dataArrivals.emit();
    };
  }

  connect(): void {
    this.socket.connect();
  }

  disconnect(): void {
    this.socket.disconnect();
  }

  send(message: string): boolean {
    return this.socket.send(message);
  }

  isConnected(): boolean {
    return this.socket.isConnected();
  }

  isConnecting(): boolean {
    return this.socket.isConnecting();
  }

  /** Opens a new connection at once, without JsSIP's recovery delay. */
  reconnect(): void {
    this.disconnect();
    this.ondisconnect(true);
    this.connect();
  }

  waitForData(): Promise<void> {
    return this.dataArrivals.waitForValue();
  }
}
