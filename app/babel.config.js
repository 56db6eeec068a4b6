const inlineChartScript = ({types}) => ({
  visitor: {
    ReferencedIdentifier(path) {
      if (path.node.name === '__CHART_SCRIPT__') {
        path.replaceWith(types.stringLiteral(require('./scripts/chartScript')));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod writes `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    inlineChartScript,
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself, and Jest does not.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
