/** The environment variables that Babel inlines into the phone bundle. */
module.exports.BUILD_SETTING_NAMES = [
  'DAWNSTALL_SERVER_URL',
  'DAWNSTALL_TERMS_URL',
  'DAWNSTALL_PRIVACY_URL',
];
