const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_SETTING_NAMES } = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Transformed files contain the settings, so a changed setting must invalidate them.
  cacheVersion: BUILD_SETTING_NAMES.map(name => process.env[name]).join(),
});
