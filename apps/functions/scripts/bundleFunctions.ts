import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type Metafile } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

interface BundleOptions {
  entryPoint: string;
  outputDirectory: string;
  /** Further packages that `entryPoint` must load from node_modules, such as those with WASM. */
  externalPackages?: string[];
}

interface Lockfile {
  packages: Record<string, { version: string }>;
}

const LOCKFILE_URL = new URL('../../../package-lock.json', import.meta.url);
const CHUNK_DIRECTORY_NAME = 'chunks';

/** Core is not published. The others are plain ES modules that load faster when bundled. */
const INLINED_PACKAGES = new Set([
  '@callega/core',
  'date-fns',
  'libphonenumber-js',
  'p-limit',
  'p-retry',
  'zod',
]);

const RUNTIME_PACKAGES = Object.keys(manifest.dependencies).filter(
  (packageName) => !INLINED_PACKAGES.has(packageName),
);

function getLockedVersion({ packages }: Lockfile, packageName: string): string {
  const entry =
    packages[`apps/functions/node_modules/${packageName}`] ??
    packages[`node_modules/${packageName}`];
  if (entry === undefined) throw new Error(`package-lock.json has no entry for ${packageName}`);
  return entry.version;
}

/** Pins each dependency, because Cloud Build installs without the workspace's lockfile. */
async function writeManifest(outputDirectory: string): Promise<void> {
  const lockfile = JSON.parse(await readFile(LOCKFILE_URL, 'utf8')) as Lockfile;
  const outputManifest = {
    name: 'callega-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      RUNTIME_PACKAGES.map((packageName) => [packageName, getLockedVersion(lockfile, packageName)]),
    ),
  };
  const manifestPath = path.join(outputDirectory, 'package.json');
  await writeFile(manifestPath, `${JSON.stringify(outputManifest, null, 2)}\n`);
}

/** Writes a Cloud Functions source directory: index.js, its chunks and a package.json. */
export async function bundleFunctions({
  entryPoint,
  outputDirectory,
  externalPackages = [],
}: BundleOptions): Promise<Metafile> {
  await rm(path.join(outputDirectory, CHUNK_DIRECTORY_NAME), { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: { index: entryPoint },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // A dynamic import becomes a chunk, so its libraries stay out of every cold start.
    splitting: true,
    chunkNames: `${CHUNK_DIRECTORY_NAME}/[name]-[hash]`,
    external: [...RUNTIME_PACKAGES, ...externalPackages],
    sourcemap: true,
    metafile: true,
  });
  await writeManifest(outputDirectory);
  return metafile;
}
