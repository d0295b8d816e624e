const { BUILD_SETTING_NAMES } = require('./buildSettings');

module.exports = api => {
  const serverUrl = process.env.DAWNSTALL_SERVER_URL;
  if (api.env('production') && !serverUrl?.startsWith('https://')) {
    throw new Error(
      `DAWNSTALL_SERVER_URL (${serverUrl}) must be an https:// URL in a release build`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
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
