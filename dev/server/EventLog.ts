import { Emitter } from '@callega/mobile/src/adapters/Emitter';

import type { DevEvent, DevResponses } from '../shared/devApi';

const POLL_TIMEOUT_MS = 20_000;

/** The events that apps fetch by long polling. */
export class EventLog {
  /** Starts at the current time, so that a cursor from before a restart precedes every event. */
  private readonly firstCursor = Date.now();
  private readonly events: DevEvent[] = [];
  private readonly published = new Emitter<void>();

  getCursor(): number {
    return this.firstCursor + this.events.length;
  }

  publishEvent(event: DevEvent): void {
    this.events.push(event);
    this.published.emit();
  }

  async pollEvents(cursor: number): Promise<DevResponses['pollEvents']> {
    const startIndex = Math.max(0, cursor - this.firstCursor);
    if (startIndex >= this.events.length) await this.waitForEvent();
    return { events: this.events.slice(startIndex), cursor: this.getCursor() };
  }

  private waitForEvent(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, POLL_TIMEOUT_MS).unref();
      const unsubscribe = this.published.subscribe(stopWaiting);
      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }
}
