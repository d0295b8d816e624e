// Each test puts one defect into a copy of the phone projects and expects its check to fail.
import assert from 'node:assert/strict';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import {
  checkAndroidDataProtection,
  checkAndroidPermissions,
  checkAndroidResources,
} from './native/android.mjs';
import { checkBillingModule } from './native/appModules.mjs';
import { assertOnlyReleaseSources } from './native/bundleSources.mjs';
import {
  checkInfoPlistTranslations,
  checkIosIcon,
  checkTransportSecurity,
  checkXcodeProject,
} from './native/ios.mjs';
import { checkAutolinking, checkCodegen } from './native/libraries.mjs';
import { checkSyntax } from './native/syntax.mjs';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '..');
const COPIED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'android/build.gradle',
  'android/settings.gradle',
  'Gemfile',
  'ios/Dawnstall',
  'ios/Dawnstall.xcodeproj',
  'ios/Podfile',
  'package.json',
  'src/services/native/NativeStoreBilling.js',
];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const BILLING_MODULE_PATH =
  'android/app/src/main/java/com/dawnstall/app/StoreBillingModule.kt';
const BILLING_BRIDGE_PATH = 'ios/Dawnstall/NativeStoreBilling.mm';
const INFO_PLIST_PATH = 'ios/Dawnstall/Info.plist';

let copyDirectory;

beforeEach(() => {
  copyDirectory = mkdtempSync(join(tmpdir(), 'dawnstall-native-'));
  process.chdir(copyDirectory);
  for (const path of COPIED_PATHS) {
    cpSync(join(PROJECT_DIRECTORY, path), path, { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), 'node_modules');
});

afterEach(() => {
  process.chdir(PROJECT_DIRECTORY);
  rmSync(copyDirectory, { recursive: true });
});

function replaceText(path, pattern, replacement) {
  writeFileSync(path, readFileSync(path, 'utf8').replace(pattern, replacement));
}

function writeSourceMap(sourcePath) {
  const sections = [{ map: { sources: [resolve(sourcePath)] } }];
  writeFileSync('bundle.map', JSON.stringify({ sections }));
}

test('accepts the syntax of the unchanged projects', () => {
  assert.doesNotThrow(checkSyntax);
});

for (const [path, token] of [
  [BILLING_MODULE_PATH, ')'],
  ['ios/Dawnstall/AppDelegate.swift', ')'],
  [BILLING_BRIDGE_PATH, ']'],
  [BILLING_BRIDGE_PATH, 'TurboModule>'],
  ['android/app/build.gradle', '}'],
  ['android/build.gradle', '"'],
  ['android/settings.gradle', ')'],
  ['ios/Podfile', 'end'],
  ['Gemfile', "'"],
  [MANIFEST_PATH, '</activity>'],
  [INFO_PLIST_PATH, '</array>'],
]) {
  test(`rejects ${path} with a missing ${token}`, () => {
    replaceText(path, token, '');

    assert.throws(checkSyntax, ({ message }) =>
      message.startsWith(`cannot parse file (${path})`),
    );
  });
}

test('rejects a reference to an undefined Android resource', () => {
  rmSync('android/app/src/main/res/drawable/launch_mark.xml');

  assert.throws(checkAndroidResources, /@drawable\/launch_mark/);
});

test("rejects a library's permission that the manifest does not mention", () => {
  replaceText(MANIFEST_PATH, /.*WAKE_LOCK.*/, '');

  assert.throws(checkAndroidPermissions, /WAKE_LOCK/);
});

for (const attributeName of ['allowBackup', 'usesCleartextTraffic']) {
  test(`rejects ${attributeName}="true"`, () => {
    replaceText(
      MANIFEST_PATH,
      new RegExp(`${attributeName}=".*"`),
      `${attributeName}="true"`,
    );

    assert.throws(checkAndroidDataProtection, new RegExp(attributeName));
  });
}

test('rejects an Xcode reference to a missing file', () => {
  rmSync('ios/Dawnstall/PrivacyInfo.xcprivacy');

  assert.throws(checkXcodeProject, /PrivacyInfo/);
});

test('rejects an untranslated permission text', () => {
  replaceText(
    'ios/Dawnstall/zh-Hans.lproj/InfoPlist.strings',
    /"NSCamera.*/,
    '',
  );

  assert.throws(checkInfoPlistTranslations, /no zh-Hans translation/);
});

test('rejects a transport security exception', () => {
  replaceText(
    INFO_PLIST_PATH,
    '<dict>',
    '<dict><key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
  );

  assert.throws(checkTransportSecurity, /NSAppTransportSecurity/);
});

test('rejects an iOS icon with an alpha channel', () => {
  cpSync(
    'android/app/src/main/res/mipmap-mdpi/ic_launcher.png',
    'ios/Dawnstall/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  assert.throws(checkIosIcon, /colorType \(6\)/);
});

test('rejects a library that is not autolinked', () => {
  writeFileSync(
    'react-native.config.js',
    "module.exports = { dependencies: { 'react-native-share': { platforms: { ios: null } } } };",
  );

  assert.throws(
    checkAutolinking,
    /\(react-native-share\) is not autolinked on ios/,
  );
});

test('rejects a spec type that codegen does not support', () => {
  replaceText(
    'src/services/native/NativeStoreBilling.js',
    '(storeTxId: string)',
    '(storeTxId: symbol)',
  );

  assert.throws(checkCodegen, /SymbolTypeAnnotation/);
});

test('rejects a billing method that Android does not define', () => {
  replaceText(BILLING_MODULE_PATH, 'fun restore(', 'fun restorePurchase(');

  assert.throws(checkBillingModule, /override fun restore/);
});

for (const sourcePath of [
  'dev/services/index.js',
  'test/fakeServices.js',
  'server/src/app.js',
  'src/utils/formatDates.test.js',
]) {
  test(`rejects a release bundle that contains ${sourcePath}`, () => {
    writeSourceMap(sourcePath);

    assert.throws(
      () => assertOnlyReleaseSources('bundle.map'),
      /release bundle contains/,
    );
  });
}
