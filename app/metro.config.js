const {createHash} = require('node:crypto');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const chartScript = require('./scripts/chartScript');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['domain', 'node_modules'].map(folder => path.join(__dirname, '..', folder)),
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.replace(/^@(?=\/)/, path.join(__dirname, 'src')),
        platform,
      ),
  },
  // Babel inlines the chart's script, so Metro's cache must turn over with it.
  cacheVersion: createHash('sha256').update(chartScript).digest('hex'),
});
