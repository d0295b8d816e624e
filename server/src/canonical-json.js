import { configure } from 'safe-stable-stringify';

/** Returns the RFC 8785 JSON of a value. It omits `undefined` fields, and throws for `NaN`. */
export const serializeCanonicalJson = configure({ strict: true });
