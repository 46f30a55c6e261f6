import path from 'node:path';

import { bundleFunctions } from './bundleFunctions';

await bundleFunctions({
  entryPoint: path.resolve(import.meta.dirname, '../src/index.ts'),
  outputDirectory: path.resolve(import.meta.dirname, '../dist'),
});
