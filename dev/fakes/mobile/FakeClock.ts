import type { Clock } from '@callega/core/dates';

/** System time plus the dev server's offset. Change it with `devClient.setClock`. */
export class FakeClock implements Clock {
  constructor(public offsetMs: number) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
