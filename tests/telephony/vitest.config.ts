import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: 'support/globalSetup.ts',
    // One worker runs every file, so that they all share one stack.
    fileParallelism: false,
    isolate: false,
    // The first test also starts the stack.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    teardownTimeout: 60_000,
    expect: { poll: { timeout: 60_000 } },
    silent: 'passed-only',
  },
});
