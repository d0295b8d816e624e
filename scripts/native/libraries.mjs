import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { listPaths, parseFile } from './syntax.mjs';

const PLATFORMS = ['android', 'ios'];

function runReactNativeCli(args, env) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8', env: { ...process.env, ...env } },
  );
  assert(
    status === 0,
    `react-native ${args[0]} exited with status (${status}):\n${stdout}${stderr}`,
  );
  return stdout;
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
  const { dependencies } = JSON.parse(runReactNativeCli(['config']));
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
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'dawnstall-codegen-'));
  const outputDirectory = join(temporaryDirectory, 'output');
  try {
    // Codegen leaves one directory per library in TMPDIR.
    runReactNativeCli(
      ['codegen', '--platform', platform, '--outputPath', outputDirectory],
      { TMPDIR: temporaryDirectory },
    );
    return listPaths(outputDirectory).map(path => basename(path, '.h'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

export function checkCodegen() {
  const packagePaths = [
    'package.json',
    ...listNativeLibraries().map(name => `node_modules/${name}/package.json`),
  ];
  const specNames = packagePaths.flatMap(
    path => parseFile(path).codegenConfig?.name ?? [],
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
