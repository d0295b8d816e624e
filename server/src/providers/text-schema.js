import { z } from '@hono/zod-openapi';

/**
 * Free text from a provider, as one line of at most `maxLength` characters, or null when blank. It
 * is truncated and never refused, because a refusal would discard the result that it describes.
 */
export function createProviderTextSchema(maxLength) {
  return z.string().transform(text => {
    const line = text
      .normalize('NFC')
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim();
    return [...line].slice(0, maxLength).join('') || null;
  });
}
