const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const settingsPath = join(__dirname, '.env');
if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro resolves only watched files, so an import from dev/, test/ or server/ fails the build.
  watchFolders: [join(__dirname, '../core'), join(__dirname, '../node_modules')],
  // The settings are inlined, so a change must invalidate cached transforms.
  cacheVersion: JSON.stringify([process.env.API_URL, process.env.MAPBOX_TOKEN]),
});
