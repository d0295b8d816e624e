import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/dawnstall/app';
const SPEC_METHOD = /^ {2}(\w+)\(/gm;

function assertContains(path, text) {
  assert(
    readFileSync(path, 'utf8').includes(text),
    `file (${path}) lacks "${text}"`,
  );
}

/** Checks that both projects register the billing module and define each method of its spec. */
export function checkBillingModule() {
  assertContains(
    `${KOTLIN_DIRECTORY}/MainApplication.kt`,
    'StoreBillingPackage()',
  );
  for (const fileName of ['StoreBilling.swift', 'NativeStoreBilling.mm']) {
    assertContains(
      'ios/Dawnstall.xcodeproj/project.pbxproj',
      `${fileName} in Sources */,`,
    );
  }
  const spec = readFileSync(
    'src/services/native/NativeStoreBilling.js',
    'utf8',
  );
  for (const [, name] of spec.matchAll(SPEC_METHOD)) {
    assertContains(
      `${KOTLIN_DIRECTORY}/StoreBillingModule.kt`,
      `override fun ${name}(`,
    );
    assertContains('ios/Dawnstall/NativeStoreBilling.mm', `[_billing ${name}:`);
    assertContains('ios/Dawnstall/StoreBilling.swift', `@objc(${name}:`);
  }
}
