import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['{apps,dev}/**/*.emulator.test.ts', 'tests/rules/**/*.test.ts'];

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        // Core is pure and mocks nothing, so its test files can share their imports.
        test: {
          name: 'core',
          include: ['{packages,benchmarks}/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{apps,gateway,dev}/**/*.test.ts', 'tests/{contract,native}/*.test.ts'],
          exclude: ['**/node_modules/**', ...EMULATOR_TESTS],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: EMULATOR_TESTS,
          env: { METADATA_SERVER_DETECTION: 'none' },
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
