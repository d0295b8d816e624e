import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import xcode from 'xcode';
import { parseFile } from './syntax.mjs';

const INFO_PLIST_PATH = 'ios/Dawnstall/Info.plist';
const ICON_PATH =
  'ios/Dawnstall/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;
const OBJECT_ID = /\b[0-9A-F]{24}\b/g;

export function checkXcodeProject() {
  const project = xcode
    .project('ios/Dawnstall.xcodeproj/project.pbxproj')
    .parseSync();
  const objectsById = Object.assign(
    {},
    ...Object.values(project.hash.project.objects),
  );
  for (const [id] of JSON.stringify(objectsById).matchAll(OBJECT_ID)) {
    assert(id in objectsById, `object (${id}) is referenced but not defined`);
  }
  const sourcePaths = Object.values(project.pbxFileReferenceSection())
    .map(reference => reference.path?.replaceAll('"', ''))
    .filter(path => path?.startsWith('Dawnstall/'));
  for (const path of sourcePaths) {
    assert(
      existsSync(`ios/${path}`),
      `referenced file (${path}) does not exist`,
    );
  }
}

export function checkInfoPlistTranslations() {
  const infoPlist = parseFile(INFO_PLIST_PATH);
  const visibleKeys = Object.keys(infoPlist).filter(
    key => key === 'CFBundleDisplayName' || key.endsWith('UsageDescription'),
  );
  for (const language of infoPlist.CFBundleLocalizations) {
    const translations = parseFile(
      `ios/Dawnstall/${language}.lproj/InfoPlist.strings`,
    );
    for (const key of visibleKeys) {
      assert(translations[key], `key (${key}) has no ${language} translation`);
    }
  }
}

/** A build phase adds the exception that a debug build needs. */
export function checkTransportSecurity() {
  assert(
    !parseFile(INFO_PLIST_PATH).NSAppTransportSecurity,
    `NSAppTransportSecurity in ${INFO_PLIST_PATH} would apply to a release`,
  );
}

/** App Store Connect rejects an icon with an alpha channel. */
export function checkIosIcon() {
  const colorType = readFileSync(ICON_PATH)[PNG_COLOR_TYPE_OFFSET];
  assert(
    colorType === PNG_COLOR_TYPE_RGB,
    `colorType (${colorType}) of ${ICON_PATH} must be RGB without alpha`,
  );
}
