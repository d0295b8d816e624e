import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, dirname, parse as parsePath } from 'node:path';
import { listNativeLibraries } from './libraries.mjs';
import { listPaths, parseFile } from './syntax.mjs';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
// AppCompat defines the resources whose names start with abc_.
const RESOURCE_REFERENCE =
  /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;

// React Native's Gradle plugin sets the placeholder to true in a debug build only.
const DATA_PROTECTION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  'android:usesCleartextTraffic': '${usesCleartextTraffic}',
};

function listElements(path, tagName) {
  return Array.from(parseFile(path).getElementsByTagName(tagName));
}

function listPermissions(manifestPath) {
  return listElements(manifestPath, 'uses-permission').map(element =>
    element.getAttribute('android:name'),
  );
}

/** Requires the app's manifest to keep or remove each permission that a library merges in. */
export function checkAndroidPermissions() {
  const appPermissions = listPermissions(MANIFEST_PATH);
  const libraryManifestPaths = listNativeLibraries()
    .flatMap(name => listPaths(`node_modules/${name}/android/src/main`))
    .filter(path => basename(path).startsWith('AndroidManifest'));
  for (const path of libraryManifestPaths) {
    for (const permission of listPermissions(path)) {
      assert(
        appPermissions.includes(permission),
        `permission (${permission}) from ${path} is neither declared nor removed in ${MANIFEST_PATH}`,
      );
    }
  }
}

export function checkAndroidDataProtection() {
  const [application] = listElements(MANIFEST_PATH, 'application');
  for (const [name, expectedValue] of Object.entries(
    DATA_PROTECTION_ATTRIBUTES,
  )) {
    const value = application.getAttribute(name);
    assert(
      value === expectedValue,
      `${name} (${value}) must be ${expectedValue}`,
    );
  }
}

function listDefinedResources(path) {
  const [resourceType] = basename(dirname(path)).split('-');
  return resourceType === 'values'
    ? listElements(path, '*').map(
        element => `@${element.tagName}/${element.getAttribute('name')}`,
      )
    : [`@${resourceType}/${parsePath(path).name}`];
}

export function checkAndroidResources() {
  const paths = listPaths(dirname(MANIFEST_PATH));
  const resources = paths.flatMap(listDefinedResources);
  for (const xmlPath of paths.filter(path => path.endsWith('.xml'))) {
    for (const [reference] of readFileSync(xmlPath, 'utf8').matchAll(
      RESOURCE_REFERENCE,
    )) {
      assert(
        resources.includes(reference),
        `resource (${reference}) in ${xmlPath} is not defined`,
      );
    }
  }
}
