import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { listPaths, parseFile } from './syntax.mjs';

const PLATFORMS = ['android', 'ios'];

function runReactNativeCli(...args) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      encoding: 'utf8',
    },
  );
}

/** Lists the app's dependencies that have native code. */
export function listNativeLibraries() {
  return Object.keys(parseFile('package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(
        fileName => fileName === 'android' || fileName.endsWith('.podspec'),
      ),
  );
}

export function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNativeCli('config'));
  for (const name of listNativeLibraries()) {
    for (const platform of PLATFORMS) {
      assert(
        dependencies[name]?.platforms[platform],
        `library (${name}) is not autolinked on ${platform}`,
      );
    }
  }
}

function listGeneratedNames(platform) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'dawnstall-codegen-'));
  try {
    runReactNativeCli(
      'codegen',
      '--platform',
      platform,
      '--outputPath',
      outputDirectory,
    );
    return listPaths(outputDirectory).map(path => basename(path, '.h'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

export function checkCodegen() {
  const specNames = listNativeLibraries().flatMap(
    name =>
      parseFile(`node_modules/${name}/package.json`).codegenConfig?.name ?? [],
  );
  for (const platform of PLATFORMS) {
    const generatedNames = listGeneratedNames(platform);
    for (const specName of specNames) {
      assert(
        generatedNames.includes(specName),
        `spec (${specName}) has no output on ${platform}`,
      );
    }
  }
}
