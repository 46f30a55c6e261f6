import { spawnSync } from 'node:child_process';

/** Returns CHROMIUM_PATH, or else the `chromium` executable on PATH. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();
  if (executablePath === '') {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}
