import { StartupError } from '../stack/StartupError';

/** Runs `main` and exits. A StartupError is printed as one line. */
export async function runScript(main: () => Promise<void>): Promise<never> {
  try {
    await main();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
