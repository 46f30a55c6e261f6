const { transformSync } = require('esbuild');

/** Converts an ES module to CommonJS, which takes Babel many times longer on large files. */
module.exports = {
  process: (source) => ({ code: transformSync(source, { format: 'cjs' }).code }),
};
