import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { callableRequestSchemas } from '@callega/core/api';
import { expect, test, vi } from 'vitest';

import { createFunctions } from '../src/createFunctions';
import { bundleFunctions } from './bundleFunctions';

const outputDirectory = path.resolve(import.meta.dirname, '../.cache/bundle-test');
const metafile = await bundleFunctions({
  entryPoint: path.resolve(import.meta.dirname, '../src/index.ts'),
  outputDirectory,
});

function listStaticImports(outputPath: string): string[] {
  return metafile.outputs[outputPath].imports
    .filter(({ kind }) => kind !== 'dynamic-import')
    .flatMap((entry) => (entry.external ? [entry.path] : listStaticImports(entry.path)));
}

test('loads in Node without settings and exports every function', () => {
  const script = "import('./index.js').then((entry) => console.log(Object.keys(entry).join()))";

  const output = execFileSync(process.execPath, ['--eval', script], {
    cwd: outputDirectory,
    env: { METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });

  const exportedNames = output.trim().split(',');
  expect(exportedNames).toEqual(
    [...Object.keys(createFunctions(vi.fn())), 'deliverMail'].toSorted(),
  );
  expect(exportedNames).toEqual(expect.arrayContaining(Object.keys(callableRequestSchemas)));
});

test.each(['werift', 'sip.js', 'mediabunny', '@parse/node-apn', 'nodemailer'])(
  'does not load %s on a cold start',
  (packageName) => {
    const entryPath = path.relative(process.cwd(), path.join(outputDirectory, 'index.js'));

    expect(listStaticImports(entryPath)).not.toContainEqual(expect.stringContaining(packageName));
  },
);

test('includes no file from dev or tests', () => {
  expect(Object.keys(metafile.inputs)).not.toContainEqual(expect.stringMatching(/^(dev|tests)\//));
});

test('writes a manifest for Node 22 with exact versions and without core', () => {
  const manifest = JSON.parse(readFileSync(path.join(outputDirectory, 'package.json'), 'utf8'));

  expect(manifest.engines).toEqual({ node: '22' });
  expect(manifest.dependencies.nodemailer).toMatch(/^\d+\.\d+\.\d+$/);
  expect(manifest.dependencies).not.toHaveProperty('@callega/core');
});
