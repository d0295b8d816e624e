// Writes openapi.json. With --check, fails instead when the committed file is stale.
import { readFileSync, writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/app.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
const { version } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);
const documentText = `${JSON.stringify(createOpenApiDocument(version), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(outputUrl, documentText);
} else if (readFileSync(outputUrl, 'utf8') !== documentText) {
  console.error(
    'server/openapi.json is stale. Run "npm run generate" in the repository root.',
  );
  process.exitCode = 1;
}
