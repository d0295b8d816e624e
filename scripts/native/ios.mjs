import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import xcode from 'xcode';
import { parseFile } from './syntax.mjs';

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
  const infoPlist = parseFile('ios/Dawnstall/Info.plist');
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
