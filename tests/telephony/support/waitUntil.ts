import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 90_000;

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value as Exclude<NonNullable<Value>, false>;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}
