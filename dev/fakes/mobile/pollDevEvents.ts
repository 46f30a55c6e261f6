import type { DevEvent } from '../../shared/devApi';
import type { DevClient } from '../../shared/devClient';

const RETRY_DELAY_MS = 1000;

/** Passes each event after `startCursor` to `onEvent`, until the returned function is called. */
export function pollDevEvents(
  devClient: DevClient,
  startCursor: number,
  onEvent: (event: DevEvent) => void,
): () => void {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function pollFrom(cursor: number): Promise<void> {
    const response = await devClient.pollEvents({ cursor }, controller.signal).catch(() => null);
    if (controller.signal.aborted) return;
    if (response === null) {
      // The dev server is restarting.
      retryTimer = setTimeout(() => void pollFrom(cursor), RETRY_DELAY_MS);
      return;
    }
    void pollFrom(response.cursor);
    for (const event of response.events) onEvent(event);
  }

  void pollFrom(startCursor);
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
