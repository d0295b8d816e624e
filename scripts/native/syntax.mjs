import { globSync, readdirSync, readFileSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parseOpenStep, parse as parsePlist } from 'plist';
import {
  parseGroovy,
  parseKotlin,
  parseObjectiveCpp,
  parseRuby,
  parseSwift,
} from './sourceParsers.mjs';

function parseXml(text) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
}

const PARSERS_BY_FILE_TYPE = {
  '.kt': parseKotlin,
  '.swift': parseSwift,
  '.mm': parseObjectiveCpp,
  '.gradle': parseGroovy,
  Gemfile: parseRuby,
  Podfile: parseRuby,
  '.json': JSON.parse,
  '.plist': parsePlist,
  '.xcprivacy': parsePlist,
  '.strings': text => parseOpenStep(`{${text}}`),
  '.storyboard': parseXml,
  '.svg': parseXml,
  '.xcscheme': parseXml,
  '.xml': parseXml,
};

function getFileType(path) {
  return extname(path) || basename(path);
}

export function listPaths(directory) {
  return readdirSync(directory, { recursive: true }).map(path =>
    join(directory, path),
  );
}

export function parseFile(path) {
  try {
    return PARSERS_BY_FILE_TYPE[getFileType(path)](readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`cannot parse file (${path}): ${cause.message}`, { cause });
  }
}

export function checkSyntax() {
  [
    ...globSync(['android/{,app/}*.gradle', 'Gemfile', 'ios/Podfile']),
    ...['android/app/src', 'ios/Dawnstall', 'ios/Dawnstall.xcodeproj'].flatMap(
      listPaths,
    ),
  ]
    .filter(path => getFileType(path) in PARSERS_BY_FILE_TYPE)
    .forEach(parseFile);
}
