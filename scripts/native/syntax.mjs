import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse as parseSource, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parseOpenStep, parse as parsePlist } from 'plist';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error by inserting an ERROR node or an empty token. */
function assertValidNode(node) {
  assert(
    node.kind() !== 'ERROR' && node.text() !== '',
    `syntax error at line ${node.range().start.line + 1}`,
  );
  node.children().forEach(assertValidNode);
}

function parseXml(text) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
}

const PARSERS_BY_EXTENSION = {
  '.kt': text => assertValidNode(parseSource('kotlin', text).root()),
  '.swift': text => assertValidNode(parseSource('swift', text).root()),
  '.json': JSON.parse,
  '.plist': parsePlist,
  '.xcprivacy': parsePlist,
  '.strings': text => parseOpenStep(`{${text}}`),
  '.storyboard': parseXml,
  '.svg': parseXml,
  '.xcscheme': parseXml,
  '.xml': parseXml,
};

export function listPaths(directory) {
  return readdirSync(directory, { recursive: true }).map(path =>
    join(directory, path),
  );
}

export function parseFile(path) {
  try {
    return PARSERS_BY_EXTENSION[extname(path)](readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`cannot parse file (${path}): ${cause.message}`, { cause });
  }
}

export function checkSyntax() {
  ['android/app/src', 'ios/Dawnstall', 'ios/Dawnstall.xcodeproj']
    .flatMap(listPaths)
    .filter(path => extname(path) in PARSERS_BY_EXTENSION)
    .forEach(parseFile);
}
