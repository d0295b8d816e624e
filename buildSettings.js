/** The environment variables that Babel inlines into the phone bundle. */
const BUILD_SETTING_NAMES = [
  'DAWNSTALL_SERVER_URL',
  'DAWNSTALL_TERMS_URL',
  'DAWNSTALL_PRIVACY_URL',
];

/** A release allows no plain HTTP, and both stores require the terms and privacy links. */
function assertReleaseSettings(environment) {
  const messages = BUILD_SETTING_NAMES.filter(
    name => !/^https:\/\/\S+$/.test(environment[name]),
  ).map(
    name =>
      `${name} (${environment[name]}) must be an https:// URL in a release build`,
  );
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}

module.exports = { assertReleaseSettings, BUILD_SETTING_NAMES };
