const {createHash} = require('node:crypto');
const {transformSync, version} = require('esbuild');

const OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  supported: {'dynamic-import': false},
  // As in React Native's Babel preset, a field without a value only declares a type.
  tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
};

/** A Jest transformer for the large libraries that are not in Flow. Babel takes a minute over them. */
module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update(JSON.stringify([version, OPTIONS, path]))
      .update(source)
      .digest('hex'),
  process(source, path) {
    const loader = /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx';
    return {code: transformSync(source, {...OPTIONS, loader}).code};
  },
};
