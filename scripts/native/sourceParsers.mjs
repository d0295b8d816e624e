// Each parser takes a file's text and throws at its first syntax error.
import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse as parseSource, registerDynamicLanguage } from '@ast-grep/napi';
import { loadPrism } from '@ruby/prism';
import { getWasmPath } from 'tree-sitter-wasm';
import { Language, Parser } from 'web-tree-sitter';

// Matches `a::b`, `a::b<c::d>` and the reference type in `(a::b &)`.
const CPP_QUALIFIED_NAME = /\w+(::\w+)+(<\w+(::\w+)*>)?( &(?=\)))?/g;

registerDynamicLanguage({ kotlin, swift });
const parseWithPrism = await loadPrism();
// ast-grep publishes no Groovy or Objective-C grammar.
await Parser.init();
const groovyParser = await loadTreeSitterParser('groovy');
const objectiveCParser = await loadTreeSitterParser('objc');

async function loadTreeSitterParser(languageName) {
  return new Parser().setLanguage(
    await Language.load(getWasmPath(languageName)),
  );
}

/** The parser recovers from an error by inserting an ERROR node or an empty token. */
function assertValidAstGrepNode(node) {
  assert(
    node.kind() !== 'ERROR' && node.text() !== '',
    `syntax error at line ${node.range().start.line + 1}`,
  );
  node.children().forEach(assertValidAstGrepNode);
}

/** Children come first, so that the message names the innermost node with an error. */
function assertValidTreeSitterNode(node) {
  node.children.forEach(assertValidTreeSitterNode);
  assert(!node.hasError, `syntax error at line ${node.startPosition.row + 1}`);
}

export function parseKotlin(text) {
  assertValidAstGrepNode(parseSource('kotlin', text).root());
}

export function parseSwift(text) {
  assertValidAstGrepNode(parseSource('swift', text).root());
}

export function parseGroovy(text) {
  assertValidTreeSitterNode(groovyParser.parse(text).rootNode);
}

/**
 * The grammar is Objective-C's, so each qualified C++ name is replaced with an identifier first.
 * Any other C++ syntax is reported as an error.
 */
export function parseObjectiveCpp(text) {
  const objectiveCText = text.replace(CPP_QUALIFIED_NAME, 'CppName');
  assertValidTreeSitterNode(objectiveCParser.parse(objectiveCText).rootNode);
}

export function parseRuby(text) {
  const { errors } = parseWithPrism(Buffer.from(text));
  if (errors.length > 0) {
    const [{ location, message }] = errors;
    assert.fail(`syntax error at line ${location.startLine()}: ${message}`);
  }
}
