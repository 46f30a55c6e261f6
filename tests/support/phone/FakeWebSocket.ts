/** The part of WebSocket that JsSIP uses. It opens no connection. */
export class FakeWebSocket {
  readonly CONNECTING = 0;
  readonly OPEN = 1;
  readonly CLOSED = 3;
  readyState: number = this.CONNECTING;
  /** Loses messages in both directions without closing, as after sleep or a network change. */
  isHalfOpen = false;
  onopen?: () => void;
  onclose?: (event: { wasClean: boolean }) => void;
  onmessage?: (event: { data: string }) => void;

  constructor(
    isReachable: boolean,
    private readonly handleMessage: (message: string) => void,
  ) {
    setTimeout(() => {
      if (!isReachable) return this.close();
      this.readyState = this.OPEN;
      this.onopen?.();
    });
  }

  send(message: string) {
    if (!this.isHalfOpen) setTimeout(() => this.handleMessage(message));
  }

  close() {
    this.readyState = this.CLOSED;
    this.onclose?.({ wasClean: false });
  }

  deliverMessage(data: string) {
    if (!this.isHalfOpen && this.readyState === this.OPEN) this.onmessage?.({ data });
  }
}
