import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@callega/dev/stack/paths';

export interface Bundle {
  platform: string;
  byteCount: number;
  /** Relative to the repository, with a leading slash. */
  sourcePaths: string[];
}

/** Hermes publishes no compiler for Arm Linux. */
export const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readBundle(outputDirectory: string, platform: string): Bundle {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  return {
    platform,
    byteCount: statSync(bundlePath).size,
    sourcePaths: readJson(`${bundlePath}.map`).sources,
  };
}

export function exportBundles(projectDirectory: string, platforms: string[]): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'callega-export-'));
  const options = [
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...platforms.map((platform) => `--platform=${platform}`),
    ...(HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode']),
  ];
  try {
    execFileSync('npx', ['expo', 'export', ...options], {
      cwd: path.join(REPOSITORY_DIRECTORY, projectDirectory),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return platforms.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
