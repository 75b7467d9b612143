const { transformSync } = require('esbuild');

const MODULE_SYNTAX = /(^|[;}])\s*(import\s*[\w{*'"]|export\s*[\w{*]+[\s,}])/m;

// Converts ES modules to CommonJS for Jest, many times faster than Babel.
module.exports = {
  process(source, filename) {
    if (filename.includes('node_modules') && !MODULE_SYNTAX.test(source)) {
      return { code: source };
    }
    return transformSync(source, {
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
      // A .mjs name would select Node's interop, under which default imports break in Jest.
      sourcefile: filename.replace(/\.mjs$/, '.js'),
      sourcemap: !filename.includes('node_modules'),
      supported: { 'dynamic-import': false },
    });
  },
};
