import type { Page } from '@playwright/test';

/** Chromium logs this for every commit that Firestore answers with HTTP 400. */
const COMMIT_ERROR = /status of 400 .*\/documents:commit/;
/** The SDK logs this next if a concurrent write invalidated its transaction, and then retries. */
const COMMIT_CONFLICT_WARNING = /RPC 'Commit' .*"code":"failed-precondition"/;

/** Returns a live list of the errors of `page`, without those of transaction conflicts. */
export function collectPageErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    if (!COMMIT_CONFLICT_WARNING.test(message.text())) return;
    const errorIndex = errors.findLastIndex((error) => COMMIT_ERROR.test(error));
    if (errorIndex !== -1) errors.splice(errorIndex, 1);
  });
  return errors;
}
