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
  // JsSIP would mistake an object with a property named `socket` for a weighted socket entry.
  private readonly webSocket: Socket;
  private readonly dataArrivals = new Emitter();

  constructor(readonly url: string) {
    this.webSocket = new WebSocketInterface(url);
    this.sip_uri = this.webSocket.sip_uri;
    this.via_transport = this.webSocket.via_transport;
    this.webSocket.onconnect = () => this.onconnect();
    this.webSocket.ondisconnect = (...details) => this.ondisconnect(...details);
    this.webSocket.ondata = (data) => {
      this.ondata(data);
      this.dataArrivals.emit();
    };
  }

  connect(): void {
    this.webSocket.connect();
  }

  disconnect(): void {
    this.webSocket.disconnect();
  }

  send(message: string): boolean {
    return this.webSocket.send(message);
  }

  isConnected(): boolean {
    return this.webSocket.isConnected();
  }

  isConnecting(): boolean {
    return this.webSocket.isConnecting();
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
