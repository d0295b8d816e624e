// Builds the release JavaScript bundle of each phone and compiles it to Hermes bytecode in build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { assertOnlyReleaseSources } from './native/bundleSources.mjs';

const HERMES_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const outputPath = `build/${platform}`;
  const bundleOptions = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${outputPath}.js --sourcemap-output ${outputPath}.map`;
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...bundleOptions.split(' ')],
    { stdio: 'inherit' },
  );
  assertOnlyReleaseSources(`${outputPath}.map`);
  execFileSync(
    HERMES_PATH,
    [
      '-O',
      '-w',
      '-emit-binary',
      // As in a release build, debug information goes to a source map instead of the bytecode.
      '-output-source-map',
      '-out',
      `${outputPath}.hbc`,
      `${outputPath}.js`,
    ],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${(statSync(`${outputPath}.hbc`).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
