const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Not the whole repository: the watcher crashes on the temporary files of a server test run.
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.resolve(__dirname, '..', name),
);

module.exports = config;
