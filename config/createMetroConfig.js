const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** The Metro config of one Expo root. Every root bundles the same sources, with no aliases. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  // Modules load on first use, so a headless start evaluates neither the screens nor Turf.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
