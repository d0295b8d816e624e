const {
  assertReleaseSettings,
  BUILD_SETTING_NAMES,
} = require('./buildSettings');

module.exports = api => {
  if (api.env('production')) {
    assertReleaseSettings(process.env);
  }
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // A test loads each module on first use, as Metro's inline requires do on a phone.
        api.env('test') ? { lazyImportExportTransform: () => true } : {},
      ],
    ],
    plugins: [
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      [
        'transform-inline-environment-variables',
        { include: BUILD_SETTING_NAMES },
      ],
    ],
  };
};
