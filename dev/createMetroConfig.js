const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** A dev entry is its own Expo project, whose sources and packages are in the repository root. */
exports.createMetroConfig = (projectDirectory) => {
  const repositoryRoot = path.resolve(__dirname, '..');
  const config = getDefaultConfig(projectDirectory);

  config.watchFolders = [repositoryRoot];
  config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];

  return config;
};
