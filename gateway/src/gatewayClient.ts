import type { GatewayEvent, GatewayResponses } from '@callega/core/api';

/** Longer than a cold start of the function. */
const REQUEST_TIMEOUT_MS = 60_000;

export interface GatewayClient {
  /** Rejects with a GatewayEventError when the response status is not 2xx. */
  sendEvent<Event extends GatewayEvent>(event: Event): Promise<GatewayResponses[Event['type']]>;
}

export class GatewayEventError extends Error {
  override name = 'GatewayEventError';

  constructor(
    message: string,
    readonly status: number,
  ) {
    super(message);
  }
}

/** `url` is the address of the `handleGatewayEvent` function. */
export function createGatewayClient(options: { url: string; secret: string }): GatewayClient {
  return {
    async sendEvent(event) {
      const response = await fetch(options.url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${options.secret}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(event),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const body = await response.text();
      if (!response.ok) {
        const message = `Event ${event.type} failed with status ${response.status}: ${body}`;
        throw new GatewayEventError(message, response.status);
      }
      return body === '' ? undefined : JSON.parse(body);
    },
  };
}
