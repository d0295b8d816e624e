import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

const NON_RELEASE_SOURCE =
  /^(dev|test|e2e|server[\\/](?!domain))\b|\.test\.js$/;

export function assertOnlyReleaseSources(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const unexpectedSources = sources.filter(source =>
    NON_RELEASE_SOURCE.test(relative('.', source)),
  );
  if (unexpectedSources.length > 0) {
    throw new Error(`release bundle contains ${unexpectedSources.join(', ')}`);
  }
}
