import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import createBabelConfig from '../babel.config.js';

const RELEASE_SETTINGS = {
  DAWNSTALL_SERVER_URL: 'https://api.dawnstall.example',
  DAWNSTALL_TERMS_URL: 'https://dawnstall.example/terms',
  DAWNSTALL_PRIVACY_URL: 'https://dawnstall.example/privacy',
};
const originalEnvironment = process.env;

afterEach(() => {
  process.env = originalEnvironment;
});

function loadBabelConfig(environmentName, settings) {
  process.env = settings;
  return createBabelConfig({ env: name => name === environmentName });
}

test('accepts a release with every setting', () => {
  assert.doesNotThrow(() => loadBabelConfig('production', RELEASE_SETTINGS));
});

test('accepts a debug build without settings', () => {
  assert.doesNotThrow(() => loadBabelConfig('development', {}));
});

for (const name of Object.keys(RELEASE_SETTINGS)) {
  for (const value of [undefined, 'http://dawnstall.example']) {
    test(`rejects a release whose ${name} is ${value}`, () => {
      const settings = { ...RELEASE_SETTINGS, [name]: value };

      assert.throws(() => loadBabelConfig('production', settings), {
        message: `${name} (${value}) must be an https:// URL in a release build`,
      });
    });
  }
}
