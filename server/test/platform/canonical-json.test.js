import canonicalize from 'canonicalize';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serializeCanonicalJson } from '../../src/canonical-json.js';

test('equals the reference implementation of RFC 8785', () => {
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: 'binary' }), value => {
      expect(serializeCanonicalJson(value)).toBe(canonicalize(value));
    }),
    { seed: 8785, numRuns: 2_000 },
  );
});

test('sorts integer keys as strings', () => {
  expect(serializeCanonicalJson({ 9: 0, 10: 0 })).toBe('{"10":0,"9":0}');
});

test('omits an undefined field', () => {
  expect(serializeCanonicalJson({ tare: undefined })).toBe('{}');
});

test('throws for NaN', () => {
  expect(() => serializeCanonicalJson({ totalCents: NaN })).toThrow('NaN');
});
